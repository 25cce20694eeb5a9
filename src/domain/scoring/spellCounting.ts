import range from "lodash/range";

import { spellInteger } from "./spellNumber";

/** With two terms, 910 would pass for 九十. */
const MIN_TERM_COUNT = 3;
const MAX_FIRST_TERM_LENGTH = 4;

/** Returns the evenly spaced terms that `digits` consists of, or none if it is no such sequence. */
function splitProgression(digits: string, firstLength: number, secondLength: number): number[] {
  const firstTerm = Number(digits.slice(0, firstLength));
  const step = Number(digits.slice(firstLength, firstLength + secondLength)) - firstTerm;
  const terms: number[] = [];
  let offset = 0;
  for (let term = firstTerm; digits.startsWith(String(term), offset); term += step) {
    terms.push(term);
    offset += String(term).length;
  }
  return offset === digits.length && terms.length >= MIN_TERM_COUNT ? terms : [];
}

/** Spells a count that was transcribed without spaces: 8910 is 八九十, 203040 is 二十三十四十. */
export function spellCounting(digits: string): string[] {
  return range(1, MAX_FIRST_TERM_LENGTH + 1)
    .flatMap((firstLength) =>
      [-1, 0, 1].map((change) => splitProgression(digits, firstLength, firstLength + change)),
    )
    .filter((terms) => terms.length > 0)
    .flatMap((terms) => {
      const spellings = terms.map(spellInteger);
      const fullForms = spellings.map((forms) => forms[0]);
      // The last form is the digits themselves.
      const shortestForms = spellings.map((forms) => forms.at(-2));
      return [fullForms.join(""), shortestForms.join("")];
    });
}
