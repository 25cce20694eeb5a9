import type { Expression, Segment, Token } from "./types";

/** A line of the reader: a lesson's segment, or a sentence of the learner's own text. */
export type ReaderLine = Pick<Segment, "hanzi" | "jyutping" | "tokens"> &
  Partial<Pick<Segment, "id" | "english" | "speaker" | "speechText">>;

export type Speakable = Pick<Expression, "hanzi"> & Partial<Pick<Expression, "speechText">>;

export function getSpeechText({ hanzi, speechText }: Speakable): string {
  return speechText ?? hanzi;
}

export function createWordToken({
  hanzi,
  jyutping,
}: Pick<Expression, "hanzi" | "jyutping">): Token {
  return { text: hanzi, jyutping, headword: hanzi };
}
