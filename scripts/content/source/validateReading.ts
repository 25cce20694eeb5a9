import {
  alignReading,
  type RubyCell,
  TWO_SYLLABLE_CHARACTERS,
} from "@/src/domain/jyutping/alignReading";
import { parseSyllable, splitSyllables } from "@/src/domain/jyutping/syllable";
import { containsHanzi } from "@/src/domain/text/hanzi";

import type { ReportError } from "./diagnostics";

function hasValidSyllableCount({ text, syllables }: RubyCell): boolean {
  if (TWO_SYLLABLE_CHARACTERS.includes(text)) return [1, 2].includes(syllables.length);
  if (containsHanzi(text)) return syllables.length === 1;
  return syllables.length > 0 || !/[a-z\d]/i.test(text);
}

/** Reports invalid syllables and a syllable count that does not fit `hanzi`. */
export function validateReading(
  { hanzi, jyutping }: { hanzi: string; jyutping: string },
  reportError: ReportError,
): void {
  const syllables = splitSyllables(jyutping);
  for (const syllable of syllables) {
    if (!parseSyllable(syllable)) reportError(`${hanzi}: "${syllable}" is not a Jyutping syllable`);
  }

  // A word in Latin letters alone may have any number of syllables, or none.
  if (containsHanzi(hanzi) && !alignReading(hanzi, jyutping).every(hasValidSyllableCount)) {
    reportError(
      `${hanzi}: syllable count ${syllables.length} of "${jyutping}" does not fit the characters`,
    );
  }
}
