import { createTestDevice, launchApp, recordSnapshots } from "@/test/updater/support/testDevice";
import { buildTestPack, readPackLabel } from "@/test/updater/support/testPacks";

async function createDeviceWithDownload(version: number) {
  const device = createTestDevice({ bundledVersion: 1 });
  const { files, library } = await launchApp(device);
  await files.writeBytes("verified.db", await buildTestPack(version));
  await library.installPack("verified.db", version);
  return { device, files };
}

test("the first launch records the bundled pack", async () => {
  const { library, packRecords } = await launchApp(createTestDevice());

  expect(await packRecords.getActivePack()).toEqual({
    ...library.getPackInfo(),
    status: "bundled",
  });
});

test.each([
  { installed: 2, expected: 3, status: "bundled", fileNames: ["bundled-v3.db"] },
  { installed: 3, expected: 3, status: "bundled", fileNames: ["bundled-v3.db"] },
  { installed: 4, expected: 4, status: "installed", fileNames: ["bundled-v3.db", "pack-4.db"] },
])(
  "an upgrade that bundles pack 3 over download $installed opens pack $expected",
  async ({ installed, expected, status, fileNames }) => {
    const { device } = await createDeviceWithDownload(installed);
    device.bundledVersion = 3;

    const { files, library, packRecords } = await launchApp(device);

    expect(await readPackLabel(library)).toBe(`pack ${expected}`);
    expect(await packRecords.getActivePack()).toMatchObject({ version: expected, status });
    expect(await files.listFileNames("content")).toEqual(fileNames);
  },
);

test("a download that is missing after a restore falls back to the bundled pack", async () => {
  const { device, files } = await createDeviceWithDownload(2);
  await files.deleteFile("content/pack-2.db");

  expect(await readPackLabel((await launchApp(device)).library)).toBe("pack 1");
});

test.each<[string, () => Promise<Uint8Array>]>([
  ["is truncated", async () => (await buildTestPack(2)).subarray(0, 8192)],
  ["has a schema that this app does not read", () => buildTestPack(2, "PRAGMA user_version = 0")],
])(
  "a download that %s is deleted in favour of the bundled pack",
  async (_description, createBytes) => {
    const { device, files } = await createDeviceWithDownload(2);
    await files.writeBytes("content/pack-2.db", await createBytes());

    expect(await readPackLabel((await launchApp(device)).library)).toBe("pack 1");
    expect(await files.listFileNames("content")).toEqual(["bundled-v1.db"]);
  },
);

test("a launch with an unchanged pack writes nothing", async () => {
  const { device } = await createDeviceWithDownload(2);
  const snapshots = recordSnapshots(device);

  await launchApp(device);

  expect(snapshots).toEqual([]);
});

test("a disk too full to record the active pack does not block start-up", async () => {
  const { device, files } = await createDeviceWithDownload(2);
  await files.deleteFile("content/pack-2.db");
  device.freeBytes = 0;

  expect(await readPackLabel((await launchApp(device)).library)).toBe("pack 1");
});
