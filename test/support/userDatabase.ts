import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";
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

/** Returns the rows of every table except content_pack, by table name. */
export async function readUserRecords(database: SqlReader) {
  const tables = await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'content_pack'",
  );
  const records: Record<string, unknown[]> = {};
  for (const { name } of tables) records[name] = await database.queryRows(`SELECT * FROM ${name}`);
  return records;
}
