import { readFileSync } from "node:fs";

import { CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";
import { loadSqlJsDatabase } from "@/scripts/shared/sqlJsDatabase";
import { waitForDelay } from "@/src/services/audio/waitForDelay";

import { advanceTime, openDrawerScreen, pressControl } from "./appDriver";
import type { TestPlatform } from "./createTestPlatform";

/** Higher than any version that the built content will reach. */
export const NEW_VERSION = 9000;
export const DOWNLOAD_DURATION_MS = 5000;

/** Call it before the launch. */
export function enableUpdates(platform: TestPlatform) {
  platform.manifestUrl = "https://content.test/manifest.json";
  platform.network.isOnline = async () => true;
}

/** Returns the built content under another version. */
export async function copyBuiltPack(version: number) {
  const database = await loadSqlJsDatabase(readFileSync(CONTENT_DATABASE_PATH));
  database.run("UPDATE pack_info SET version = ?", [version]);
  const bytes = database.export();
  database.close();
  return bytes;
}

/** A download reports half of its bytes at once, and ends after DOWNLOAD_DURATION_MS. */
export async function publishPack(
  platform: TestPlatform,
  version: number,
  bytes: Uint8Array,
  { isCorrupted = false } = {},
) {
  const sha256 = await platform.computeSha256(bytes);
  platform.http.getJson.mockResolvedValue({ version, url: `pack-${version}.db`, sha256 });
  platform.files.downloadFile = async (_url, path, { signal, onProgress }) => {
    onProgress({ receivedBytes: bytes.length / 2, totalBytes: bytes.length });
    await waitForDelay(DOWNLOAD_DURATION_MS, signal);
    if (signal.aborted) throw new Error("The download was aborted.");
    await platform.files.writeBytes(path, isCorrupted ? bytes.with(0, 0) : bytes);
  };
}

/** Installs `bytes` through Settings, and returns to the tab that was open. */
export async function installPack(platform: TestPlatform, version: number, bytes: Uint8Array) {
  await publishPack(platform, version, bytes);
  await openDrawerScreen("Settings");
  await pressControl("Check for updates");
  await advanceTime(DOWNLOAD_DURATION_MS);
  await pressControl("Back");
}
