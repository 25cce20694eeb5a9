import debounce from "lodash/debounce";

import { MAX_PACK_BYTES } from "@/src/domain/updates/manifest";
import type { UpdateFailureReason } from "@/src/domain/updates/updateFailure";
import type { DownloadOptions, DownloadProgress, FileStore } from "@/src/platform/files/FileStore";
import type { Network } from "@/src/platform/network/Network";

import { DOWNLOAD_PATH } from "./packFiles";
import { UpdateError } from "./UpdateError";

type DownloadDependencies = { files: FileStore; network: Network };

/** The longest gap between two progress events. A slow download that advances never times out. */
export const IDLE_TIMEOUT_MS = 20_000;

/** A file system can refuse writes before its free space reaches zero. */
const FREE_SPACE_MARGIN_BYTES = 1_000_000;

/** Native download errors carry only localised text, so the reason comes from the device's state. */
async function diagnoseFailure(
  packBytes: number,
  { files, network }: DownloadDependencies,
): Promise<UpdateFailureReason> {
  if (packBytes > MAX_PACK_BYTES) return "packTooLarge";
  if ((await files.getFreeBytes()) < packBytes + FREE_SPACE_MARGIN_BYTES) return "storageFailed";
  return (await network.isOnline()) ? "downloadFailed" : "offline";
}

/** Downloads `url` to DOWNLOAD_PATH. A failure can leave a partial file there. */
export async function downloadPack(
  url: string,
  { signal, onProgress }: DownloadOptions,
  dependencies: DownloadDependencies,
): Promise<void> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  const restartIdleTimer = debounce(abortDownload, IDLE_TIMEOUT_MS);
  let packBytes = 0;

  function handleProgress(progress: DownloadProgress): void {
    packBytes = Math.max(progress.receivedBytes, progress.totalBytes ?? 0);
    if (packBytes > MAX_PACK_BYTES) abortDownload();
    if (controller.signal.aborted) return;
    restartIdleTimer();
    onProgress(progress);
  }

  if (signal.aborted) abortDownload();
  signal.addEventListener("abort", abortDownload);
  restartIdleTimer();
  try {
    await dependencies.files.downloadFile(url, DOWNLOAD_PATH, {
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throw new UpdateError(await diagnoseFailure(packBytes, dependencies), error);
  } finally {
    restartIdleTimer.cancel();
  }
  // A fast download can finish before the native side sees the abort.
  if (packBytes > MAX_PACK_BYTES) throw new UpdateError("packTooLarge");
}
