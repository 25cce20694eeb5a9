import type { Word } from "@/src/domain/content/types";
import type { IndexedWord, SpellingMatch } from "@/src/domain/dictionary/types";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import {
  createWordIndex,
  INDEXED_WORD_COLUMNS,
  querySpellingMatches,
  type WordIndex,
} from "./wordIndex";

export type LexiconRow = IndexedWord & Pick<Word, "register">;

export type LexiconRepository = WordIndex<LexiconRow> & {
  /** Returns the words whose folded spelling contains `key`: equal first, then by frequency. */
  findContaining(key: string, limit: number): Promise<LexiconRow[]>;
  /** Returns the words that start any of `foldedTexts`. */
  matchSpellings(foldedTexts: string[]): Promise<SpellingMatch[]>;
};

const COLUMNS = `${INDEXED_WORD_COLUMNS}, word.register`;

/** Searches the lexicon in the content pack `database`. */
export function createLexiconRepository(database: SqlReader): LexiconRepository {
  return {
    ...createWordIndex<LexiconRow>(database, COLUMNS),

    findContaining: (key, limit) =>
      database.queryRows<LexiconRow>(
        `SELECT ${COLUMNS} FROM (
           SELECT word_number, key = ?1 AS isExact FROM word_spelling WHERE instr(key, ?1)
           ORDER BY isExact DESC, word_number LIMIT ?2
         ) CROSS JOIN word ON word.number = word_number ORDER BY isExact DESC, word_number`,
        [key, limit],
      ),

    matchSpellings: (foldedTexts) => querySpellingMatches(database, foldedTexts, "lexicon"),
  };
}
