import { File, Paths } from "expo-file-system";
import type { SQLiteOpenOptions } from "expo-sqlite";

import { createSqlJsConnection, loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import type { SqlValue } from "@/src/platform/database/SqlDatabase";

const cachedConnections = new Map<string, Awaited<ReturnType<typeof openConnection>>>();
const openFileNames: string[] = [];
let runtimeId = 0;

/** Like the native module, it creates a missing file and stays bound to the file that it opened. */
async function openConnection(file: File) {
  if (!file.exists) file.create({ intermediates: true });
  const connection = createSqlJsConnection(await loadSqlJsDatabase(await file.bytes()));
  const owningRuntimeId = runtimeId;
  openFileNames.push(file.name);

  function getConnection() {
    if (owningRuntimeId !== runtimeId) throw new Error("NativeDatabase.prepareAsync was rejected.");
    return connection;
  }

  return {
    getAllAsync: async (sql: string, values: SqlValue[]) => getConnection().queryRows(sql, values),
    runAsync: async (sql: string, values: SqlValue[]) => ({
      changes: await getConnection().runStatement(sql, values),
    }),
    execAsync: async (sql: string) => getConnection().runScript(sql),
    async closeAsync() {
      await getConnection().close();
      cachedConnections.delete(file.uri);
      openFileNames.splice(openFileNames.indexOf(file.name), 1);
    },
  };
}

/** Stands in for expo-sqlite's function, over sql.js and expo-file-system's own Jest mock. */
export async function openDatabaseAsync(
  name: string,
  options: SQLiteOpenOptions = {},
  directory = Paths.join(Paths.document, "SQLite"),
) {
  const file = new File(directory, name);
  const cachedConnection = options.useNewConnection ? undefined : cachedConnections.get(file.uri);
  const connection = cachedConnection ?? (await openConnection(file));
  cachedConnections.set(file.uri, connection);
  return connection;
}

/** Leaves each connection cached but dead, as Android does when it recreates the runtime. */
export function recreateRuntime() {
  runtimeId++;
}

export function listOpenFileNames() {
  return [...openFileNames].sort();
}

export function resetNativeStorage() {
  cachedConnections.clear();
  openFileNames.length = 0;
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}
