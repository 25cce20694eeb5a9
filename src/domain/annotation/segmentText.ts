import groupBy from "lodash/groupBy";
import memoize from "lodash/memoize";
import minBy from "lodash/minBy";
import sumBy from "lodash/sumBy";

import type { Token } from "@/src/domain/content/types";
import type { SpellingMatch } from "@/src/domain/dictionary/types";

import { listKeysAt, type TextUnit } from "./textUnits";

type Candidate = { token: Token; unitCount: number; cost: number };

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
const UNKNOWN_UNIT_COST = 20;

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

/** Chooses among the words that fold to the same key, such as 發 and 髮. */
function createCandidate(text: string, unitCount: number, matches: SpellingMatch[]): Candidate {
  const exactMatches = matches.filter((match) => match.hanzi === text);
  // A character that folding changes is traditional, so it cannot stand for another one.
  const isSpellingCertain = exactMatches.some(
    (match) => match.source === "lexicon" || (unitCount === 1 && match.key !== text),
  );
  const bestMatch = minBy(isSpellingCertain ? exactMatches : matches, (match) =>
    getMatchCost(match, text),
  );
  if (!bestMatch)
    return { token: { text, jyutping: "", headword: null }, unitCount, cost: UNKNOWN_UNIT_COST };

  const { hanzi, source } = bestMatch;
  const { jyutping } =
    matches.find((match) => match.isDefault && match.hanzi === hanzi && match.source === source) ??
    bestMatch;
  return {
    token: { text, jyutping, headword: hanzi },
    unitCount,
    cost: getMatchCost(bestMatch, text),
  };
}

/** Splits `units` into the sequence of words with the lowest total cost. */
export function segmentText(units: TextUnit[], matches: SpellingMatch[]): Token[] {
  const matchesByKey = new Map(Object.entries(groupBy(matches, "key")));
  const getCandidate = memoize(createCandidate);

  /** The unit alone is always a candidate, so that unknown text is kept. */
  function listCandidates(startIndex: number): Candidate[] {
    const keys = listKeysAt(units, startIndex);
    let { text } = units[startIndex];
    const candidates = [getCandidate(text, 1, matchesByKey.get(keys[0]) ?? [])];
    for (let offset = 1; offset < keys.length; offset++) {
      text += units[startIndex + offset].text;
      const keyMatches = matchesByKey.get(keys[offset]);
      if (keyMatches) candidates.push(getCandidate(text, offset + 1, keyMatches));
    }
    return candidates;
  }

  // The best first word of the text from each index on, and the total cost of that text.
  const firstWords: Candidate[] = new Array(units.length);
  const totalCosts: number[] = [...units.map(() => Infinity), 0];

  for (let index = units.length - 1; index >= 0; index--) {
    for (const candidate of listCandidates(index)) {
      const totalCost = candidate.cost + totalCosts[index + candidate.unitCount];
      if (totalCost > totalCosts[index]) continue;
      totalCosts[index] = totalCost;
      firstWords[index] = candidate;
    }
  }

  const tokens: Token[] = [];
  for (let index = 0; index < units.length; index += firstWords[index].unitCount) {
    tokens.push(firstWords[index].token);
  }
  return tokens;
}
