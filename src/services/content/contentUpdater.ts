import noop from "lodash/noop";

import type { PackInfo } from "@/src/domain/content/types";
import type { Manifest } from "@/src/domain/updates/manifest";
import type { UpdateFailureReason } from "@/src/domain/updates/updateFailure";
import type { DownloadProgress } from "@/src/platform/files/FileStore";
import type { HttpClient } from "@/src/platform/network/HttpClient";
import type { Network } from "@/src/platform/network/Network";
import type { ContentPackRepository } from "@/src/storage/contentPackRepository";

import { downloadPack } from "./downloadPack";
import { fetchManifest } from "./fetchManifest";
import { DOWNLOAD_PATH } from "./packFiles";
import { UpdateError } from "./UpdateError";
import { type VerificationDependencies, verifyPack } from "./verifyPack";

export type UpdateState =
  | { status: "unconfigured" }
  | { status: "idle" }
  | { status: "checking" }
  | { status: "upToDate" }
  | { status: "downloading"; progress: DownloadProgress }
  | { status: "verifying" }
  | { status: "installed"; pack: PackInfo }
  | { status: "failed"; reason: UpdateFailureReason };

export type ContentUpdater = {
  /** Returns the same object until the state changes. */
  getState(): UpdateState;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  /**
   * Fetches the manifest and installs a newer pack. Never rejects: the outcome is the state. A call
   * during an update joins that update.
   */
  checkForUpdate(): Promise<void>;
  /** Returns to "idle". Has no effect once the pack has passed verification. */
  cancelUpdate(): void;
};

type ContentUpdaterDependencies = VerificationDependencies & {
  manifestUrl: string | null;
  http: HttpClient;
  network: Network;
  packRecords: ContentPackRepository;
};

export function createContentUpdater(dependencies: ContentUpdaterDependencies): ContentUpdater {
  const { manifestUrl, files, library, packRecords } = dependencies;
  const listeners = new Set<() => void>();
  let state: UpdateState = { status: manifestUrl ? "idle" : "unconfigured" };
  let runningUpdate: { controller: AbortController; completion: Promise<void> } | null = null;

  function setState(nextState: UpdateState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function reportProgress(progress: DownloadProgress): void {
    setState({ status: "downloading", progress });
  }

  async function installUpdate(manifest: Manifest, signal: AbortSignal): Promise<UpdateState> {
    const { version, url } = manifest;
    await packRecords.saveUpdate({ status: "downloading", version });
    reportProgress({ receivedBytes: 0, totalBytes: null });
    await downloadPack(url, { signal, onProgress: reportProgress }, dependencies);

    await packRecords.saveUpdate({ status: "verifying", version });
    setState({ status: "verifying" });
    await verifyPack(DOWNLOAD_PATH, manifest, dependencies);
    if (signal.aborted) throw new Error("The update was cancelled.");

    await library.installPack(DOWNLOAD_PATH, version);
    return { status: "installed", pack: library.getPackInfo() };
  }

  /** Recording the outcome can fail on a full disk; the learner must see the outcome regardless. */
  async function runUpdate(url: string, signal: AbortSignal): Promise<UpdateState> {
    let version: number | null = null;
    try {
      const manifest = await fetchManifest(url, signal, dependencies);
      version = manifest.version;
      if (version > library.getPackInfo().version) return await installUpdate(manifest, signal);
      await packRecords.deleteUpdate().catch(noop);
      return { status: "upToDate" };
    } catch (error) {
      await files.deleteFile(DOWNLOAD_PATH).catch(noop);
      if (signal.aborted) {
        await packRecords.deleteUpdate().catch(noop);
        return { status: "idle" };
      }
      // Only local reads and writes fail with another error type.
      const reason = error instanceof UpdateError ? error.reason : "storageFailed";
      await packRecords.saveUpdate({ status: "failed", version, reason }).catch(noop);
      return { status: "failed", reason };
    }
  }

  async function checkForUpdate(): Promise<void> {
    if (!manifestUrl) return;
    if (runningUpdate) return runningUpdate.completion;

    const controller = new AbortController();
    const completion = runUpdate(manifestUrl, controller.signal).then((outcome) => {
      runningUpdate = null;
      setState(outcome);
    });
    runningUpdate = { controller, completion };
    setState({ status: "checking" });
    return completion;
  }

  async function restoreFailure(): Promise<void> {
    const reason = await packRecords.getFailureReason();
    if (reason && state.status === "idle") setState({ status: "failed", reason });
  }

  restoreFailure().catch(noop);

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    checkForUpdate,
    cancelUpdate: () => runningUpdate?.controller.abort(),
  };
}
