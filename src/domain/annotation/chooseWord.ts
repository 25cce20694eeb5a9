import minBy from "lodash/minBy";
import sumBy from "lodash/sumBy";

import type { Token } from "@/src/domain/content/types";
import type { SpellingMatch } from "@/src/domain/dictionary/types";

export type WordChoice = { token: Token; cost: number };

// A cost estimates the negative logarithm of a word's probability from its rank (Zipf's law).
const LEXICON_WORD_COST = 2;
const LEXICON_RANK_OFFSET = 10;
const DICTIONARY_WORD_COST = 4;
/** A word that the lexicon lacks is rarer than the lexicon's words. */
const DICTIONARY_RANK_OFFSET = 3000;
// For each typed character that differs from the headword's. A traditional character may be a
// variant (裡 for 裏), but more often it is a different word (隻 and 只).
const SIMPLIFIED_CHARACTER_COST = 2;
const VARIANT_CHARACTER_COST = 5;
const UNKNOWN_TEXT_COST = 20;

function getMatchCost(match: SpellingMatch, text: string): number {
  const wordCost =
    match.source === "lexicon"
      ? LEXICON_WORD_COST + Math.log(match.rank + LEXICON_RANK_OFFSET)
      : DICTIONARY_WORD_COST + Math.log(match.rank + DICTIONARY_RANK_OFFSET);
  if (match.hanzi === text) return wordCost;
  const respelledCharacters = Array.from(text).filter(
    (character) => !match.hanzi.includes(character),
  );
  return (
    wordCost +
    sumBy(respelledCharacters, (character) =>
      match.key.includes(character) ? SIMPLIFIED_CHARACTER_COST : VARIANT_CHARACTER_COST,
    )
  );
}

/**
 * Chooses among the words that fold to the same key as `text`, such as 發 and 髮. The typed spelling
 * wins if it is in the lexicon or `isTraditional` is set; otherwise 后 may stand for the commoner 後.
 */
export function chooseWord(
  text: string,
  matches: SpellingMatch[],
  isTraditional: boolean,
): WordChoice {
  const exactMatches = matches.filter((match) => match.hanzi === text);
  const isSpellingCertain = exactMatches.some(
    (match) => isTraditional || match.source === "lexicon",
  );
  const bestMatch = minBy(isSpellingCertain ? exactMatches : matches, (match) =>
    getMatchCost(match, text),
  );
  if (!bestMatch) return { token: { text, jyutping: "", headword: null }, cost: UNKNOWN_TEXT_COST };

  const { hanzi, source } = bestMatch;
  const { jyutping } =
    matches.find((match) => match.isDefault && match.hanzi === hanzi && match.source === source) ??
    bestMatch;
  return { token: { text, jyutping, headword: hanzi }, cost: getMatchCost(bestMatch, text) };
}
