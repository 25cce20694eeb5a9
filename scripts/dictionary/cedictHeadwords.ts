import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { containsHanzi } from "@/src/domain/text/hanzi";

import { cleanSense } from "./cleanSense";

/** One line of CC-CEDICT. A headword has a line for each of its Mandarin readings. */
export type CedictLine = {
  traditional: string;
  simplified: string;
  pinyin: string;
  english: string[];
};

export type Headword = {
  hanzi: string;
  simplifiedSpellings: string[];
  /** Each character with its pinyin, as in 行hang2. Empty where the headword's lines disagree. */
  morphemes: string[];
  senses: string[];
  isProperNoun: boolean;
  /** True when CC-CEDICT only refers to another headword, whose senses are copied into `senses`. */
  isReference: boolean;
};

const REFERENCE =
  /^(?:\([^)]*\) )?(?:(?:[\w-]+ ){0,3}variant of|see) ([^\s,;]*\p{sc=Han}[^\s,;]*)/u;
const SURNAME = /^(?:[\w-]+ )?surname [A-Z]/;

function getSenseOrder(sense: string): number {
  if (REFERENCE.test(sense)) return 3;
  if (SURNAME.test(sense)) return 2;
  return /^(?:used in|see also) /.test(sense) ? 1 : 0;
}

function isProperNoun(line: CedictLine): boolean {
  return /^[A-Z][a-z]/.test(line.pinyin);
}

/** Pairs each character with its Mandarin syllable: 銀行 gives 銀yin2 and 行hang2. */
function listMorphemes(line: CedictLine): string[] {
  const syllables = line.pinyin.toLowerCase().split(" ");
  return Array.from(line.traditional, (character, index) => character + syllables[index]);
}

function listSharedMorphemes(lines: CedictLine[]): string[] {
  const morphemeLists = lines.map(listMorphemes);
  return morphemeLists[0].map((morpheme, index) =>
    morphemeLists.every((morphemes) => morphemes[index] === morpheme) ? morpheme : "",
  );
}

function mergeLines(lines: CedictLine[], morphemeCounts: Record<string, number>): Headword {
  const sortedLines = sortBy(lines, [
    isProperNoun,
    (line) => -Math.min(...listMorphemes(line).map((morpheme) => morphemeCounts[morpheme])),
  ]);
  const senses = uniq(sortedLines.flatMap((line) => line.english.map(cleanSense))).filter(Boolean);
  return {
    hanzi: lines[0].traditional,
    simplifiedSpellings: uniq(lines.map((line) => line.simplified)),
    morphemes: listSharedMorphemes(lines),
    senses: sortBy(senses, getSenseOrder),
    isProperNoun: lines.every(isProperNoun),
    isReference: senses.every((sense) => REFERENCE.test(sense)),
  };
}

/** Merges the lines of each traditional spelling, with surnames and variants as the last senses. */
export function listHeadwords(lines: CedictLine[]): Headword[] {
  const hanziLines = lines.filter((line) => containsHanzi(line.traditional));
  const morphemeCounts = countBy(hanziLines.flatMap(listMorphemes));
  const headwords = Object.values(groupBy(hanziLines, "traditional")).map((group) =>
    mergeLines(group, morphemeCounts),
  );
  const sensesByHanzi = new Map(
    headwords.filter((word) => !word.isReference).map((word) => [word.hanzi, word.senses]),
  );

  return headwords.map((headword) => {
    if (!headword.isReference) return headword;
    const targetSenses = headword.senses.flatMap(
      (sense) => sensesByHanzi.get(REFERENCE.exec(sense)?.[1] ?? "") ?? [],
    );
    return { ...headword, senses: uniq([...targetSenses, ...headword.senses]) };
  });
}
