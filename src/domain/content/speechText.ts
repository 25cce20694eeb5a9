import type { Expression } from "./types";

export type Speakable = Pick<Expression, "hanzi"> & Partial<Pick<Expression, "speechText">>;

export function getSpeechText({ hanzi, speechText }: Speakable): string {
  return speechText ?? hanzi;
}

/** False for text without a letter or digit, for which a speech engine may emit no event. */
export function isSpeakable(expression: Speakable): boolean {
  return /[\p{L}\p{N}]/u.test(getSpeechText(expression));
}
