import type { Database } from "sql.js";

import type { SqlValue } from "@/src/platform/database/SqlDatabase";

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

export function insertTables(database: Database, tables: Tables): void {
  for (const [tableName, rows] of Object.entries(tables)) insertRows(database, tableName, rows);
}
