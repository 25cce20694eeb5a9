import sortBy from "lodash/sortBy";

import type { TermForms } from "@/src/domain/dictionary/englishTerms";
import type { IndexedWord, SpellingMatch, WordSource } from "@/src/domain/dictionary/types";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

type KeyKind = "spelling" | "reading";
type KeyMatch<Row> = Row & { isExact: 0 | 1 };
type SpellingRow = [key: string, rank: number, hanzi: string, jyutping: string, isDefault: 0 | 1];

/** Queries over the search tables that content.db and dictionary.db both have. */
export type WordIndex<Row extends IndexedWord> = {
  /** Returns every word with exactly `key`, then the `limit` commonest whose key continues it. */
  findByPrefix(kind: KeyKind, key: string, limit: number): Promise<KeyMatch<Row>[]>;
  /** Returns the `limit` best words whose gloss has a form of every term in `query`. */
  findByEnglish(query: TermForms[], limit: number): Promise<Row[]>;
};

/** Appended to a prefix, sorts after every text that starts with it. */
export const LAST_CODE_POINT = "\u{10FFFF}";

export const INDEXED_WORD_COLUMNS = "word.number AS rank, word.hanzi, word.jyutping, word.english";

/**
 * Finds the words that start any of `foldedTexts`, with one index range scan a text. Only a
 * one-character text finds one-character words.
 */
export async function querySpellingMatches(
  database: SqlReader,
  foldedTexts: string[],
  source: WordSource,
): Promise<SpellingMatch[]> {
  // One JSON value crosses the SQLite binding faster than hundreds of rows.
  const [{ matches }] = await database.queryRows<{ matches: string }>(
    `SELECT json_group_array(json_array(
       spelling.key, number, hanzi, jyutping, ${source === "lexicon" ? "is_default" : 1}
     )) AS matches
     FROM json_each(?) AS text
     CROSS JOIN word_spelling AS spelling
       ON spelling.key BETWEEN substr(text.value, 1, 2) AND text.value
       AND instr(text.value, spelling.key) = 1
     CROSS JOIN word ON word.number = spelling.word_number`,
    [JSON.stringify(foldedTexts)],
  );
  const rows: SpellingRow[] = JSON.parse(matches);
  return rows.map(([key, rank, hanzi, jyutping, isDefault]) => ({
    key,
    rank,
    hanzi,
    jyutping,
    isDefault,
    source,
  }));
}

/**
 * Keeps the order of the shortest list, because the rarest term says most about relevance. Unlike
 * lodash's intersection, it builds no set of a long list: "of" has thousands of words.
 */
function intersectPostingLists(postingLists: number[][]): number[] {
  const [shortestList = [], ...otherLists] = sortBy(postingLists, "length");
  const candidates = new Set(shortestList);
  const otherSets = otherLists.map(
    (list) => new Set(list.filter((number) => candidates.has(number))),
  );
  return [...candidates].filter((number) => otherSets.every((set) => set.has(number)));
}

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
    const getPostingList = (form: string): number[] => postingLists.get(form) ?? [];
    // concat copies a list of thousands of words over ten times faster than flatMap.
    return intersectPostingLists(
      query.map((forms) => ([] as number[]).concat(...forms.map(getPostingList))),
    );
  }

  return {
    findByPrefix: (kind, key, limit) =>
      database.queryRows<KeyMatch<Row>>(
        `SELECT ${columns}, isExact FROM (
           SELECT word_number, 1 AS isExact FROM word_${kind} WHERE key = ?1
           UNION ALL
           SELECT word_number, 0 FROM (
             SELECT word_number FROM word_${kind} WHERE key > ?1 AND key < ?2
             ORDER BY word_number LIMIT ?3
           )
         ) CROSS JOIN word ON word.number = word_number ORDER BY isExact DESC, word_number`,
        [key, key + LAST_CODE_POINT, limit],
      ),

    async findByEnglish(query, limit) {
      const wordNumbers = await listWordNumbers(query);
      if (wordNumbers.length === 0) return [];
      return database.queryRows<Row>(
        `SELECT ${columns} FROM json_each(?) AS posting
         CROSS JOIN word ON word.number = posting.value ORDER BY posting.key`,
        [JSON.stringify(wordNumbers.slice(0, limit))],
      );
    },
  };
}
