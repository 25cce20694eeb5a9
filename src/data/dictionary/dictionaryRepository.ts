import type { IndexedWord, SpellingMatch } from "@/src/domain/dictionary/types";
import { getSpellingKey } from "@/src/domain/dictionary/wordKeys";
import { queryBulkRows } from "@/src/platform/database/queryBulkRows";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import {
  createWordIndex,
  INDEXED_WORD_COLUMNS,
  LAST_CODE_POINT,
  querySpellingMatches,
  type WordIndex,
} from "./wordIndex";

export type DictionaryEntry = {
  /** The usual reading first. */
  readings: string[];
  senses: string[];
};

export type DictionaryRepository = WordIndex<IndexedWord> & {
  /** A headword that CC-CEDICT spells differently (着急) gets the commonest entry with its key. */
  getEntries(headwords: string[]): Promise<Map<string, DictionaryEntry>>;
  /** Returns the English words that start with `prefix`, in alphabetical order. */
  listTerms(prefix: string, limit: number): Promise<string[]>;
  /** Maps each hanzi of `text` that `foldText` changes to its folded form. */
  getFoldedCharacters(text: string): Promise<Map<string, string>>;
  /** Returns the words that start any of `foldedTexts`. */
  matchSpellings(foldedTexts: string[]): Promise<SpellingMatch[]>;
};

type EntryRow = IndexedWord & { key: string; alternativeReadings: string };

function splitLines(text: string): string[] {
  return text.split("\n").filter(Boolean);
}

function parseEntryRow(row: EntryRow): DictionaryEntry {
  return {
    readings: [row.jyutping, row.alternativeReadings].flatMap(splitLines),
    senses: splitLines(row.english),
  };
}

export function createDictionaryRepository(database: SqlReader): DictionaryRepository {
  return {
    ...createWordIndex(database, INDEXED_WORD_COLUMNS),

    async getEntries(headwords) {
      const rows = await database.queryRows<EntryRow>(
        `SELECT ${INDEXED_WORD_COLUMNS}, key, alternative_readings AS alternativeReadings
         FROM word_spelling JOIN word ON word.number = word_number
         WHERE key IN (SELECT value FROM json_each(?)) ORDER BY word_number`,
        [JSON.stringify(headwords.map(getSpellingKey))],
      );
      return new Map(
        headwords.flatMap((headword) => {
          const key = getSpellingKey(headword);
          const row =
            rows.find(({ hanzi }) => hanzi === headword) ?? rows.find((row) => row.key === key);
          return row ? [[headword, parseEntryRow(row)]] : [];
        }),
      );
    },

    async listTerms(prefix, limit) {
      const rows = await database.queryRows<{ term: string }>(
        "SELECT term FROM word_term WHERE term >= ? AND term < ? ORDER BY term LIMIT ?",
        [prefix, prefix + LAST_CODE_POINT, limit],
      );
      return rows.map((row) => row.term);
    },

    async getFoldedCharacters(text) {
      const rows = await queryBulkRows<{ character: string; folded: string }>(
        database,
        ["character", "folded"],
        `SELECT character, folded FROM json_each(?) AS hanzi
         CROSS JOIN folded_character ON character = hanzi.value`,
        [JSON.stringify([...new Set(text)])],
      );
      return new Map(rows.map((row) => [row.character, row.folded]));
    },

    matchSpellings: (foldedTexts) => querySpellingMatches(database, foldedTexts, "dictionary"),
  };
}
