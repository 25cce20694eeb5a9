import type { SqlReader, SqlValue } from "@/src/platform/database/SqlDatabase";

/**
 * Returns the rows of `SELECT <columns> <clauses>` as arrays, transferred as one JSON string.
 * Unlike queryBulkRows it repeats no column names, which are 40% of an item summary's JSON.
 */
export async function queryBulkValues<Values extends unknown[]>(
  database: SqlReader,
  columns: string,
  clauses: string,
  parameters: SqlValue[],
): Promise<Values[]> {
  const [{ rows }] = await database.queryRows<{ rows: string | null }>(
    `SELECT group_concat(json) AS rows FROM (SELECT json_array(${columns}) AS json ${clauses})`,
    parameters,
  );
  return JSON.parse(`[${rows ?? ""}]`);
}
