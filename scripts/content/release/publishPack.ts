import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { writeFileAtomically } from "@/scripts/shared/writeFileAtomically";
import type { Manifest } from "@/src/domain/updates/manifest";

import { createManifest, MANIFEST_FILE_NAME } from "./createManifest";

/** Writes the pack before the manifest, so that a live directory never names a missing pack. */
export async function publishPack(
  packBytes: Uint8Array,
  outputDirectory: string,
): Promise<Manifest> {
  const manifest = await createManifest(packBytes);
  const packPath = path.join(outputDirectory, manifest.url);
  // A phone that has this version would never fetch the changed pack.
  if (existsSync(packPath) && !readFileSync(packPath).equals(packBytes)) {
    throw new Error(
      `${packPath} already exists with different content. Increase the version in content/pack.yaml.`,
    );
  }

  await writeFileAtomically(packPath, packBytes);
  await writeFileAtomically(
    path.join(outputDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  return manifest;
}
