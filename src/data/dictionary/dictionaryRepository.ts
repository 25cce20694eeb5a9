import type { IndexedWord, SpellingMatch } from "@/src/domain/dictionary/types";
import { getSpellingKey } from "@/src/domain/dictionary/wordKeys";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import {
  createWordIndex,
  INDEXED_WORD_COLUMNS,
  LAST_CODE_POINT,
  SPELLING_MATCH_SQL,
  type WordIndex,
} from "./wordIndex";

export type DictionaryEntry = {
  hanzi: string;
  /** The usual reading first. */
  readings: string[];
  senses: string[];
};

export type DictionaryRepository = WordIndex<IndexedWord> & {
  /** Headwords that the dictionary lacks have no entry in the result. */
  getEntries(headwords: string[]): Promise<Map<string, DictionaryEntry>>;
  /** Returns the English words that start with `prefix`, in alphabetical order. */
  listTerms(prefix: string, limit: number): Promise<string[]>;
  /** Maps each hanzi of `text` that `foldText` changes to its folded form. */
  getFoldedCharacters(text: string): Promise<Map<string, string>>;
  /** Returns the words that start any of `foldedTexts`, commonest first. */
  matchSpellings(foldedTexts: string[]): Promise<SpellingMatch[]>;
};

type EntryRow = IndexedWord & { alternativeReadings: string };

function splitLines(text: string): string[] {
  return text.split("\n").filter(Boolean);
}

function parseEntryRow(row: EntryRow): DictionaryEntry {
  return {
    hanzi: row.hanzi,
    readings: [row.jyutping, row.alternativeReadings].flatMap(splitLines),
    senses: splitLines(row.english),
  };
}

export function createDictionaryRepository(database: SqlReader): DictionaryRepository {
  return {
    ...createWordIndex(database, INDEXED_WORD_COLUMNS),

    async getEntries(headwords) {
      const rows = await database.queryRows<EntryRow>(
        `SELECT ${INDEXED_WORD_COLUMNS}, alternative_readings AS alternativeReadings
         FROM word_spelling JOIN word ON word.number = word_number
         WHERE key IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(headwords.map(getSpellingKey))],
      );
      const headwordRows = rows.filter((row) => headwords.includes(row.hanzi));
      return new Map(headwordRows.map((row) => [row.hanzi, parseEntryRow(row)]));
    },

    async listTerms(prefix, limit) {
      const rows = await database.queryRows<{ term: string }>(
        "SELECT term FROM word_term WHERE term >= ? AND term < ? ORDER BY term LIMIT ?",
        [prefix, prefix + LAST_CODE_POINT, limit],
      );
      return rows.map((row) => row.term);
    },

    async getFoldedCharacters(text) {
      const rows = await database.queryRows<{ character: string; folded: string }>(
        `SELECT character, folded FROM folded_character
         WHERE character IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(text.match(/\p{Script=Han}/gu) ?? [])],
      );
      return new Map(rows.map((row) => [row.character, row.folded]));
    },

    async matchSpellings(foldedTexts) {
      const rows = await database.queryRows<Omit<SpellingMatch, "source">>(
        `${SPELLING_MATCH_SQL} ORDER BY word.number`,
        [JSON.stringify(foldedTexts)],
      );
      return rows.map((row) => ({ ...row, source: "dictionary" }));
    },
  };
}
