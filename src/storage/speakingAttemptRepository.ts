import type { SpeakingAttempt } from "@/src/domain/records/types";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

export type SpeakingAttemptRepository = {
  /** Does nothing if an attempt with the same id exists, so a retry cannot duplicate it. */
  saveAttempt(attempt: SpeakingAttempt): Promise<void>;
  listRecordingPaths(): Promise<string[]>;
  /**
   * Clears `audioUri` on all but the newest `retainedCount` attempts that have one, and returns the
   * cleared paths for the caller to delete.
   */
  detachOldRecordings(retainedCount: number): Promise<string[]>;
};

const SELECT_RECORDINGS = `SELECT audio_uri AS path FROM speaking_attempt
  WHERE audio_uri IS NOT NULL`;
const SELECT_OLD_RECORDINGS = `${SELECT_RECORDINGS}
  ORDER BY created_at DESC, rowid DESC LIMIT -1 OFFSET ?`;

type RecordingRow = { path: string };

export function createSpeakingAttemptRepository(database: SqlDatabase): SpeakingAttemptRepository {
  return {
    async saveAttempt(attempt: SpeakingAttempt): Promise<void> {
      const { id, segmentId, targetText, recognizedText, score, audioUri, createdAt } = attempt;
      await database.runStatement(
        `INSERT INTO speaking_attempt
           (id, segment_id, target_text, recognized_text, score, audio_uri, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
        [id, segmentId, targetText, recognizedText, score, audioUri, createdAt],
      );
    },

    async listRecordingPaths(): Promise<string[]> {
      const rows = await database.queryRows<RecordingRow>(SELECT_RECORDINGS);
      return rows.map(({ path }) => path);
    },

    detachOldRecordings(retainedCount: number): Promise<string[]> {
      return database.runTransaction(async (transaction) => {
        const parameters = [retainedCount];
        const rows = await transaction.queryRows<RecordingRow>(SELECT_OLD_RECORDINGS, parameters);
        await transaction.runStatement(
          `UPDATE speaking_attempt SET audio_uri = NULL
           WHERE audio_uri IS NOT NULL AND audio_uri IN (${SELECT_OLD_RECORDINGS})`,
          parameters,
        );
        return rows.map(({ path }) => path);
      });
    },
  };
}
