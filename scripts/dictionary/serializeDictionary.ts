import uniq from "lodash/uniq";

import { serializeTables, type Row, type Tables } from "@/scripts/shared/tables";
import { createWordIndexTables, WORD_INDEX_SCHEMA } from "@/scripts/shared/wordIndex";
import { parseGloss, type SenseTerms } from "@/src/domain/dictionary/englishTerms";
import { foldText } from "@/src/domain/text/foldText";
import { containsHanzi } from "@/src/domain/text/hanzi";

import type { SourceEntry } from "./readings";

/** A longer sense names its subject first and then describes it. */
const MAX_INDEXED_TERMS_PER_SENSE = 7;

const SCHEMA = `
CREATE TABLE word (
  number INTEGER PRIMARY KEY, -- ascends from the commonest word
  hanzi TEXT NOT NULL,
  jyutping TEXT NOT NULL,
  alternative_readings TEXT NOT NULL, -- one a line
  english TEXT NOT NULL -- one sense a line
);
${WORD_INDEX_SCHEMA}
-- Precomputed, so that annotation does not wait for OpenCC to build its tables.
CREATE TABLE folded_character (character TEXT PRIMARY KEY, folded TEXT NOT NULL) WITHOUT ROWID;
`;

/** Omits notes such as "(idiom)", unless a note is the whole sense. */
function listIndexedSenses({ senses, isReference }: SourceEntry): SenseTerms[] {
  if (isReference) return [];
  return parseGloss(senses.join("\n")).map(({ terms, noteTerms }) => ({
    terms: terms.slice(0, MAX_INDEXED_TERMS_PER_SENSE),
    noteTerms: terms.length > 0 ? [] : noteTerms,
  }));
}

function createFoldedCharacterRows(entries: SourceEntry[]): Row[] {
  const spellings = entries.flatMap((entry) => [entry.hanzi, ...entry.simplifiedSpellings]);
  return uniq(Array.from(spellings.join("")))
    .filter(containsHanzi)
    .map((character) => ({ character, folded: foldText(character) }))
    .filter(({ character, folded }) => character !== folded);
}

function createTables(entries: SourceEntry[]): Tables {
  return {
    word: entries.map((entry, index) => ({
      number: index + 1,
      hanzi: entry.hanzi,
      jyutping: entry.readings[0] ?? "",
      alternative_readings: entry.readings.slice(1).join("\n"),
      english: entry.senses.join("\n"),
    })),
    ...createWordIndexTables(
      entries.map((entry, index) => ({
        number: index + 1,
        spellings: [entry.hanzi, ...entry.simplifiedSpellings],
        // Characters without senses would crowd the results for every syllable.
        readings: entry.senses.length > 0 ? entry.readings.slice(0, 1) : [],
        senses: listIndexedSenses(entry),
      })),
    ),
    folded_character: createFoldedCharacterRows(entries),
  };
}

/** Returns the SQLite file of the dictionary. The same `entries` always give the same bytes. */
export function serializeDictionary(entries: SourceEntry[]): Promise<Uint8Array> {
  return serializeTables(SCHEMA, createTables(entries));
}
