import isEqual from "lodash/isEqual";
import noop from "lodash/noop";

import type { ContentRepositories } from "@/src/data/content/ContentRepositories";
import { createContentRepositories } from "@/src/data/content/createContentRepositories";
import type { PackInfo } from "@/src/domain/content/types";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";
import type { BundledAsset } from "@/src/platform/files/FileStore";
import { openBundledDatabase } from "@/src/services/files/openBundledDatabase";
import type { DatabaseStorage } from "@/src/services/files/openCheckedDatabase";
import type { ActivePackRecord, ContentPackRepository } from "@/src/storage/contentPackRepository";

import {
  CONTENT_DIRECTORY,
  deleteInactivePacks,
  getPackPath,
  loadPack,
  openInstalledPack,
  type OpenPack,
} from "./packFiles";

/** A stable object: its repositories and `database` always read the active pack. */
export type ContentLibrary = ContentRepositories & {
  database: SqlReader;
  /** Returns the same object until another pack is installed. */
  getPackInfo(): PackInfo;
  /**
   * Makes the verified file at `sourcePath` the active pack. `version` must exceed the active
   * version. If it rejects, the previous pack stays active.
   */
  installPack(sourcePath: string, version: number): Promise<void>;
};

type ContentLibraryDependencies = DatabaseStorage & {
  asset: BundledAsset;
  packRecords: ContentPackRepository;
};

function createPackRecord({ info, status }: OpenPack): ActivePackRecord {
  return { ...info, status };
}

/** Prefers the bundled pack unless the recorded download is newer and still readable. */
async function openNewestPack(
  record: ActivePackRecord | null,
  dependencies: ContentLibraryDependencies,
): Promise<OpenPack> {
  const database = await openBundledDatabase({ ...dependencies, directory: CONTENT_DIRECTORY });
  const bundledPack = await loadPack(database, "bundled");
  if (record?.status !== "installed" || record.version <= bundledPack.info.version) {
    return bundledPack;
  }

  const installedPack = await openInstalledPack(record.version, dependencies).catch(() => null);
  if (!installedPack) return bundledPack;
  await bundledPack.database.close();
  return installedPack;
}

export async function openContentLibrary(
  dependencies: ContentLibraryDependencies,
): Promise<ContentLibrary> {
  const { files, packRecords } = dependencies;
  const record = await packRecords.getActivePack();
  let activePack = await openNewestPack(record, dependencies);
  await deleteInactivePacks(files, activePack);
  if (!isEqual(record, createPackRecord(activePack))) {
    // A full disk must not block start-up. An outdated record selects the same pack next time.
    await packRecords.saveActivePack(createPackRecord(activePack)).catch(noop);
  }

  async function installPack(sourcePath: string, version: number): Promise<void> {
    let inactivePack: OpenPack | null = null;
    try {
      await files.moveFile(sourcePath, getPackPath(version));
      inactivePack = await openInstalledPack(version, dependencies);
      // This commit is the switch: a launch before it opens the old pack, and after it the new one.
      await packRecords.saveActivePack(createPackRecord(inactivePack));
      [activePack, inactivePack] = [inactivePack, activePack];
    } finally {
      await inactivePack?.database.close().catch(noop);
      await deleteInactivePacks(files, activePack);
    }
  }

  const database: SqlReader = {
    queryRows: (sql, parameters) => activePack.database.queryRows(sql, parameters),
  };

  return {
    ...createContentRepositories(database),
    database,
    getPackInfo: () => activePack.info,
    installPack,
  };
}
