import minBy from "lodash/minBy";
import range from "lodash/range";
import sumBy from "lodash/sumBy";

import type { Segment, Token } from "@/src/domain/content/types";

export type AnnotatedSentence = Pick<Segment, "hanzi" | "jyutping" | "tokens">;

/** What a learner can say, at two syllables a second, within one 15-second recording. */
export const MAX_SENTENCE_SYLLABLE_COUNT = 30;

const SPOKEN_TEXT = /^[\p{L}\p{N}]/u;
const OPENING_MARK = /^[\p{Ps}\p{Pi}\p{Sc}]/u;
const LINE_BREAK = /[\n\r\u2028\u2029]/;
/** A full stop counts only before a space, unlike the one in 1.蛋撻. */
const SENTENCE_END = /[。！？；!?]|\.\S*\s/;
const ENDS_CLAUSE = /[，、：,;:…⋯—]\s*$/;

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

/** Closing quotes, emoji and spaces stay with the sentence that they follow. */
function splitAtSentenceEnds(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  let textSinceWord = "";
  for (const token of tokens) {
    const isBoundary =
      textSinceWord !== "" &&
      (LINE_BREAK.test(textSinceWord) || (SENTENCE_END.test(textSinceWord) && startsPhrase(token)));
    if (isBoundary && joinTokens(sentences[sentences.length - 1]).trim() !== "") sentences.push([]);
    if (isBoundary) textSinceWord = "";
    sentences[sentences.length - 1].push(token);
    textSinceWord = isSpoken(token) ? "" : textSinceWord + token.text;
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
  const preferredBoundaries = [ENDS_CLAUSE, /\s$/]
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
