import minBy from "lodash/minBy";
import range from "lodash/range";
import sumBy from "lodash/sumBy";

import type { Segment, Token } from "@/src/domain/content/types";

export type AnnotatedSentence = Pick<Segment, "hanzi" | "jyutping" | "tokens">;

/** What a learner can say, at two syllables a second, within one 15-second recording. */
export const MAX_SENTENCE_SYLLABLE_COUNT = 30;

const SPOKEN_TEXT = /^[\p{L}\p{N}]/u;
const OPENING_MARK = /^[\p{Ps}\p{Pi}\p{Sc}#@]/u;
const LINE_BREAK = /[\n\r\u2028\u2029]/;
/** A full stop counts only before a space, unlike the one in 1.蛋撻. */
const SENTENCE_END = /[。！？；!?]|\.\S*\s/;
/** The full stop of a numbered list, as in "1. 蛋撻", ends no sentence. */
const LIST_NUMBER = /^\s*\d+\.\s[^\p{L}\p{N}]*$/u;
const CLAUSE_END = /[，、：,;:…⋯—]\s*$/;

function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join("");
}

function isSpoken(token: Token): boolean {
  return token.headword !== null || SPOKEN_TEXT.test(token.text);
}

function startsPhrase(token: Token): boolean {
  return isSpoken(token) || OPENING_MARK.test(token.text);
}

/** A Latin word or a number counts as one syllable. */
function countSyllables(token: Token): number {
  return isSpoken(token) ? token.jyutping.split(" ").length : 0;
}

/** A straight quote can open or close a phrase. A single one can also be an apostrophe. */
function isOpeningQuote({ text }: Token, precedingText: string): boolean {
  if (text.startsWith("'")) return /\s$/.test(precedingText);
  const precedingQuoteCount = precedingText.split('"').length - 1;
  return text.startsWith('"') && precedingQuoteCount % 2 === 0;
}

/** `separator` is the text since the last word of `sentence`. */
function isComplete(sentence: Token[], separator: string): boolean {
  return SENTENCE_END.test(separator) && !LIST_NUMBER.test(joinTokens(sentence));
}

/** Closing quotes, emoji and spaces stay with the sentence that they follow. */
function splitAtSentenceEnds(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  let precedingText = "";
  let separator = "";
  for (const token of tokens) {
    const sentence = sentences[sentences.length - 1];
    const isBoundary =
      LINE_BREAK.test(separator) ||
      (isComplete(sentence, separator) &&
        (startsPhrase(token) || isOpeningQuote(token, precedingText)));
    if (isBoundary) {
      if (joinTokens(sentence).trim() !== "") sentences.push([]);
      separator = "";
    }
    sentences[sentences.length - 1].push(token);
    precedingText += token.text;
    separator = isSpoken(token) ? "" : separator + token.text;
  }
  return sentences;
}

/** Halves a long sentence at a comma, else at a space, else between two words. */
function splitLongSentence(tokens: Token[]): Token[][] {
  if (sumBy(tokens, countSyllables) <= MAX_SENTENCE_SYLLABLE_COUNT) return [tokens];

  const boundaries = range(
    tokens.findIndex(isSpoken) + 1,
    tokens.findLastIndex(isSpoken) + 1,
  ).filter((index) => startsPhrase(tokens[index]) && !OPENING_MARK.test(tokens[index - 1].text));
  const preferredBoundaries = [CLAUSE_END, /\s$/]
    .map((pattern) =>
      boundaries.filter((index) =>
        pattern.test(joinTokens(tokens.slice(Math.max(0, index - 2), index))),
      ),
    )
    .find((indexes) => indexes.length > 0);
  const splitIndex = minBy(preferredBoundaries ?? boundaries, (index) =>
    Math.abs(index - tokens.length / 2),
  );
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
      jyutping: sentenceTokens
        .map((token) => token.jyutping)
        .filter(Boolean)
        .join(" "),
      tokens: sentenceTokens,
    }))
    .filter((sentence) => sentence.hanzi !== "");
}
