import type { ToneCoachAttempt } from "@/src/domain/records/types";
import type { SqlExecutor } from "@/src/platform/database/SqlDatabase";

export type ToneCoachAttemptRepository = {
  /** Does nothing if an attempt with the same id exists, so a retry cannot duplicate it. */
  saveAttempt(attempt: ToneCoachAttempt): Promise<void>;
};

export function createToneCoachAttemptRepository(
  database: SqlExecutor,
): ToneCoachAttemptRepository {
  return {
    async saveAttempt(attempt: ToneCoachAttempt): Promise<void> {
      const { id, hanzi, jyutping, targetTone, heardTone, secondHeardTone, createdAt } = attempt;
      await database.runStatement(
        `INSERT INTO tone_coach_attempt
           (id, hanzi, jyutping, target_tone, heard_tone, second_heard_tone, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
        [id, hanzi, jyutping, targetTone, heardTone, secondHeardTone, createdAt],
      );
    },
  };
}
