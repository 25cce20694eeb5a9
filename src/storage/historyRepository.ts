import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";

import type {
  HistoryCursor,
  HistoryEntry,
  SessionAnswer,
  SpeakingEntry,
  ToneCoachEntry,
  ToneSessionEntry,
} from "@/src/domain/history/types";
import type { SqlDatabase, SqlValue } from "@/src/platform/database/SqlDatabase";

type TableRow = Record<string, SqlValue>;

export type DeletedRows = { tableName: string; rows: TableRow[] };

export type HistoryRepository = {
  /** Returns up to `limit` entries that are older than `cursor`, newest first. */
  listEntries(cursor: HistoryCursor | null, limit: number): Promise<HistoryEntry[]>;
  /** Returns what `restoreRows` needs to undo the deletion, or null if the entry does not exist. */
  deleteEntry(entry: Pick<HistoryEntry, "kind" | "id">): Promise<DeletedRows | null>;
  restoreRows(deletedRows: DeletedRows): Promise<void>;
};

const ENTRY_TABLES = {
  speaking: { tableName: "speaking_attempt", idColumn: "id" },
  toneSession: { tableName: "tone_attempt", idColumn: "session_id" },
  toneCoach: { tableName: "tone_coach_attempt", idColumn: "id" },
};

/** Sorts after every ISO timestamp. */
const INITIAL_CURSOR: HistoryCursor = { createdAt: "~", id: "" };

// Each query seeks its table's time index, so that a page costs the same however many rows exist.
const SELECT_SPEAKING_ENTRIES = `
  SELECT 'speaking' AS kind, id, segment_id AS segmentId, target_text AS targetText,
    recognized_text AS recognizedText, score, audio_uri AS audioUri, created_at AS createdAt
  FROM speaking_attempt WHERE (created_at, id) < (?, ?)
  ORDER BY created_at DESC, id DESC LIMIT ?`;

const SELECT_TONE_COACH_ENTRIES = `
  SELECT 'toneCoach' AS kind, id, hanzi, jyutping, target_tone AS targetTone,
    heard_tone AS heardTone, second_heard_tone AS secondHeardTone, created_at AS createdAt
  FROM tone_coach_attempt WHERE (created_at, id) < (?, ?)
  ORDER BY created_at DESC, id DESC LIMIT ?`;

const SELECT_SESSION_ANSWERS = `
  WITH session AS (
    SELECT session_id, created_at FROM tone_attempt
    WHERE question_index = 0 AND (created_at, session_id) < (?, ?)
    ORDER BY created_at DESC, session_id DESC LIMIT ?
  )
  SELECT session_id AS id, session.created_at AS createdAt, exercise, char,
    correct_tone AS correctTone, chosen_tone AS chosenTone
  FROM session CROSS JOIN tone_attempt USING (session_id) ORDER BY question_index`;

type AnswerRow = SessionAnswer & Pick<ToneSessionEntry, "id" | "exercise" | "createdAt">;

function createSessionEntry(rows: AnswerRow[]): ToneSessionEntry {
  const { id, exercise, createdAt } = rows[0];
  const answers = rows.map(({ char, correctTone, chosenTone }) => ({
    char,
    correctTone,
    chosenTone,
  }));
  return { kind: "toneSession", id, exercise, answers, createdAt };
}

export function createHistoryRepository(database: SqlDatabase): HistoryRepository {
  return {
    async listEntries(cursor, limit) {
      const { createdAt, id } = cursor ?? INITIAL_CURSOR;
      const parameters = [createdAt, id, limit];
      const [speakingEntries, toneCoachEntries, answerRows] = await Promise.all([
        database.queryRows<SpeakingEntry>(SELECT_SPEAKING_ENTRIES, parameters),
        database.queryRows<ToneCoachEntry>(SELECT_TONE_COACH_ENTRIES, parameters),
        database.queryRows<AnswerRow>(SELECT_SESSION_ANSWERS, parameters),
      ]);
      const sessionEntries = Object.values(groupBy(answerRows, "id")).map(createSessionEntry);
      const entries = [...speakingEntries, ...toneCoachEntries, ...sessionEntries];
      return sortBy(entries, "createdAt", "id").reverse().slice(0, limit);
    },

    deleteEntry: ({ kind, id }) =>
      database.runTransaction(async (transaction) => {
        const { tableName, idColumn } = ENTRY_TABLES[kind];
        // table_info omits generated columns, which cannot be inserted again.
        const [{ columnNames }] = await transaction.queryRows<{ columnNames: string }>(
          "SELECT group_concat(name) AS columnNames FROM pragma_table_info(?)",
          [tableName],
        );
        const rows = await transaction.queryRows<TableRow>(
          `SELECT ${columnNames} FROM ${tableName} WHERE ${idColumn} = ?`,
          [id],
        );
        await transaction.runStatement(`DELETE FROM ${tableName} WHERE ${idColumn} = ?`, [id]);
        return rows.length > 0 ? { tableName, rows } : null;
      }),

    restoreRows: ({ tableName, rows }) =>
      database.runTransaction(async (transaction) => {
        const columnNames = Object.keys(rows[0]);
        const statement = `INSERT OR IGNORE INTO ${tableName} (${columnNames.join(", ")})
          VALUES (${columnNames.map(() => "?").join(", ")})`;
        for (const row of rows) await transaction.runStatement(statement, Object.values(row));
      }),
  };
}
