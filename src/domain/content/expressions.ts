import { containsHanzi } from "@/src/domain/text/hanzi";

import type { Expression, Segment, Token, WordReading } from "./types";

/** A line of the reader: a lesson's segment, or a sentence of the learner's own text. */
export type ReaderLine = Pick<Segment, "hanzi" | "jyutping" | "tokens"> &
  Partial<Pick<Segment, "id" | "english" | "speaker" | "speechText">>;

export type Speakable = Pick<Expression, "hanzi"> & Partial<Pick<Expression, "speechText">>;

export function getSpeechText({ hanzi, speechText }: Speakable): string {
  return speechText ?? hanzi;
}

/** False for text without a letter or digit, for which a speech engine may emit no event. */
export function isSpeakable(expression: Speakable): boolean {
  return /[\p{L}\p{N}]/u.test(getSpeechText(expression));
}

/** False for a line without Cantonese, such as a URL or a row of emoji. */
export function isPracticable({ hanzi, jyutping }: ReaderLine): boolean {
  return jyutping !== "" || containsHanzi(hanzi);
}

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
