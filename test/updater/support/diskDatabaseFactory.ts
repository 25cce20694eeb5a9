import fs from "node:fs";
import { join } from "node:path";

import {
  createSqlJsConnection,
  loadSqlJsDatabase,
  openDatabaseFile,
} from "@/scripts/shared/sqlJsDatabase";
import { createSerialDatabase } from "@/src/platform/database/createSerialDatabase";
import type { DatabaseFactory } from "@/src/platform/database/SqlDatabase";

import type { Disk } from "./nodeFileStore";

/** sql.js lives in memory, so each commit writes the whole database to its file. */
async function openUserDatabase(disk: Disk) {
  const filePath = join(disk.directory, "user.db");
  const database = await loadSqlJsDatabase(
    fs.existsSync(filePath) ? fs.readFileSync(filePath) : undefined,
  );
  const connection = createSqlJsConnection(database);
  let isInTransaction = false;

  async function runWrite<Result>(sql: string, operation: () => Promise<Result>) {
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith("BEGIN");
    if (isInTransaction || sql === "ROLLBACK") return operation();
    if (disk.freeBytes === 0) throw new Error("database or disk is full");

    const result = await operation();
    fs.writeFileSync(filePath, database.export());
    disk.onChange("commit");
    return result;
  }

  return createSerialDatabase({
    ...connection,
    runStatement: (sql, parameters) =>
      runWrite(sql, () => connection.runStatement(sql, parameters)),
    runScript: (sql) => runWrite(sql, () => connection.runScript(sql)),
  });
}

export function createDiskDatabaseFactory(disk: Disk): DatabaseFactory {
  return {
    openUserDatabase: () => openUserDatabase(disk),
    openReadOnlyDatabase: (path) => openDatabaseFile(join(disk.directory, path)),
  };
}
