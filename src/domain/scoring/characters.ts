import memoize from "lodash/memoize";

import { alignReading } from "@/src/domain/jyutping/alignReading";
import { removeTones } from "@/src/domain/jyutping/syllable";
import { foldText } from "@/src/domain/text/foldText";

export type TargetCharacter = {
  character: string;
  /** The folded form, for comparison only. */
  key: string;
  /** Null unless the character carries exactly one syllable. */
  syllable: string | null;
  tonelessSyllable: string | null;
};

export type HeardCharacter = {
  character: string;
  /** The folded forms that it matches. The digit 2 has two, for 二 and 兩. */
  keys: string[];
  /** Its usual readings. */
  syllables: string[];
  /** Parallel to `syllables`. Precomputed, because the aligner reads it once per matrix cell. */
  tonelessSyllables: string[];
};

const SPOKEN_CHARACTER = /[\p{L}\p{N}]/gu;

/** Lists the code points that are scored: no punctuation, symbols or whitespace. */
export function listSpokenCharacters(text: string): string[] {
  return text.match(SPOKEN_CHARACTER) ?? [];
}

/** Lists the UTF-16 offset of each character that `listSpokenCharacters` returns. */
export function listSpokenOffsets(text: string): number[] {
  return Array.from(text.matchAll(SPOKEN_CHARACTER), (match) => match.index);
}

export const getComparisonKey = memoize((character: string): string =>
  character === "〇" ? "零" : foldText(character),
);

/** `spellings` are the characters that `character` matches. */
export function createHeardCharacter(
  character: string,
  spellings: string[],
  syllables: string[] = [],
): HeardCharacter {
  return {
    character,
    keys: spellings.map(getComparisonKey),
    syllables,
    tonelessSyllables: syllables.map(removeTones),
  };
}

export function listTargetCharacters(hanzi: string, jyutping: string): TargetCharacter[] {
  return alignReading(hanzi, jyutping).flatMap(({ text, syllables }) => {
    const characters = listSpokenCharacters(text);
    const syllable = characters.length === 1 && syllables.length === 1 ? syllables[0] : null;
    return characters.map((character) => ({
      character,
      key: getComparisonKey(character),
      syllable,
      tonelessSyllable: syllable && removeTones(syllable),
    }));
  });
}
