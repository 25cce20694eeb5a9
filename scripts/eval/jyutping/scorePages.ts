import sum from "lodash/sum";
import sumBy from "lodash/sumBy";

import { listAutomaticReadings } from "@/scripts/shared/listAutomaticReadings";
import { alignReading } from "@/src/domain/jyutping/alignReading";
import { splitSyllables } from "@/src/domain/jyutping/syllable";
import { containsHanzi } from "@/src/domain/text/hanzi";
import type { Dictionary } from "@/src/services/dictionary/dictionary";

/** `syllables` has the labelled reading of each of `characters`, the hanzi of `text`. */
type Page = { text: string; characters: string[]; syllables: string[] };

type Score = { syllableCount: number; errorRate: number; baselineErrorRate: number };

/** Readings that speakers use interchangeably. */
const FREE_VARIANTS: Record<string, string[]> = { 嚟: ["lei4", "lai4"], 呢: ["ni1", "nei1"] };

/** Parses rows of a story id, space-separated words and one syllable a hanzi. */
export function parsePages(tsv: string): Page[] {
  const pages = tsv.split("\n").flatMap((line, index) => {
    if (line.trim() === "") return [];
    const columns = line.split("\t");
    if (columns.length !== 3) {
      throw new Error(
        `Line ${index + 1}: expected 3 tab-separated columns, got ${columns.length}.`,
      );
    }
    const text = columns[1].replaceAll(" ", "");
    const characters = Array.from(text).filter(containsHanzi);
    const syllables = splitSyllables(columns[2]);
    if (characters.length !== syllables.length) {
      throw new Error(
        `Line ${index + 1}: ${characters.length} hanzi but ${syllables.length} syllables.`,
      );
    }
    return { text, characters, syllables };
  });
  if (pages.every((page) => page.syllables.length === 0))
    throw new Error("The file has no syllables.");
  return pages;
}

function countErrors({ characters, syllables }: Page, readings: (string | null)[]): number {
  return syllables.filter((syllable, index) => {
    const variants = FREE_VARIANTS[characters[index]] ?? [];
    const acceptedReadings = variants.includes(syllable) ? variants : [syllable];
    return !acceptedReadings.includes(readings[index] ?? "");
  }).length;
}

async function listAppReadings(dictionary: Dictionary, text: string): Promise<string[]> {
  const sentences = await dictionary.annotateText(text);
  return sentences
    .flatMap((sentence) => sentence.tokens)
    .flatMap((token) => alignReading(token.text, token.jyutping))
    .filter((cell) => containsHanzi(cell.text))
    .map((cell) => cell.syllables.join(" "));
}

/** Compares the app's annotator and to-jyutping with the labels of `pages`. */
export async function scorePages(dictionary: Dictionary, pages: Page[]): Promise<Score> {
  const appReadings = await Promise.all(pages.map(({ text }) => listAppReadings(dictionary, text)));
  const errorCount = sum(pages.map((page, index) => countErrors(page, appReadings[index])));
  const baselineErrorCount = sumBy(pages, (page) =>
    countErrors(page, listAutomaticReadings(page.text)),
  );
  const syllableCount = sumBy(pages, (page) => page.syllables.length);
  return {
    syllableCount,
    errorRate: errorCount / syllableCount,
    baselineErrorRate: baselineErrorCount / syllableCount,
  };
}
