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

/** Returns every text that a longer key starts with. */
function collectKeyPrefixes(keys: Iterable<string>): Set<string> {
  const prefixes = new Set<string>();
  for (const key of keys) {
    for (let length = 1; length < key.length; length++) prefixes.add(key.slice(0, length));
  }
  return prefixes;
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
  const keyPrefixes = collectKeyPrefixes(matchesByKey.keys());
  const wordsByText = new Map<string, WordChoice>();

  function getWord(text: string, key: string, isTraditional: boolean): WordChoice {
    const word =
      wordsByText.get(text) ?? chooseWord(text, matchesByKey.get(key) ?? [], isTraditional);
    wordsByText.set(text, word);
    return word;
  }

  /** The unit alone is always a candidate, so that unknown text is kept. */
  function listCandidates(startIndex: number): Candidate[] {
    const { phraseKey } = units[startIndex];
    let { text, key } = units[startIndex];
    // A character that folding changes is traditional even in mixed text.
    const unitWord = getWord(text, key, isTraditionalText || key !== text);
    const candidates = [{ word: unitWord, unitCount: 1 }];
    for (let unitCount = 2; key !== phraseKey && keyPrefixes.has(key); unitCount++) {
      const lastUnit = units[startIndex + unitCount - 1];
      text += lastUnit.text;
      key += lastUnit.key;
      if (!matchesByKey.has(key)) continue;
      candidates.push({ word: getWord(text, key, isTraditionalText), unitCount });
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
