import uniq from "lodash/uniq";

import { type CedictLine, type Headword, listHeadwords } from "./cedictHeadwords";
import { listReadableCharacters, listReadings, type SourceEntry } from "./readings";
import { removeUnusedReadings } from "./removeUnusedReadings";
import { sortHeadwords } from "./sortHeadwords";
import { SPOKEN_READINGS } from "./spokenReadings";

function addSpokenReading(entry: SourceEntry): SourceEntry {
  const spokenReading = SPOKEN_READINGS[entry.hanzi];
  return spokenReading ? { ...entry, readings: uniq([spokenReading, ...entry.readings]) } : entry;
}

function createEmptyHeadword(hanzi: string): Headword {
  return {
    hanzi,
    simplifiedSpellings: [],
    morphemes: [],
    senses: [],
    isProperNoun: false,
    isReference: false,
  };
}

/** Returns CC-CEDICT's headwords, commonest first, then entries that have only a reading. */
export function createEntries(lines: CedictLine[]): SourceEntry[] {
  const headwords = sortHeadwords(listHeadwords(lines));
  // A simplified character gets no entry of its own: to-jyutping reads 医 as the archaic ai3.
  const spellings = new Set(headwords.flatMap((word) => [word.hanzi, ...word.simplifiedSpellings]));
  const missingSpellings = uniq([
    ...Object.keys(SPOKEN_READINGS),
    ...listReadableCharacters(),
  ]).filter((hanzi) => !spellings.has(hanzi));
  const entries = [...headwords, ...missingSpellings.map(createEmptyHeadword)].map((headword) => ({
    ...headword,
    readings: listReadings(headword),
  }));
  return removeUnusedReadings(entries).map(addSpokenReading);
}
