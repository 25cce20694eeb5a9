import minBy from "lodash/minBy";
import range from "lodash/range";

import type { Segment, Token } from "@/src/domain/content/types";

export type AnnotatedSentence = Pick<Segment, "hanzi" | "jyutping" | "tokens">;

/** What a learner can say, at two syllables a second, within one 15-second recording. */
export const MAX_SENTENCE_LENGTH = 30;

const SPOKEN_UNIT = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu;
const STARTS_PHRASE = /^[\p{Script=Han}\p{L}\p{N}\p{Ps}\p{Pi}\p{Sc}]/u;
const LINE_BREAK = /[\n\r\u2028\u2029]/;
/** A full stop counts only before a space, unlike the one in 3.5 or example.com. */
const ENDS_SENTENCE = /(?:[。！？；!?]|\.[\p{Pe}\p{Pf}"]*\s)[^\p{L}\p{N}\p{Ps}\p{Pi}\p{Sc}]*$/u;
const ENDS_CLAUSE = /[，、：,;:…⋯—]\s*$/;

function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join("");
}

/** Counts hanzi, Latin words and numbers. */
export function countSpokenUnits(text: string): number {
  return text.match(SPOKEN_UNIT)?.length ?? 0;
}

function splitAtSentenceEnds(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  let text = "";
  let isAfterLineBreak = false;
  for (const token of tokens) {
    const isBoundary = isAfterLineBreak
      ? text.trim() !== ""
      : STARTS_PHRASE.test(token.text) && ENDS_SENTENCE.test(text);
    if (isBoundary) {
      sentences.push([]);
      text = "";
    }
    sentences[sentences.length - 1].push(token);
    text += token.text;
    isAfterLineBreak = LINE_BREAK.test(token.text);
  }
  return sentences;
}

/** Halves a long sentence at a comma, else at a space, else between two words. */
function splitLongSentence(tokens: Token[]): Token[][] {
  if (countSpokenUnits(joinTokens(tokens)) <= MAX_SENTENCE_LENGTH) return [tokens];

  const getTextBefore = (index: number): string =>
    joinTokens(tokens.slice(Math.max(0, index - 2), index));
  const boundaries = range(1, tokens.length).filter((index) =>
    STARTS_PHRASE.test(tokens[index].text),
  );
  const preferredBoundaries = [ENDS_CLAUSE, /\s$/, /[^\p{Ps}\p{Pi}\p{Sc}]$/u]
    .map((pattern) => boundaries.filter((index) => pattern.test(getTextBefore(index))))
    .find((indexes) => indexes.length > 0);
  const splitIndex = minBy(preferredBoundaries, (index) => Math.abs(index - tokens.length / 2));
  if (splitIndex === undefined) return [tokens];
  return [tokens.slice(0, splitIndex), tokens.slice(splitIndex)].flatMap(splitLongSentence);
}

/**
 * Groups `tokens` into sentences of a speakable length. Spaces and line breaks stay in `tokens` but
 * are trimmed from `hanzi`. Blank text has no sentences.
 */
export function splitSentences(tokens: Token[]): AnnotatedSentence[] {
  return splitAtSentenceEnds(tokens)
    .flatMap(splitLongSentence)
    .map((sentenceTokens) => ({
      hanzi: joinTokens(sentenceTokens).trim(),
      jyutping: sentenceTokens.flatMap((token) => token.jyutping || []).join(" "),
      tokens: sentenceTokens,
    }))
    .filter((sentence) => sentence.hanzi !== "");
}
