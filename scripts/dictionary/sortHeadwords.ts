import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import type { Headword } from "./cedictHeadwords";

const SUBSTRING_LENGTHS = [2, 3, 4];
const RARE_USAGE_LABEL = /\((?:literary|archaic|classical|old|dialect|Tw)\)/;
const RARE_USAGE_PENALTY = 2;
const PROPER_NOUN_PENALTY = 2;
const REFERENCE_PENALTY = 6;

function listSubstrings(hanzi: string): string[] {
  const characters = Array.from(hanzi);
  return SUBSTRING_LENGTHS.flatMap((length) =>
    characters
      .slice(length - 1)
      .map((_last, start) => characters.slice(start, start + length).join("")),
  );
}

/** Counts, for each text of up to three characters, its distinct neighbours inside `headwords`. */
function countNeighbors(headwords: Headword[]): Record<string, number | undefined> {
  const substrings = uniq(headwords.flatMap(({ hanzi }) => listSubstrings(hanzi)));
  return countBy(substrings.flatMap((text) => [text.replace(/^./u, ""), text.replace(/.$/u, "")]));
}

/**
 * Sorts the commonest words first. CC-CEDICT has no frequencies, so this estimates them: a common
 * word has several senses, is written with common characters and occurs inside other headwords.
 */
export function sortHeadwords(headwords: Headword[]): Headword[] {
  const neighborCounts = countNeighbors(headwords);
  const getProductivity = (text: string): number => (neighborCounts[text] ?? 0) + 1;

  function estimateLogFrequency({ hanzi, senses, isProperNoun, isReference }: Headword): number {
    const characters = Array.from(hanzi);
    return (
      Math.log(getProductivity(hanzi)) +
      Math.log(Math.min(...characters.map(getProductivity)) * (senses.length + 1)) / 2 -
      Math.log(characters.length) -
      (RARE_USAGE_LABEL.test(senses[0] ?? "") ? RARE_USAGE_PENALTY : 0) -
      (isProperNoun ? PROPER_NOUN_PENALTY : 0) -
      (isReference ? REFERENCE_PENALTY : 0)
    );
  }

  return sortBy(headwords, (headword) => -estimateLogFrequency(headword));
}
