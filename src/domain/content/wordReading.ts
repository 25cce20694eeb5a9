import type { Token, WordReading } from "./types";

/** Returns the dictionary spelling and the reading of each token that is a word. */
export function listTokenWords(tokens: Token[]): WordReading[] {
  return tokens.flatMap(({ headword, jyutping }) =>
    headword ? { hanzi: headword, jyutping } : [],
  );
}

export function createWordToken({ hanzi, jyutping }: WordReading): Token {
  return { text: hanzi, jyutping, headword: hanzi };
}

/** The id of a new lexicon row, and of a saved word that only the dictionary lists. */
export function createWordId({ hanzi, jyutping }: WordReading): string {
  return [hanzi, jyutping.replaceAll(" ", "")].filter(Boolean).join("-");
}
