import { readFileSync } from "node:fs";
import path from "node:path";

import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";

function readFixture(filePath: string) {
  return readFileSync(path.join(__dirname, "../fixtures", filePath), "utf8");
}

/** A backup of the user database fixture at schema version 3. */
export const BACKUP_FIXTURE = readFixture("backup-version-1.json");

export function readDatabaseDump(schemaVersion: number) {
  return readFixture(`user-database/version-${schemaVersion}.sql`);
}

/** Runs `dump` in a new database, then migrates it. */
export async function openUserDatabase(dump = "") {
  const database = await openMemoryDatabase();
  await database.runScript(dump);
  await migrateUserDatabase(database);
  return database;
}
