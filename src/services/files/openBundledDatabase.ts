import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import type { BundledAsset } from "@/src/platform/files/FileStore";

import { deleteStaleFiles } from "./deleteStaleFiles";
import { type DatabaseStorage, openCheckedDatabase } from "./openCheckedDatabase";

type BundledDatabaseOptions = DatabaseStorage & {
  /** The FileStore directory for the copy. Each asset needs its own. */
  directory: string;
  asset: BundledAsset;
};

/**
 * Opens the copy of `asset`, creating it first if it is missing or damaged. A copy gets its final
 * name only after validation, so a launch that is killed at any point leaves nothing half-written
 * under that name.
 */
export async function openBundledDatabase(options: BundledDatabaseOptions): Promise<SqlDatabase> {
  const { directory, asset, files } = options;
  const pathPrefix = `${directory}/bundled-`;
  const databasePath = `${pathPrefix}${asset.fingerprint}.db`;
  const temporaryPath = `${pathPrefix}${asset.fingerprint}.tmp`;

  const existingCopy = await openCheckedDatabase(databasePath, options).catch(() => null);
  if (existingCopy) return existingCopy;

  // Deleting first frees the space that the new copy needs.
  await deleteStaleFiles(files, directory, (path) => path.startsWith(pathPrefix));
  await asset.copyTo(temporaryPath);
  const temporaryCopy = await openCheckedDatabase(temporaryPath, options);
  await temporaryCopy.close();
  await files.moveFile(temporaryPath, databasePath);
  return openCheckedDatabase(databasePath, options);
}
