import sum from "lodash/sum";

import { containsHanzi } from "@/src/domain/text/hanzi";

import { splitSyllables } from "./syllable";

/** One hanzi, or one run of other text, with the syllables shown above it. */
export type RubyCell = { text: string; syllables: string[] };

const CELL =
  /\p{Script=Han}\p{Mark}*|[\p{Script=Latin}\p{Nd}]+|[^\p{Script=Han}\p{Script=Latin}\p{Nd}]+/gu;
const ALPHANUMERIC = /[\p{Script=Latin}\p{Nd}]/u;

/** Contractions of 三十 (saa1 aa6) and 四十 (sei3 aa6). */
export const TWO_SYLLABLE_CHARACTERS = ["卅", "卌"];

function findIndexes(cellTexts: string[], predicate: (text: string) => boolean): number[] {
  return cellTexts.flatMap((text, index) => (predicate(text) ? [index] : []));
}

/** Gives each hanzi one syllable. The surplus goes to 卅, then to Latin runs, else to the last hanzi. */
function countSyllablesPerCell(cellTexts: string[], syllableCount: number): number[] {
  const counts: number[] = cellTexts.map((text) => (containsHanzi(text) ? 1 : 0));
  let surplus = syllableCount - sum(counts);
  if (surplus <= 0) return counts;

  const contractionIndexes = findIndexes(cellTexts, (text) =>
    TWO_SYLLABLE_CHARACTERS.includes(text),
  );
  for (const index of contractionIndexes.slice(0, surplus)) {
    counts[index] += 1;
    surplus -= 1;
  }

  const latinIndexes = findIndexes(cellTexts, (text) => ALPHANUMERIC.test(text));
  const targetIndexes =
    latinIndexes.length > 0 ? latinIndexes : findIndexes(cellTexts, containsHanzi).slice(-1);
  targetIndexes.forEach((cellIndex, targetIndex) => {
    const share = Math.ceil(surplus / (targetIndexes.length - targetIndex));
    counts[cellIndex] += share;
    surplus -= share;
  });
  return counts;
}

/**
 * Pairs the characters of `text` with the syllables of `jyutping`. The cells' texts always
 * concatenate to `text`; when there are too few syllables, the last hanzi have none.
 */
export function alignReading(text: string, jyutping: string): RubyCell[] {
  const cellTexts: string[] = text.match(CELL) ?? [];
  const syllables = splitSyllables(jyutping);
  const counts = countSyllablesPerCell(cellTexts, syllables.length);
  return cellTexts.map((cellText, index) => ({
    text: cellText,
    syllables: syllables.splice(0, counts[index]),
  }));
}
