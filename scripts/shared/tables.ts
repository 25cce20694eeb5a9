import type { Database } from "sql.js";

import type { SqlValue } from "@/src/platform/database/SqlDatabase";

import { loadSqlJsDatabase } from "./sqlJsDatabase";

/** Values by column name. */
export type Row = Record<string, SqlValue>;

/** Rows by table name. */
export type Tables = Record<string, Row[]>;

function insertRows(database: Database, tableName: string, rows: Row[]): void {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const statement = database.prepare(
    `INSERT INTO ${tableName} (${columns.map((column) => `"${column}"`).join()})
     VALUES (${columns.map(() => "?").join()})`,
  );
  for (const row of rows) statement.run(columns.map((column) => row[column]));
  statement.free();
}

/** Returns an SQLite file. The same `schema` and `tables` always give the same bytes. */
export async function serializeTables(schema: string, tables: Tables): Promise<Uint8Array> {
  const database = await loadSqlJsDatabase();
  try {
    // A file in WAL mode would leave sidecar files that outlive its replacement.
    database.exec(`PRAGMA journal_mode = DELETE; BEGIN; ${schema}`);
    for (const [tableName, rows] of Object.entries(tables)) insertRows(database, tableName, rows);
    database.exec("COMMIT; VACUUM");
    return database.export();
  } finally {
    database.close();
  }
}
