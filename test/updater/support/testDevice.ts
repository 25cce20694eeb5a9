import noop from "lodash/noop";
import { createHash } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { BundledAsset, FileStore } from "@/src/platform/files/FileStore";
import { createAxiosHttpClient } from "@/src/platform/network/axiosHttpClient";
import { openContentLibrary } from "@/src/services/content/contentLibrary";
import { type ContentUpdater, createContentUpdater } from "@/src/services/content/contentUpdater";
import { createContentPackRepository } from "@/src/storage/contentPackRepository";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";

import { createDiskDatabaseFactory } from "./diskDatabaseFactory";
import { createNodeFileStore, type Disk } from "./nodeFileStore";
import { buildTestPack } from "./testPacks";

/** Everything that outlives the app's process. */
export type TestDevice = Disk & {
  bundledVersion: number;
  manifestUrl: string | null;
  isOnline: boolean;
};

export const NOW = new Date("2026-03-01T09:00:00.000Z");

const temporaryDirectories: string[] = [];

afterEach(() => {
  jest.useRealTimers();
  for (const directory of temporaryDirectories.splice(0)) fs.rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(join(tmpdir(), "hoi-hau-"));
  temporaryDirectories.push(directory);
  return directory;
}

export async function computeNodeSha256(bytes: Uint8Array) {
  return createHash("sha256").update(bytes).digest("hex");
}

export function createTestDevice(overrides: Partial<TestDevice> = {}): TestDevice {
  return {
    freeBytes: 1_000_000_000,
    bundledVersion: 2,
    manifestUrl: null,
    isOnline: true,
    ...overrides,
    directory: createTemporaryDirectory(),
    onChange: noop,
  };
}

/** After each durable change, clones the device as the end of the process would leave it. */
export function recordSnapshots(device: TestDevice) {
  const snapshots: { change: string; device: TestDevice }[] = [];
  device.onChange = (change) => {
    const clone = createTestDevice(device);
    fs.cpSync(device.directory, clone.directory, { recursive: true });
    snapshots.push({ change, device: clone });
  };
  return snapshots;
}

/** Its copy takes two writes, so that a snapshot can hold a partial file. */
export function createTestAsset(
  bytes: Uint8Array,
  fingerprint: string,
  files: FileStore,
): BundledAsset {
  return {
    fingerprint,
    async copyTo(path) {
      await files.writeBytes(path, bytes.subarray(0, bytes.length / 2));
      await files.writeBytes(path, bytes);
    },
  };
}

/** Runs the production start-up sequence. Launching the same device again is a restart. */
export async function launchApp(device: TestDevice) {
  const files = createNodeFileStore(device);
  const databases = createDiskDatabaseFactory(device);
  const userDatabase = await databases.openUserDatabase();
  await migrateUserDatabase(userDatabase);
  const packRecords = createContentPackRepository(userDatabase, () => NOW);
  const { bundledVersion } = device;
  const asset = createTestAsset(await buildTestPack(bundledVersion), `v${bundledVersion}`, files);
  const library = await openContentLibrary({ asset, files, databases, packRecords });
  const updater = createContentUpdater({
    manifestUrl: device.manifestUrl,
    http: createAxiosHttpClient(),
    computeSha256: computeNodeSha256,
    network: { isOnline: async () => device.isOnline },
    files,
    databases,
    library,
    packRecords,
  });
  // Lets the updater read its recorded status.
  await new Promise(setImmediate);
  return { files, userDatabase, packRecords, library, updater };
}

export function waitForProgress(updater: ContentUpdater, minimumBytes = 1) {
  return new Promise<void>((resolve) => {
    updater.subscribe(() => {
      const state = updater.getState();
      if (state.status === "downloading" && state.progress.receivedBytes >= minimumBytes) resolve();
    });
  });
}

/** Fakes timeouts until the test ends. Sockets and files keep working. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
}
