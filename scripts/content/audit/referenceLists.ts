import uniq from "lodash/uniq";
import { readFileSync } from "node:fs";
import path from "node:path";

import { foldText } from "@/src/domain/text/foldText";

/** Returns the readings that the lists give `hanzi`; none when no list has it. */
export type GetReferenceReadings = (hanzi: string) => string[];
type ReferenceEntry = { hanzi: string; readings: string[] };

const WORDS_HK_PATH = "wordshk-lists/wordslist.csv";
const RIME_DIRECTORY = "rime-cantonese-upstream";
const RIME_LIST_NAMES = ["char", "word", "phrase", "fragment", "lettered", "proper_nouns"];

function readCsvRows(filePath: string): string[][] {
  const [, ...lines] = readFileSync(filePath, "utf8").trim().split(/\r?\n/);
  return lines.map((line) => line.split(","));
}

export function readReferenceEntries(referenceDirectory: string): ReferenceEntry[] {
  const wordsHkRows = readCsvRows(path.join(referenceDirectory, WORDS_HK_PATH));
  const rimeRows = RIME_LIST_NAMES.flatMap((name) =>
    readCsvRows(path.join(referenceDirectory, RIME_DIRECTORY, `${name}.csv`)),
  );
  return [
    ...wordsHkRows.map(([hanzi, ...readings]) => ({ hanzi, readings })),
    ...rimeRows.map(([hanzi, reading]) => ({ hanzi, readings: [reading] })),
  ];
}

function indexReadings(
  entries: ReferenceEntry[],
  getKey: (hanzi: string) => string,
): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const { hanzi, readings } of entries) {
    const key = getKey(hanzi);
    index.set(key, uniq([...(index.get(key) ?? []), ...readings]));
  }
  return index;
}

/** A spelling that no list has is looked up by its variants, because rime writes 爲 for 為. */
export function createReferenceLookup(entries: ReferenceEntry[]): GetReferenceReadings {
  const exactIndex = indexReadings(entries, (hanzi) => hanzi);
  const foldedIndex = indexReadings(entries, foldText);
  return (hanzi) => exactIndex.get(hanzi) ?? foldedIndex.get(foldText(hanzi)) ?? [];
}
