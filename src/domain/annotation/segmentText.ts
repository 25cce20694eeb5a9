import groupBy from "lodash/groupBy";
import minBy from "lodash/minBy";

import type { Token } from "@/src/domain/content/types";
import type { SpellingMatch } from "@/src/domain/dictionary/types";

import { listKeysAt, type TextUnit } from "./textUnits";

type Candidate = { token: Token; unitCount: number; cost: number };

// A cost estimates the negative logarithm of a word's probability from its rank (Zipf's law).
const LEXICON_WORD_COST = 2;
const LEXICON_RANK_OFFSET = 10;
const DICTIONARY_WORD_COST = 2;
/** A word that the lexicon lacks is rarer than the lexicon's words. */
const DICTIONARY_RANK_OFFSET = 10000;
/** For each character that is typed in another form than the headword's. */
const RESPELLING_COST = 2;
const UNKNOWN_UNIT_COST = 20;

function getMatchCost(match: SpellingMatch, text: string): number {
  const wordCost =
    match.source === "lexicon"
      ? LEXICON_WORD_COST + Math.log(match.rank + LEXICON_RANK_OFFSET)
      : DICTIONARY_WORD_COST + Math.log(match.rank + DICTIONARY_RANK_OFFSET);
  const respelledCharacters = Array.from(match.hanzi).filter((hanzi) => !text.includes(hanzi));
  return wordCost + RESPELLING_COST * respelledCharacters.length;
}

/** Chooses among the words that fold to the same key, such as 發 and 髮. */
function createCandidate(units: TextUnit[], matches: SpellingMatch[]): Candidate {
  const text = units.map((unit) => unit.text).join("");
  const exactMatches = matches.filter((match) => match.hanzi === text);
  const isTraditionalCharacter = units.length === 1 && units[0].key !== text;
  const isSpellingCertain = exactMatches.some(
    (match) => match.source === "lexicon" || isTraditionalCharacter,
  );
  const bestMatch = minBy(isSpellingCertain ? exactMatches : matches, (match) =>
    getMatchCost(match, text),
  );
  // The first match of a spelling has its default reading.
  const defaultMatch = matches.find((match) => match.hanzi === bestMatch?.hanzi);
  return {
    token: { text, jyutping: defaultMatch?.jyutping ?? "", headword: bestMatch?.hanzi ?? null },
    unitCount: units.length,
    cost: bestMatch ? getMatchCost(bestMatch, text) : UNKNOWN_UNIT_COST,
  };
}

/**
 * Splits `units` into the sequence of words with the lowest total cost. `matches` lists the
 * preferred reading of each spelling before its others.
 */
export function segmentText(units: TextUnit[], matches: SpellingMatch[]): Token[] {
  const matchesByKey = new Map(Object.entries(groupBy(matches, "key")));
  // The best first word of the text from each index on, and the total cost of that text.
  const firstWords: Candidate[] = new Array(units.length);
  const totalCosts: number[] = [...units.map(() => Infinity), 0];

  for (let index = units.length - 1; index >= 0; index--) {
    const candidates = listKeysAt(units, index).flatMap((key, offset) => {
      const keyMatches = matchesByKey.get(key);
      return keyMatches ? createCandidate(units.slice(index, index + offset + 1), keyMatches) : [];
    });
    if (candidates[0]?.unitCount !== 1) candidates.push(createCandidate([units[index]], []));
    for (const candidate of candidates) {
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
