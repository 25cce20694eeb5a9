import { SAVED_RECORD_KINDS, type SavedRecordKind } from "@/src/domain/records/types";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

const HISTORY_TABLES = ["speaking_attempt", "tone_attempt", "tone_coach_attempt"];
const PROGRESS_TABLES = [
  ...HISTORY_TABLES,
  "progress",
  "played_segment",
  "heard_unit",
  "identified_number",
  "review_card",
];

export type ResetOptions = { includesFavoritesAndNotes: boolean };

/** Each method empties its tables in one transaction. */
export type ResetRepository = {
  /** Keeps the settings and the content pack's record. */
  resetProgress(options: ResetOptions): Promise<void>;
  clearHistory(): Promise<void>;
  /** Each of `kinds` is also the name of its table. */
  clearSavedRecords(kinds: readonly SavedRecordKind[]): Promise<void>;
};

export function createResetRepository(database: SqlDatabase): ResetRepository {
  function clearTables(tableNames: readonly string[]): Promise<void> {
    const script = tableNames.map((tableName) => `DELETE FROM ${tableName};`).join("\n");
    return database.runTransaction((transaction) => transaction.runScript(script));
  }

  return {
    resetProgress: ({ includesFavoritesAndNotes }) =>
      clearTables([...PROGRESS_TABLES, ...(includesFavoritesAndNotes ? SAVED_RECORD_KINDS : [])]),
    clearHistory: () => clearTables(HISTORY_TABLES),
    clearSavedRecords: clearTables,
  };
}
