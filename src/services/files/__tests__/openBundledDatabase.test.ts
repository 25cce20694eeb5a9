import { createContentRepositories } from "@/src/data/content/createContentRepositories";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";
import { openBundledDatabase } from "@/src/services/files/openBundledDatabase";
import { createDiskDatabaseFactory } from "@/test/updater/support/diskDatabaseFactory";
import { createNodeFileStore } from "@/test/updater/support/nodeFileStore";
import {
  createTestAsset,
  createTestDevice,
  recordSnapshots,
  type TestDevice,
} from "@/test/updater/support/testDevice";
import { buildTestPack, corruptItemPage, readPackLabel } from "@/test/updater/support/testPacks";

const COPY_PATH = "data/bundled-v2.db";

async function openAsset(device: TestDevice, assetBytes?: Uint8Array) {
  const files = createNodeFileStore(device);
  const bytes = assetBytes ?? (await buildTestPack(device.bundledVersion));
  const asset = createTestAsset(bytes, `v${device.bundledVersion}`, files);
  const databases = createDiskDatabaseFactory(device);
  return openBundledDatabase({ directory: "data", asset, files, databases });
}

const readLabel = (database: SqlReader) => readPackLabel(createContentRepositories(database));
const listFileNames = (device: TestDevice) => createNodeFileStore(device).listFileNames("data");

test("the first launch copies under a temporary name, then renames", async () => {
  const device = createTestDevice();
  const snapshots = recordSnapshots(device);

  await openAsset(device);

  expect(snapshots.map(({ change }) => change)).toEqual([
    "write data/bundled-v2.tmp",
    "write data/bundled-v2.tmp",
    `move to ${COPY_PATH}`,
  ]);
});

test.each([
  ["half of the copy", 0],
  ["the whole copy", 1],
  ["the rename", 2],
])("a first launch killed after %s recovers on the next", async (_step, stepIndex) => {
  const firstDevice = createTestDevice();
  const snapshots = recordSnapshots(firstDevice);
  await openAsset(firstDevice);
  const { device } = snapshots[stepIndex];

  expect(await readLabel(await openAsset(device))).toBe("pack 2");
  expect(await listFileNames(device)).toEqual(["bundled-v2.db"]);
});

test("a later launch writes nothing", async () => {
  const device = createTestDevice();
  await openAsset(device);
  const snapshots = recordSnapshots(device);

  await openAsset(device);

  expect(snapshots).toEqual([]);
});

test("a changed asset replaces the stale copy and leaves other files", async () => {
  const device = createTestDevice();
  await openAsset(device);
  await createNodeFileStore(device).writeBytes("data/other.db", new Uint8Array(1));
  device.bundledVersion = 3;

  expect(await readLabel(await openAsset(device))).toBe("pack 3");
  expect(await listFileNames(device)).toEqual(["bundled-v3.db", "other.db"]);
});

test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
  ["is empty", () => new Uint8Array()],
  ["lacks its last byte", (bytes) => bytes.subarray(0, -1)],
  ["lacks most pages", (bytes) => bytes.subarray(0, 8192)],
  ["has an overwritten header", (bytes) => bytes.fill(0, 0, 100)],
])("a copy that %s is replaced", async (_description, corruptBytes) => {
  const device = createTestDevice();
  await createNodeFileStore(device).writeBytes(COPY_PATH, corruptBytes(await buildTestPack(1)));

  expect(await readLabel(await openAsset(device))).toBe("pack 2");
});

test("a damaged page is not scanned for, and is replaced after a query meets it", async () => {
  const device = createTestDevice();
  const damagedBytes = await corruptItemPage(await buildTestPack(2));
  await createNodeFileStore(device).writeBytes(COPY_PATH, damagedBytes);

  await expect(readLabel(await openAsset(device))).rejects.toThrow("malformed");

  expect(await readLabel(await openAsset(device))).toBe("pack 2");
});

test("an asset that is not a database rejects and never gets the final name", async () => {
  const device = createTestDevice();

  await expect(openAsset(device, new Uint8Array(4096).fill(1))).rejects.toThrow("not a database");

  expect(await listFileNames(device)).not.toContain("bundled-v2.db");
});

test("a copy that fills the disk rejects, and succeeds once there is space", async () => {
  const device = createTestDevice({ freeBytes: 5000 });
  await expect(openAsset(device)).rejects.toThrow("ENOSPC");

  device.freeBytes = 100_000_000;

  expect(await readLabel(await openAsset(device))).toBe("pack 2");
});
