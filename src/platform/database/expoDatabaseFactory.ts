import { openDatabaseAsync, type SQLiteOpenOptions } from "expo-sqlite";

import { getDocumentFile } from "@/src/platform/files/documentFiles";

import { createSerialDatabase } from "./createSerialDatabase";
import { createExpoConnection } from "./expoConnection";
import type { DatabaseFactory } from "./SqlDatabase";

const USER_DATABASE_NAME = "user.db";

/** After Android recreates the JavaScript runtime, a cached connection rejects every query. */
const OPEN_OPTIONS: SQLiteOpenOptions = { useNewConnection: true };

export function createExpoDatabaseFactory(): DatabaseFactory {
  return {
    async openUserDatabase() {
      const database = await openDatabaseAsync(USER_DATABASE_NAME, OPEN_OPTIONS);
      return createSerialDatabase(createExpoConnection(database));
    },

    async openReadOnlyDatabase(path) {
      const file = getDocumentFile(path);
      // expo-sqlite has no read-only mode and would create the file.
      if (!file.exists) throw new Error(`Database file "${path}" does not exist.`);

      const database = await openDatabaseAsync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
      await database.execAsync("PRAGMA query_only = ON");
      return createSerialDatabase(createExpoConnection(database));
    },
  };
}
