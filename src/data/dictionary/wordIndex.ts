import intersection from "lodash/intersection";
import sortBy from "lodash/sortBy";

import type { TermForms } from "@/src/domain/dictionary/englishTerms";
import type { IndexedWord } from "@/src/domain/dictionary/types";
import { SEARCH_RESULT_LIMIT } from "@/src/domain/search/searchQuery";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

export type KeyKind = "spelling" | "reading";

/** Queries over the search tables that content.db and dictionary.db both have. */
export type WordIndex<Row extends IndexedWord> = {
  /** Returns the words with exactly `key`, commonest first. */
  findByKey(kind: KeyKind, key: string): Promise<Row[]>;
  /** Returns the `limit` commonest words whose key starts with `prefix` and is longer. */
  findByPrefix(kind: KeyKind, prefix: string, limit: number): Promise<Row[]>;
  /** Returns at most SEARCH_RESULT_LIMIT words whose gloss has a form of every term in `query`. */
  findByEnglish(query: TermForms[]): Promise<Row[]>;
};

/** Appended to a prefix, sorts after every text that starts with it. */
export const LAST_CODE_POINT = "\u{10FFFF}";

export const INDEXED_WORD_COLUMNS = "word.number AS rank, word.hanzi, word.jyutping, word.english";

/**
 * Selects the words that start any text in a JSON array, with one index range scan a text. Only a
 * one-character text selects one-character words.
 */
export const SPELLING_MATCH_SQL = `
  SELECT DISTINCT spelling.key, word.number AS rank, word.hanzi, word.jyutping
  FROM json_each(?) AS text
  CROSS JOIN word_spelling AS spelling
    ON spelling.key BETWEEN substr(text.value, 1, 2) AND text.value
    AND instr(text.value, spelling.key) = 1
  CROSS JOIN word ON word.number = spelling.word_number`;

export function createWordIndex<Row extends IndexedWord>(
  database: SqlReader,
  columns: string,
): WordIndex<Row> {
  async function listWordNumbers(query: TermForms[]): Promise<number[]> {
    const rows = await database.queryRows<{ term: string; wordNumbers: string }>(
      `SELECT term, word_numbers AS wordNumbers FROM word_term
       WHERE term IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(query.flat())],
    );
    const postingLists = new Map<string, number[]>(
      rows.map((row) => [row.term, JSON.parse(row.wordNumbers)]),
    );
    const termMatches = query.map((forms) => forms.flatMap((form) => postingLists.get(form) ?? []));
    // The result keeps the order of the first list, and the rarest term says most about relevance.
    return intersection(...sortBy(termMatches, "length"));
  }

  return {
    findByKey: (kind, key) =>
      database.queryRows<Row>(
        `SELECT ${columns} FROM word_${kind} JOIN word ON word.number = word_number
         WHERE key = ? ORDER BY word_number`,
        [key],
      ),

    findByPrefix: (kind, prefix, limit) =>
      database.queryRows<Row>(
        `SELECT ${columns} FROM word WHERE number IN (
           SELECT word_number FROM word_${kind} WHERE key > ? AND key < ?
           ORDER BY word_number LIMIT ?
         ) ORDER BY number`,
        [prefix, prefix + LAST_CODE_POINT, limit],
      ),

    async findByEnglish(query) {
      const wordNumbers = await listWordNumbers(query);
      if (wordNumbers.length === 0) return [];
      return database.queryRows<Row>(
        `SELECT ${columns} FROM json_each(?) AS posting
         CROSS JOIN word ON word.number = posting.value ORDER BY posting.key`,
        [JSON.stringify(wordNumbers.slice(0, SEARCH_RESULT_LIMIT))],
      );
    },
  };
}
