import type { SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection } from "./SqlDatabase";

export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  return {
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters = []) =>
      (await database.runAsync(sql, parameters)).changes,
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
