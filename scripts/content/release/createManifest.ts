import { createHash } from "node:crypto";

import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import { readPackInfo } from "@/src/data/content/packInfo";
import { type Manifest, MAX_PACK_BYTES } from "@/src/domain/updates/manifest";

export const MANIFEST_FILE_NAME = "manifest.json";

/** The manifest's `url` is the pack's file name, so that the two files work on any host. */
export async function createManifest(packBytes: Uint8Array): Promise<Manifest> {
  if (packBytes.length > MAX_PACK_BYTES) {
    throw new Error(`The pack has ${packBytes.length} bytes; the app accepts ${MAX_PACK_BYTES}.`);
  }

  const database = await openMemoryDatabase(packBytes);
  const { version } = await readPackInfo(database).finally(database.close);
  return {
    version,
    url: `pack-${version}.db`,
    sha256: createHash("sha256").update(packBytes).digest("hex"),
  };
}
