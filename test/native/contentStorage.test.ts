import { Asset } from "expo-asset";
import { digest } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { createHash } from "node:crypto";
import { Platform } from "react-native";

import { createManifest } from "@/scripts/content/release/createManifest";
import { createExpoDatabaseFactory } from "@/src/platform/database/expoDatabaseFactory";
import { computeSha256 } from "@/src/platform/files/computeSha256";
import { createExpoBundledAsset } from "@/src/platform/files/expoBundledAsset";
import { createExpoFileStore } from "@/src/platform/files/expoFileStore";
import { openContentLibrary } from "@/src/services/content/contentLibrary";
import { createContentUpdater } from "@/src/services/content/contentUpdater";
import { createContentPackRepository } from "@/src/storage/contentPackRepository";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";
import { buildTestPack, readPackLabel } from "@/test/updater/support/testPacks";

import { listOpenFileNames, recreateRuntime, resetNativeStorage } from "./support/scriptedSqlite";

jest.mock("expo-sqlite", () => jest.requireActual("./support/scriptedSqlite"));
jest.mock("expo-crypto", () => ({ ...jest.requireActual("expo-crypto"), digest: jest.fn() }));

const ASSET_MODULE_ID = 1;

/** Scripts a release build, where only downloadAsync yields a file that can be copied. */
async function scriptBundledAsset(version: number) {
  const bytes = await buildTestPack(version);
  const hash = `hash${version}`;
  const isIos = Platform.OS === "ios";
  const localFile = isIos
    ? new File(Paths.bundle, "content.db")
    : new File(Paths.cache, `ExponentAsset-${hash}.db`);
  const uri = isIos ? localFile.uri : "assets_generated_content";

  jest
    .spyOn(Asset, "fromModule")
    .mockImplementation(() => new Asset({ name: "content", type: "db", hash, uri }));
  return jest.spyOn(Asset.prototype, "downloadAsync").mockImplementation(async function (
    this: Asset,
  ) {
    localFile.write(bytes);
    return Object.assign(this, { localUri: localFile.uri });
  });
}

function scriptDownload(bytes: Uint8Array) {
  return jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write(bytes);
    return file;
  });
}

async function launchApp() {
  const files = createExpoFileStore();
  const databases = createExpoDatabaseFactory();
  const userDatabase = await databases.openUserDatabase();
  await migrateUserDatabase(userDatabase);
  const packRecords = createContentPackRepository(userDatabase, () => new Date(0));
  const asset = createExpoBundledAsset(ASSET_MODULE_ID);
  const library = await openContentLibrary({ asset, files, databases, packRecords });
  return { files, databases, packRecords, library };
}

async function installUpdate(app: Awaited<ReturnType<typeof launchApp>>, version: number) {
  const packBytes = await buildTestPack(version);
  const downloadSpy = scriptDownload(packBytes);
  await createContentUpdater({
    ...app,
    computeSha256,
    manifestUrl: "https://host.example/content/manifest.json?channel=stable",
    http: { getJson: () => createManifest(packBytes) },
    network: { isOnline: async () => true },
  }).checkForUpdate();
  return downloadSpy;
}

beforeEach(async () => {
  await scriptBundledAsset(2);
  jest.mocked(digest).mockImplementation(async (algorithm, data) => {
    if (!ArrayBuffer.isView(data)) throw new Error("digest requires a typed array.");
    return new Uint8Array(
      createHash(algorithm)
        .update(data as Uint8Array)
        .digest(),
    ).buffer;
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  resetNativeStorage();
});

test("computeSha256 passes a typed array and pads each byte to two digits", async () => {
  expect(await computeSha256(new Uint8Array([0x61, 0x62, 0x63]))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("the first launch copies the bundled asset under its hash", async () => {
  const { files, library } = await launchApp();

  expect(await readPackLabel(library)).toBe("pack 2");
  expect(await files.listFileNames("content")).toEqual(["bundled-hash2.db"]);
});

test("a later launch does not extract the bundled asset again", async () => {
  const extractionSpy = await scriptBundledAsset(2);

  await launchApp();
  await launchApp();

  expect(extractionSpy).toHaveBeenCalledTimes(1);
});

test("an app upgrade opens its newer bundled asset", async () => {
  await launchApp();
  await scriptBundledAsset(3);

  expect(await readPackLabel((await launchApp()).library)).toBe("pack 3");
});

test("each installed pack is queried under a new file name, and its predecessor is closed", async () => {
  const app = await launchApp();

  for (const version of [3, 4]) {
    await installUpdate(app, version);

    expect(await readPackLabel(app.library)).toBe(`pack ${version}`);
    expect(listOpenFileNames()).toEqual([`pack-${version}.db`, "user.db"]);
  }
});

test("Expo's URL resolves a relative pack URL against the manifest URL", async () => {
  const downloadSpy = await installUpdate(await launchApp(), 3);

  expect(downloadSpy.mock.calls[0][0]).toBe("https://host.example/content/pack-3.db");
});

test("both databases load after the JavaScript runtime is recreated", async () => {
  await launchApp();
  recreateRuntime();

  const { library, packRecords } = await launchApp();

  expect(await readPackLabel(library)).toBe("pack 2");
  expect(await packRecords.getActivePack()).toMatchObject({ version: 2 });
});
