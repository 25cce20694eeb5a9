import { CONTENT_SCHEMA_VERSION, readPackInfo } from "@/src/data/content/packInfo";
import type { PackInfo } from "@/src/domain/content/types";
import { readSchemaVersion } from "@/src/platform/database/readSchemaVersion";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import type { FileStore } from "@/src/platform/files/FileStore";
import { deleteStaleFiles } from "@/src/services/files/deleteStaleFiles";
import {
  type DatabaseStorage,
  openCheckedDatabase,
} from "@/src/services/files/openCheckedDatabase";
import type { ActivePackRecord } from "@/src/storage/contentPackRepository";

export type OpenPack = {
  database: SqlDatabase;
  info: PackInfo;
  status: ActivePackRecord["status"];
};

export const CONTENT_DIRECTORY = "content";
const PACK_PATH_PREFIX = `${CONTENT_DIRECTORY}/pack-`;
export const DOWNLOAD_PATH = `${PACK_PATH_PREFIX}download.tmp`;

export function getPackPath(version: number): string {
  return `${PACK_PATH_PREFIX}${version}.db`;
}

/** Closes `database` and rejects if it is not a pack that this app reads. */
export async function loadPack(
  database: SqlDatabase,
  status: OpenPack["status"],
): Promise<OpenPack> {
  try {
    const schemaVersion = await readSchemaVersion(database);
    if (schemaVersion !== CONTENT_SCHEMA_VERSION) {
      throw new Error(`The pack has schema ${schemaVersion}; expected ${CONTENT_SCHEMA_VERSION}.`);
    }
    return { database, info: await readPackInfo(database), status };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function openInstalledPack(
  version: number,
  storage: DatabaseStorage,
): Promise<OpenPack> {
  return loadPack(await openCheckedDatabase(getPackPath(version), storage), "installed");
}

/** Deletes every downloaded file, complete or partial, except that of `activePack`. */
export function deleteInactivePacks(files: FileStore, activePack: OpenPack): Promise<void> {
  const activePath =
    activePack.status === "installed" ? getPackPath(activePack.info.version) : null;
  return deleteStaleFiles(
    files,
    CONTENT_DIRECTORY,
    (path) => path.startsWith(PACK_PATH_PREFIX) && path !== activePath,
  );
}
