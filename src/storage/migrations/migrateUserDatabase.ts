import { readSchemaVersion } from "@/src/platform/database/readSchemaVersion";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

import { CREATE_CORE_TABLES } from "./createCoreTables";
import { CREATE_REVIEW_CARD_TABLE } from "./createReviewCardTable";
import { CREATE_TONE_COACH_TABLE } from "./createToneCoachTable";

/** The script at index N upgrades schema version N to N + 1. Append only: never edit a released one. */
export const MIGRATIONS = [CREATE_CORE_TABLES, CREATE_TONE_COACH_TABLE, CREATE_REVIEW_CARD_TABLE];

/** Each migration commits together with its version number, so an interrupted one runs again. */
export async function migrateUserDatabase(
  database: SqlDatabase,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new Error(
      `The user database has schema version ${storedVersion}; this app reads up to ${migrations.length}.`,
    );
  }

  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction(async (transaction) => {
      await transaction.runScript(migrations[version]);
      await transaction.runScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
