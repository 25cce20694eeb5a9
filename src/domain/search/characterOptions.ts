import once from "lodash/once";

import { foldText } from "@/src/domain/text/foldText";
import { INFORMAL_SPELLINGS, type SpellingRow } from "@/src/domain/text/informalSpellings";

/** Each informal character is also a word of its own (左, "left"), so annotation cannot use these. */
const BORROWED_CHARACTERS: SpellingRow[] = [
  ["咗", "zo2", "左"],
  ["啲", "di1", "D"],
  ["嘅", "ge3", "既"],
  ["嗰", "go2", "果"],
  ["喺", "hai2", "係"],
  ["嘢", "je5", "野"],
  ["嚟", "lai4", "黎"],
  ["冇", "mou5", "無"],
  ["哋", "dei6", "地"],
  ["畀", "bei2", "比"],
  ["返", "faan1", "番", "翻"],
  ["啱", "ngaam1", "岩"],
  ["㗎", "gaa3", "架"],
  ["晒", "saai3", "哂"],
  ["瞓", "fan3", "訓"],
  ["唔", "m4", "吾"],
  ["咁", "gam", "甘"],
];

/** Both spellings are folded, and have the same number of characters. */
type Substitution = { informal: string[]; standard: string[] };

const listSubstitutions = once((): Substitution[] =>
  [...INFORMAL_SPELLINGS, ...BORROWED_CHARACTERS].flatMap(([standard, , ...informalSpellings]) =>
    informalSpellings.map((informal) => ({
      informal: [...foldText(informal)],
      standard: [...foldText(standard)],
    })),
  ),
);

/**
 * Returns, for each character of `foldedText`, the characters that a lesson may have at its index:
 * "食左" gives [["食"], ["左", "咗"]].
 */
export function listCharacterOptions(foldedText: string): string[][] {
  const characters = [...foldedText];
  const options = characters.map((character) => new Set([character]));

  for (const { informal, standard } of listSubstitutions()) {
    for (let start = 0; start < characters.length; start++) {
      if (informal.every((character, offset) => characters[start + offset] === character)) {
        standard.forEach((character, offset) => options[start + offset].add(character));
      }
    }
  }
  return options.map((characterSet) => [...characterSet]);
}
