import type { SqlReader, SqlValue } from "@/src/platform/database/SqlDatabase";

/** Returns SQLite's plan for `sql`, one step a line. */
export async function readQueryPlan(database: SqlReader, sql: string, parameters?: SqlValue[]) {
  const steps = await database.queryRows<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  return steps.map(({ detail }) => detail).join("\n");
}
