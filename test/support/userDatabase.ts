import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures");

function readFixture(filePath: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, filePath), "utf8");
}

/** A backup of the user database fixture at schema version 3. */
export const BACKUP_FIXTURE = readFixture("backup-version-1.json");

export function listDumpVersions() {
  const fileNames = readdirSync(path.join(FIXTURE_DIRECTORY, "user-database"));
  return fileNames.map((fileName) => Number(fileName.replace(/\D/g, "")));
}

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
