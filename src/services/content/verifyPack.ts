import difference from "lodash/difference";

import { CONTENT_SCHEMA_VERSION, readPackInfo } from "@/src/data/content/packInfo";
import type { Manifest } from "@/src/domain/updates/manifest";
import { readSchemaVersion } from "@/src/platform/database/readSchemaVersion";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";
import {
  type DatabaseStorage,
  openCheckedDatabase,
} from "@/src/services/files/openCheckedDatabase";

import type { ContentLibrary } from "./contentLibrary";
import { UpdateError } from "./UpdateError";

export type VerificationDependencies = DatabaseStorage & {
  computeSha256(bytes: Uint8Array): Promise<string>;
  library: ContentLibrary;
};

/** Omits `search_shortlist`: an earlier pack lacks it, and search works without it. */
async function listRequiredColumns(database: SqlReader): Promise<string[]> {
  const rows = await database.queryRows<{ name: string }>(
    `SELECT tables.name || '.' || columns.name AS name
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
       AND tables.name != 'search_shortlist'`,
  );
  return rows.map((row) => row.name);
}

async function validateSchema(pack: SqlReader, activePack: SqlReader): Promise<void> {
  const schemaVersion = await readSchemaVersion(pack);
  if (schemaVersion > CONTENT_SCHEMA_VERSION) throw new UpdateError("unsupportedSchema");
  if (schemaVersion < CONTENT_SCHEMA_VERSION) {
    throw new Error(`Schema version ${schemaVersion} is obsolete.`);
  }

  const missingColumns = difference(
    await listRequiredColumns(activePack),
    await listRequiredColumns(pack),
  );
  if (missingColumns.length > 0) throw new Error(`Missing columns: ${missingColumns.join(", ")}.`);
}

async function validateData(pack: SqlReader, expectedVersion: number): Promise<void> {
  const [{ quick_check: result }] = await pack.queryRows<{ quick_check: string }>(
    "PRAGMA quick_check(1)",
  );
  if (result !== "ok") throw new Error(`quick_check reported: ${result}`);

  const { version, itemCount } = await readPackInfo(pack);
  if (version !== expectedVersion) {
    throw new Error(`The pack has version ${version}; expected ${expectedVersion}.`);
  }

  const [{ rowCount }] = await pack.queryRows<{ rowCount: number }>(
    "SELECT count(*) AS rowCount FROM content_item",
  );
  if (rowCount === 0 || rowCount !== itemCount) {
    throw new Error(`The pack has ${rowCount} items and declares ${itemCount}.`);
  }
}

/** Rejects unless the file at `path` is the complete, readable pack that `manifest` describes. */
export async function verifyPack(
  path: string,
  manifest: Manifest,
  dependencies: VerificationDependencies,
): Promise<void> {
  const { files, computeSha256, library } = dependencies;
  const sha256 = await computeSha256(await files.readBytes(path));
  if (sha256 !== manifest.sha256) throw new UpdateError("hashMismatch");

  try {
    const pack = await openCheckedDatabase(path, dependencies);
    try {
      await validateSchema(pack, library.database);
      await validateData(pack, manifest.version);
    } finally {
      await pack.close();
    }
  } catch (error) {
    throw error instanceof UpdateError ? error : new UpdateError("invalidPack", error);
  }
}
