import memoize from "lodash/memoize";
import range from "lodash/range";
import sortedIndex from "lodash/sortedIndex";

import {
  createHeardCharacter,
  getComparisonKey,
  type HeardCharacter,
  listSpokenCharacters,
  listSpokenOffsets,
  type TargetCharacter,
} from "./characters";
import { findWrittenNumbers } from "./numberNotations";
import { findWordVariants, type SpellingVariants } from "./wordVariants";

/** One way to write the transcript's spoken characters from `startIndex` on. */
type LatticeEdge = { startIndex: number; characters: HeardCharacter[] };

/** For each spoken character of the transcript, the edges that end with it, preferred first. */
export type TranscriptLattice = LatticeEdge[][];

/** The caller loads readings only for the transcript's own characters, not for spelled digits. */
const NUMERAL_SYLLABLES: Record<string, string[] | undefined> = {
  零: ["ling4"],
  一: ["jat1"],
  二: ["ji6", "loeng5"],
  三: ["saam1"],
  四: ["sei3"],
  五: ["ng5"],
  六: ["luk6"],
  七: ["cat1"],
  八: ["baat3"],
  九: ["gau2"],
  十: ["sap6"],
  百: ["baak3"],
  千: ["cin1"],
  萬: ["maan6"],
};

const getSpelledCharacter = memoize((character: string) =>
  createHeardCharacter(
    character,
    character === "二" ? ["二", "兩"] : [character],
    NUMERAL_SYLLABLES[character],
  ),
);

function listSpelledCharacters(spelling: string): HeardCharacter[] {
  return listSpokenCharacters(spelling).map(getSpelledCharacter);
}

/** Replaces `length` spoken characters of the transcript, from each of `startIndexes`, with `text`. */
type Respelling = { startIndexes: number[]; length: number; text: string };

/**
 * Spells out the transcript's numbers: 30 may be 三十 or 三零. A less usual spelling counts only if
 * the target has its distinctive characters, so that a wrong 40 is not shown as 卌.
 */
function listExpansions(transcript: string, targets: TargetCharacter[]): Respelling[] {
  const targetKeys = new Set(targets.map(({ key }) => key));
  const spokenOffsets = listSpokenOffsets(transcript);
  return findWrittenNumbers(transcript).flatMap(({ offsets, text, spellings }) => {
    const startIndexes = offsets.map((offset) => sortedIndex(spokenOffsets, offset));
    const length = listSpokenCharacters(text).length;
    const isPlausible = (character: string): boolean =>
      character in NUMERAL_SYLLABLES ||
      spellings[0].includes(character) ||
      targetKeys.has(getComparisonKey(character));
    return spellings
      .filter((spelling) => Array.from(spelling).every(isPlausible))
      .map((spelling) => ({ startIndexes, length, text: spelling }));
  });
}

function findStartIndexes(heardCharacters: HeardCharacter[], spelling: string): number[] {
  const spelledCharacters = listSpelledCharacters(spelling);
  return range(heardCharacters.length).filter((startIndex) =>
    spelledCharacters.every(({ keys }, index) =>
      keys.includes(heardCharacters[startIndex + index]?.keys[0]),
    ),
  );
}

/** Restores the target's own `text` for each of its `spellings`: 三十 may be 30, and 依家 而家. */
function listTargetRespellings(
  heardCharacters: HeardCharacter[],
  targetVariants: SpellingVariants[],
): Respelling[] {
  return targetVariants.flatMap(({ text, spellings }) =>
    spellings.map((spelling) => ({
      startIndexes: findStartIndexes(heardCharacters, spelling),
      length: listSpokenCharacters(spelling).length,
      text,
    })),
  );
}

/**
 * Represents every way of writing what was heard. Numbers are ambiguous independently of each
 * other, so a list of whole transcripts would grow exponentially. Both texts must be in NFKC.
 */
export function buildTranscriptLattice(
  transcript: string,
  targetText: string,
  targets: TargetCharacter[],
  characterReadings: Map<string, string[]>,
): TranscriptLattice {
  // Equal characters share one object, so that the aligner compares each with the target once.
  const getHeardCharacter = memoize((character: string) =>
    createHeardCharacter(character, [character], characterReadings.get(character)),
  );
  const heardCharacters = listSpokenCharacters(transcript).map(getHeardCharacter);
  const respellings = [
    ...listExpansions(transcript, targets),
    ...listTargetRespellings(heardCharacters, findWrittenNumbers(targetText)),
    ...listTargetRespellings(heardCharacters, findWordVariants(targets)),
  ];

  const lattice: TranscriptLattice = heardCharacters.map(() => []);
  for (const { startIndexes, length, text } of respellings) {
    const characters = listSpelledCharacters(text);
    for (const startIndex of startIndexes) {
      lattice[startIndex + length - 1].push({ startIndex, characters });
    }
  }
  heardCharacters.forEach((character, startIndex) => {
    lattice[startIndex].push({ startIndex, characters: [character] });
  });
  return lattice;
}
