import type { SqlValue } from "@/src/platform/database/SqlDatabase";

/** Values by column name. */
export type Row = Record<string, SqlValue>;

/** Rows by table name. */
export type Tables = Record<string, Row[]>;
