import { alignReading } from "@/src/domain/jyutping/alignReading";
import { parseSyllable } from "@/src/domain/jyutping/syllable";

import type { SourceEntry } from "./readings";

/** Literary and colloquial readings, such as ting1 and teng1, differ only in their final. */
function differsOnlyInFinal(firstReading: string, secondReading: string): boolean {
  const [first, second] = [firstReading, secondReading].map(parseSyllable);
  return first?.initial === second?.initial && first?.tone === second?.tone;
}

/** Removes the alternative readings that no headword uses, such as bau6 for 包. */
export function removeUnusedReadings(entries: SourceEntry[]): SourceEntry[] {
  const usedReadings = new Set(
    entries
      .flatMap(({ hanzi, readings }) => alignReading(hanzi, readings[0] ?? ""))
      .map(({ text, syllables }) => text + syllables.join(" ")),
  );
  return entries.map((entry) => ({
    ...entry,
    readings: entry.readings.filter(
      (reading, index) =>
        index === 0 ||
        usedReadings.has(entry.hanzi + reading) ||
        differsOnlyInFinal(reading, entry.readings[0]),
    ),
  }));
}
