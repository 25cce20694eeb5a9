import type { SqlReader } from "./SqlDatabase";

export async function readSchemaVersion(database: SqlReader): Promise<number> {
  const [row] = await database.queryRows<{ user_version: number }>("PRAGMA user_version");
  return row.user_version;
}
