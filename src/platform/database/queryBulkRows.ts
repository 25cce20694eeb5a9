import type { SqlReader, SqlValue } from "./SqlDatabase";

/**
 * Returns the `columnNames` of the rows of `sql`, in order, transferred as one JSON string. Use it
 * for hundreds of rows: expo-sqlite converts each cell across the native boundary and builds each
 * row in interpreted JavaScript, whereas JSON.parse is native code in Hermes.
 */
export async function queryBulkRows<Row>(
  database: SqlReader,
  columnNames: (keyof Row & string)[],
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const pairs = columnNames.map((name) => `'${name}', ${name}`).join(", ");
  const [{ json }] = await database.queryRows<{ json: string }>(
    `SELECT json_group_array(json_object(${pairs})) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(json);
}
