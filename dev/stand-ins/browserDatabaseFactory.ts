import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createSerialDatabase } from "@/src/platform/database/createSerialDatabase";
import { createExpoConnection } from "@/src/platform/database/expoConnection";
import type { DatabaseFactory } from "@/src/platform/database/SqlDatabase";
import type { FileStore } from "@/src/platform/files/FileStore";

import { applyDatabaseScenario } from "./databaseScenario";

/** Uses expo-sqlite's WebAssembly build, which works in one tab at a time. */
export function createBrowserDatabaseFactory(files: FileStore): DatabaseFactory {
  return {
    async openUserDatabase() {
      const connection = createExpoConnection(await openDatabaseAsync("user.db"));
      return createSerialDatabase(applyDatabaseScenario(connection, "userDatabase"));
    },

    async openReadOnlyDatabase(path) {
      const database = await deserializeDatabaseAsync(await files.readBytes(path), {
        useNewConnection: true,
      });
      await database.execAsync("PRAGMA query_only = ON");
      const connection = createExpoConnection(database);
      return createSerialDatabase(applyDatabaseScenario(connection, "contentDatabase"));
    },
  };
}
