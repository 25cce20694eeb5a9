import uniq from "lodash/uniq";
import { getJyutpingCandidates, getJyutpingList } from "to-jyutping";

import type { Headword } from "./cedictHeadwords";
import { COMPOUND_READINGS } from "./compoundReadings";

/** `readings` starts with the usual one. */
export type SourceEntry = Headword & { readings: string[] };

/** The end of Unicode's last ideographic plane. */
const MAX_IDEOGRAPH_CODE_POINT = 0x3ffff;
/** to-jyutping ranks its candidates, and later ones belong to single rare words. */
const MAX_READING_COUNT = 5;

function listCandidates(character: string): string[] {
  return getJyutpingCandidates(character)[0][1];
}

/** Undoes the casual mergers of n- into l- (匿 lik1) and of ng- into no initial (我 o5). */
function restoreInitial(character: string, syllable: string): string {
  const candidates = listCandidates(character);
  const commonerReadings = candidates.slice(0, candidates.indexOf(syllable));
  const standardReading = commonerReadings.find(
    (reading) => reading.replace(/^ng(?=[aeiou])/, "").replace(/^n(?!g)/, "l") === syllable,
  );
  return standardReading ?? syllable;
}

/** Keeps a `syllable` other than the character's first, which to-jyutping chose for this word. */
function applyCompoundReading(
  { hanzi, morphemes }: Headword,
  index: number,
  syllable: string,
): string {
  const reading = COMPOUND_READINGS[morphemes[index]];
  if (!reading || reading.exceptions?.test(hanzi)) return syllable;
  const [character] = morphemes[index];
  return syllable === listCandidates(character)[0] ? reading.jyutping : syllable;
}

export function listReadableCharacters(): string[] {
  return Array.from({ length: MAX_IDEOGRAPH_CODE_POINT + 1 }, (_value, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter((character) => listCandidates(character).length > 0);
}

/** Returns the reading of `headword`, followed by its alternatives if it is one character. */
export function listReadings(headword: Headword): string[] {
  const { hanzi } = headword;
  const pairs = getJyutpingList(hanzi);
  if (pairs.length === 1) {
    const readings = listCandidates(hanzi).map((syllable) => restoreInitial(hanzi, syllable));
    return uniq(readings).slice(0, MAX_READING_COUNT);
  }
  const syllables = pairs.flatMap(([character, syllable], index) =>
    syllable ? restoreInitial(character, applyCompoundReading(headword, index, syllable)) : [],
  );
  return [syllables.join(" ")];
}
