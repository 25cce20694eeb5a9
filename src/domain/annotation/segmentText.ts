import memoize from "lodash/memoize";

import type { Token } from "@/src/domain/content/types";
import type { SpellingMatch } from "@/src/domain/dictionary/types";
import { containsHanzi } from "@/src/domain/text/hanzi";

import { chooseWord, type WordChoice } from "./chooseWord";
import type { TextUnit } from "./textUnits";

type Candidate = { word: WordChoice; unitCount: number };

function groupMatches(matches: SpellingMatch[]): Map<string, SpellingMatch[]> {
  const matchesByKey = new Map<string, SpellingMatch[]>();
  for (const match of matches) {
    const group = matchesByKey.get(match.key);
    if (group) group.push(match);
    else matchesByKey.set(match.key, [match]);
  }
  return matchesByKey;
}

/** Folding changes only traditional hanzi, and only simplified hanzi are not headwords. */
function isOnlyTraditional(units: TextUnit[], matches: SpellingMatch[]): boolean {
  const headwords = new Set(matches.map((match) => match.hanzi));
  return (
    units.some(({ text, key }) => key !== text && containsHanzi(text)) &&
    units.every(({ text }) => headwords.has(text) || !containsHanzi(text))
  );
}

/** Splits `units` into the sequence of words with the lowest total cost. */
export function segmentText(units: TextUnit[], matches: SpellingMatch[]): Token[] {
  const matchesByKey = groupMatches(matches);
  const isTraditionalText = isOnlyTraditional(units, matches);
  const getWord = memoize(chooseWord);

  /** The unit alone is always a candidate, so that unknown text is kept. */
  function listCandidates(startIndex: number): Candidate[] {
    const { phraseKey } = units[startIndex];
    let { text, key } = units[startIndex];
    // A character that folding changes is traditional even in mixed text.
    const unitWord = getWord(text, matchesByKey.get(key) ?? [], isTraditionalText || key !== text);
    const candidates = [{ word: unitWord, unitCount: 1 }];
    for (let unitCount = 2; key.length < phraseKey.length; unitCount++) {
      const lastUnit = units[startIndex + unitCount - 1];
      text += lastUnit.text;
      key += lastUnit.key;
      const keyMatches = matchesByKey.get(key);
      if (!keyMatches) continue;
      candidates.push({ word: getWord(text, keyMatches, isTraditionalText), unitCount });
    }
    return candidates;
  }

  // The best first word of the text from each index on, and the total cost of that text.
  const firstWords: Candidate[] = new Array(units.length);
  const totalCosts: number[] = [...units.map(() => Infinity), 0];

  for (let index = units.length - 1; index >= 0; index--) {
    for (const candidate of listCandidates(index)) {
      const totalCost = candidate.word.cost + totalCosts[index + candidate.unitCount];
      if (totalCost > totalCosts[index]) continue;
      totalCosts[index] = totalCost;
      firstWords[index] = candidate;
    }
  }

  const tokens: Token[] = [];
  for (let index = 0; index < units.length; index += firstWords[index].unitCount) {
    tokens.push(firstWords[index].word.token);
  }
  return tokens;
}
