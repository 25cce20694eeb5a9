import noop from "lodash/noop";

import type {
  DatabaseFactory,
  SqlDatabase,
  SqlReader,
  SqlValue,
} from "@/src/platform/database/SqlDatabase";
import type { FileStore } from "@/src/platform/files/FileStore";

export type DatabaseStorage = { files: FileStore; databases: DatabaseFactory };

/** SQLite's message for SQLITE_CORRUPT, which every driver passes on unlocalised. */
const CORRUPTION_MESSAGE = "database disk image is malformed";

async function readDeclaredSize(database: SqlReader): Promise<number> {
  const [{ byteCount }] = await database.queryRows<{ byteCount: number }>(
    "SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size",
  );
  return byteCount;
}

/**
 * Opens a replaceable read-only database, and rejects if the file is empty, truncated or not
 * SQLite. The check reads only the header and schema, so a query can still meet a damaged page:
 * that deletes the file, and the next launch replaces it.
 */
export async function openCheckedDatabase(
  path: string,
  { files, databases }: DatabaseStorage,
): Promise<SqlDatabase> {
  const fileSize = await files.getFileSize(path);
  if (!fileSize) throw new Error(`Database file "${path}" is missing or empty.`);

  const database = await databases.openReadOnlyDatabase(path);
  try {
    const declaredSize = await readDeclaredSize(database);
    if (declaredSize !== fileSize) {
      throw new Error(`Database file "${path}" has ${fileSize} bytes; expected ${declaredSize}.`);
    }
  } catch (error) {
    await database.close();
    throw error;
  }

  async function queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    try {
      return await database.queryRows<Row>(sql, parameters);
    } catch (error) {
      if (String(error).includes(CORRUPTION_MESSAGE)) await files.deleteFile(path).catch(noop);
      throw error;
    }
  }

  return { ...database, queryRows };
}
