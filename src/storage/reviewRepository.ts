import { State } from "ts-fsrs";

import { type CalendarDate, countDaysBetween, toCalendarDate } from "@/src/domain/calendarDate";
import type { Clock } from "@/src/domain/Clock";
import type { ReviewCard, ReviewStatus, WordSnapshot } from "@/src/domain/review/types";
import type { SqlExecutor } from "@/src/platform/database/SqlDatabase";

/** A card belongs to a word that has its id, or its hanzi and reading. */
export type ReviewRepository = {
  getStatus(today: CalendarDate): Promise<ReviewStatus>;
  /** The longest overdue first, then new words in the order in which they were added. */
  listDueCards(today: CalendarDate, limit: number): Promise<ReviewCard[]>;
  /** Most recently added first. */
  listCards(offset: number, limit: number): Promise<ReviewCard[]>;
  /** In the order in which they were added. */
  getCards(wordIds: string[]): Promise<ReviewCard[]>;
  listWordIds(): Promise<string[]>;
  findCard(word: WordSnapshot): Promise<ReviewCard | null>;
  filterUnsavedWords(words: WordSnapshot[]): Promise<WordSnapshot[]>;
  /** A word that has a card keeps it. */
  addWords(words: WordSnapshot[]): Promise<void>;
  saveCard(card: ReviewCard): Promise<void>;
  deleteCards(wordIds: string[]): Promise<void>;
};

const SELECT_CARDS = `SELECT word_id AS wordId, hanzi, jyutping, english, state, stability,
  difficulty, review_count AS reviewCount, lapse_count AS lapseCount, due_date AS dueDate,
  last_review_date AS lastReviewDate, last_reviewed_at AS lastReviewedAt, created_at AS createdAt
  FROM review_card`;

/** New and forgotten words stay due when the date moves backwards. Parameter 1 is today. */
const IS_DUE = `(state != ${State.Review} OR due_date <= ?1)`;

/** The upsert action that replaces a card's schedule and keeps its word. */
export const UPDATE_SCHEDULE = `DO UPDATE SET state = excluded.state, stability = excluded.stability,
  difficulty = excluded.difficulty, review_count = excluded.review_count,
  lapse_count = excluded.lapse_count, due_date = excluded.due_date,
  last_review_date = excluded.last_review_date, last_reviewed_at = excluded.last_reviewed_at`;

type StatusRow = Omit<ReviewStatus, "daysUntilNextReview"> & { nextDueDate: CalendarDate | null };

function serializeWords(words: WordSnapshot[]): string {
  return JSON.stringify(words, ["id", "hanzi", "jyutping", "english"]);
}

export function createReviewRepository(database: SqlExecutor, clock: Clock): ReviewRepository {
  return {
    async getStatus(today) {
      const [{ nextDueDate, ...counts }] = await database.queryRows<StatusRow>(
        `SELECT count(*) AS savedCount,
           count(*) FILTER (WHERE ${IS_DUE}) AS dueCount,
           count(*) FILTER (WHERE review_count = 0) AS newCount,
           min(due_date) FILTER (WHERE NOT ${IS_DUE}) AS nextDueDate
         FROM review_card`,
        [today],
      );
      return {
        ...counts,
        daysUntilNextReview: nextDueDate === null ? null : countDaysBetween(today, nextDueDate),
      };
    },

    listDueCards: (today, limit) =>
      database.queryRows(
        `${SELECT_CARDS} WHERE ${IS_DUE}
         ORDER BY review_count = 0, due_date, created_at, rowid LIMIT ?2`,
        [today, limit],
      ),

    listCards: (offset, limit) =>
      database.queryRows(
        `${SELECT_CARDS} ORDER BY created_at DESC, jyutping, hanzi LIMIT ? OFFSET ?`,
        [limit, offset],
      ),

    getCards: (wordIds) =>
      database.queryRows(
        `${SELECT_CARDS} WHERE word_id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
        [JSON.stringify(wordIds)],
      ),

    async listWordIds() {
      const [{ wordIds }] = await database.queryRows<{ wordIds: string }>(
        "SELECT json_group_array(word_id) AS wordIds FROM review_card",
      );
      return JSON.parse(wordIds);
    },

    async findCard({ id, hanzi, jyutping }) {
      const [card] = await database.queryRows<ReviewCard>(
        `${SELECT_CARDS} WHERE word_id = ? OR (hanzi = ? AND jyutping = ?)`,
        [id, hanzi, jyutping],
      );
      return card ?? null;
    },

    async filterUnsavedWords(words) {
      const rows = await database.queryRows<{ key: number }>(
        `SELECT key FROM json_each(?) WHERE NOT EXISTS (
           SELECT 1 FROM review_card WHERE word_id = value ->> 'id'
             OR (hanzi = value ->> 'hanzi' AND jyutping = value ->> 'jyutping'))
         ORDER BY key`,
        [serializeWords(words)],
      );
      return rows.map(({ key }) => words[key]);
    },

    async addWords(words) {
      const now = clock();
      await database.runStatement(
        `INSERT INTO review_card (word_id, hanzi, jyutping, english, due_date, created_at)
         SELECT value ->> 'id', value ->> 'hanzi', value ->> 'jyutping', value ->> 'english', ?, ?
         FROM json_each(?) ORDER BY key ON CONFLICT DO NOTHING`,
        [toCalendarDate(now), now.toISOString(), serializeWords(words)],
      );
    },

    async saveCard(card) {
      await database.runStatement(
        `INSERT INTO review_card (word_id, hanzi, jyutping, english, state, stability, difficulty,
           review_count, lapse_count, due_date, last_review_date, last_reviewed_at, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT ${UPDATE_SCHEDULE}`,
        [
          card.wordId,
          card.hanzi,
          card.jyutping,
          card.english,
          card.state,
          card.stability,
          card.difficulty,
          card.reviewCount,
          card.lapseCount,
          card.dueDate,
          card.lastReviewDate,
          card.lastReviewedAt,
          card.createdAt,
        ],
      );
    },

    async deleteCards(wordIds) {
      await database.runStatement(
        "DELETE FROM review_card WHERE word_id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(wordIds)],
      );
    },
  };
}
