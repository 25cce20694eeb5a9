import type { Segment, Word } from "@/src/domain/content/types";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import { parseSegmentRow, SEGMENT_COLUMNS, type SegmentRow } from "./segmentRows";

export type WordRepository = {
  /** Returns every reading of each spelling in `headwords`, the default reading first. */
  findWords(headwords: string[]): Promise<Word[]>;
  /** Ids that the pack lacks have no entry in the result. */
  getWords(wordIds: string[]): Promise<Map<string, Word>>;
  /** Returns the distinct words of an item in order of first use. */
  listItemWords(itemId: string): Promise<Word[]>;
  /** Returns up to `limit` words of the mostUsed category, most frequent first. */
  listMostUsedWords(limit: number, excludedWordIds: string[]): Promise<Word[]>;
  /** Returns lesson sentences that use the word, easiest first. */
  listExampleSegments(wordId: string, limit: number): Promise<Segment[]>;
  /** Returns the easiest lesson sentence of each word that has one, by word id. */
  getEasiestExamples(wordIds: string[]): Promise<Map<string, Segment>>;
};

const WORD_COLUMNS = `word.id, word.hanzi, word.jyutping, word.english, word.register, word.note,
  word.speech_text AS speechText`;

export function createWordRepository(database: SqlReader): WordRepository {
  return {
    findWords: (headwords) =>
      database.queryRows<Word>(
        `SELECT ${WORD_COLUMNS} FROM word WHERE hanzi IN (SELECT value FROM json_each(?))
         ORDER BY hanzi, is_default DESC, use_count DESC, number`,
        [JSON.stringify(headwords)],
      ),

    async getWords(wordIds) {
      const words = await database.queryRows<Word>(
        `SELECT ${WORD_COLUMNS} FROM word WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(wordIds)],
      );
      return new Map(words.map((word) => [word.id, word]));
    },

    listItemWords: (itemId) =>
      database.queryRows<Word>(
        `SELECT ${WORD_COLUMNS} FROM content_item AS item
         JOIN item_word ON item_word.item_order = item."order"
         JOIN word ON word.number = item_word.word_number
         WHERE item.id = ? ORDER BY item_word.word_index`,
        [itemId],
      ),

    listMostUsedWords: (limit, excludedWordIds) =>
      database.queryRows<Word>(
        `SELECT ${WORD_COLUMNS} FROM word
         WHERE most_used_rank IS NOT NULL AND id NOT IN (SELECT value FROM json_each(?))
         ORDER BY most_used_rank LIMIT ?`,
        [JSON.stringify(excludedWordIds), limit],
      ),

    async listExampleSegments(wordId, limit) {
      const rows = await database.queryRows<SegmentRow>(
        `SELECT ${SEGMENT_COLUMNS} FROM word
         JOIN word_example ON word_example.word_number = word.number
         JOIN segment ON segment.example_rank = word_example.example_rank
         WHERE word.id = ? ORDER BY word_example.example_rank LIMIT ?`,
        [wordId, limit],
      );
      return rows.map(parseSegmentRow);
    },

    async getEasiestExamples(wordIds) {
      const rows = await database.queryRows<SegmentRow & { wordId: string }>(
        `SELECT word.id AS wordId, ${SEGMENT_COLUMNS} FROM word
         JOIN segment ON segment.example_rank =
           (SELECT min(example_rank) FROM word_example WHERE word_number = word.number)
         WHERE word.id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(wordIds)],
      );
      return new Map(rows.map(({ wordId, ...row }) => [wordId, parseSegmentRow(row)]));
    },
  };
}
