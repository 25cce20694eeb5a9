import PQueue from "p-queue";

import type { SqlConnection, SqlDatabase, SqlExecutor, SqlValue } from "./SqlDatabase";

const SURROGATE_PAIR_OR_UNSTORABLE_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Removes NUL, at which iOS truncates bound text, and lone surrogates, which UTF-8 cannot encode. */
function sanitizeParameters(parameters: SqlValue[] = []): SqlValue[] {
  return parameters.map((value) =>
    typeof value === "string" ? value.replace(SURROGATE_PAIR_OR_UNSTORABLE_UNIT, "$1") : value,
  );
}

/**
 * Runs every operation on `connection` through one queue, so that a transaction never includes an
 * unrelated statement and `close` waits for pending queries.
 */
export function createSerialDatabase(connection: SqlConnection): SqlDatabase {
  const queue = new PQueue({ concurrency: 1 });
  const executor: SqlExecutor = {
    queryRows: (sql, parameters) => connection.queryRows(sql, sanitizeParameters(parameters)),
    runStatement: (sql, parameters) => connection.runStatement(sql, sanitizeParameters(parameters)),
    runScript: (sql) => connection.runScript(sql),
  };

  async function runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await executor.runScript("BEGIN IMMEDIATE");
    try {
      const result = await operation(executor);
      await executor.runScript("COMMIT");
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
      await executor.runScript("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    queryRows: (sql, parameters) => queue.add(() => executor.queryRows(sql, parameters)),
    runStatement: (sql, parameters) => queue.add(() => executor.runStatement(sql, parameters)),
    runScript: (sql) => queue.add(() => executor.runScript(sql)),
    runTransaction: (operation) => queue.add(() => runTransaction(operation)),
    close: () => queue.add(() => connection.close()),
  };
}
