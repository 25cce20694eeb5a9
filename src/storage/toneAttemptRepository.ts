import type { ToneAttempt, ToneExercise } from "@/src/domain/records/types";
import type { ToneAnswer } from "@/src/domain/tone-practice/accuracy";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

export type ToneAttemptRepository = {
  /**
   * Writes `attempts`, which are in question order, and the numbers that they identify in one
   * transaction. Skips an attempt whose id exists, so a retry cannot duplicate it.
   */
  saveSession(exercise: ToneExercise, attempts: ToneAttempt[]): Promise<void>;
  /** Returns the answers of the newest `sessionCount` sessions, of both exercises. */
  listRecentAnswers(sessionCount: number): Promise<ToneAnswer[]>;
  /** Counts the number characters whose tone the learner has ever identified. */
  countIdentifiedNumbers(): Promise<number>;
};

const INSERT_ATTEMPT = `
  INSERT INTO tone_attempt
    (id, session_id, exercise, question_index, char, correct_tone, chosen_tone, created_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`;

const INSERT_IDENTIFIED_NUMBER = "INSERT OR IGNORE INTO identified_number (char) VALUES (?)";

// Both steps use an index, so the cost depends on the limit and not on the table's row count.
const SELECT_RECENT_ANSWERS = `
  SELECT correct_tone AS correctTone, chosen_tone AS chosenTone FROM tone_attempt
  WHERE session_id IN (
    SELECT session_id FROM tone_attempt WHERE question_index = 0 ORDER BY created_at DESC LIMIT ?
  )`;

export function createToneAttemptRepository(database: SqlDatabase): ToneAttemptRepository {
  return {
    saveSession: (exercise, attempts) =>
      database.runTransaction(async (transaction) => {
        for (const [index, attempt] of attempts.entries()) {
          const { id, sessionId, char, correctTone, chosenTone, correct, createdAt } = attempt;
          const values = [id, sessionId, exercise, index, char, correctTone, chosenTone, createdAt];
          await transaction.runStatement(INSERT_ATTEMPT, values);
          if (exercise === "numbers" && correct) {
            await transaction.runStatement(INSERT_IDENTIFIED_NUMBER, [char]);
          }
        }
      }),

    listRecentAnswers: (sessionCount) =>
      database.queryRows<ToneAnswer>(SELECT_RECENT_ANSWERS, [sessionCount]),

    async countIdentifiedNumbers() {
      const [{ rowCount }] = await database.queryRows<{ rowCount: number }>(
        "SELECT count(*) AS rowCount FROM identified_number",
      );
      return rowCount;
    },
  };
}
