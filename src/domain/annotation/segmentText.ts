import groupBy from "lodash/groupBy";
import memoize from "lodash/memoize";

import type { Token } from "@/src/domain/content/types";
import type { SpellingMatch } from "@/src/domain/dictionary/types";
import { containsHanzi } from "@/src/domain/text/hanzi";

import { chooseWord, type WordChoice } from "./chooseWord";
import { listKeysAt, type TextUnit } from "./textUnits";

type Candidate = { word: WordChoice; unitCount: number };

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
  const matchesByKey = new Map(Object.entries(groupBy(matches, "key")));
  const isTraditionalText = isOnlyTraditional(units, matches);
  const getWord = memoize(chooseWord);

  /** The unit alone is always a candidate, so that unknown text is kept. */
  function listCandidates(startIndex: number): Candidate[] {
    const keys = listKeysAt(units, startIndex);
    let { text } = units[startIndex];
    // A character that folding changes is traditional even in mixed text.
    const isTraditionalUnit = isTraditionalText || keys[0] !== text;
    const unitWord = getWord(text, matchesByKey.get(keys[0]) ?? [], isTraditionalUnit);
    const candidates = [{ word: unitWord, unitCount: 1 }];
    for (let offset = 1; offset < keys.length; offset++) {
      text += units[startIndex + offset].text;
      const keyMatches = matchesByKey.get(keys[offset]);
      if (!keyMatches) continue;
      candidates.push({
        word: getWord(text, keyMatches, isTraditionalText),
        unitCount: offset + 1,
      });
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
