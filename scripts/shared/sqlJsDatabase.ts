import { readFileSync } from "node:fs";
import initSqlJs, { type Database } from "sql.js";

import { createSerialDatabase } from "@/src/platform/database/createSerialDatabase";
import type { SqlConnection, SqlDatabase, SqlValue } from "@/src/platform/database/SqlDatabase";

/** Creates an in-memory sql.js database from a copy of `bytes`, or an empty one. */
export async function loadSqlJsDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes && new Uint8Array(bytes));
}

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
      const statement = database.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const entries = statement.get().map((value, index) => [columnNames[index], value]);
          rows.push(Object.fromEntries(entries));
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    runStatement: async (sql, parameters = []) => database.run(sql, parameters).getRowsModified(),
    async runScript(sql: string): Promise<void> {
      database.exec(sql);
    },
    close: async () => database.close(),
  };
}

export async function openMemoryDatabase(bytes?: Uint8Array): Promise<SqlDatabase> {
  return createSerialDatabase(createSqlJsConnection(await loadSqlJsDatabase(bytes)));
}

/** Loads the SQLite file at `filePath` into memory. Writes do not reach the file. */
export async function openDatabaseFile(filePath: string): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs();
  // Nothing else holds the buffer, so it needs no copy.
  return createSerialDatabase(createSqlJsConnection(new sqlJs.Database(readFileSync(filePath))));
}
