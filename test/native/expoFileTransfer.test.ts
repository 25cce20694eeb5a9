import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createExpoFileTransfer } from "@/src/platform/files/expoFileTransfer";

import { resetNativeStorage } from "./support/scriptedSqlite";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const TEXT = '{"note":"𨋢"}';
const BYTES = new Uint8Array(Buffer.from(TEXT));
const fileTransfer = createExpoFileTransfer();

afterEach(() => {
  jest.mocked(shareAsync).mockClear();
  resetNativeStorage();
});

function listSharedFiles() {
  return jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
}

/** Acts as an Android provider that reports `mimeType` and no size. Returns the picker's copy. */
function scriptPicker(mimeType: string) {
  const copy = new File(Paths.cache, "picked.json");
  jest.mocked(getDocumentAsync).mockImplementation(async ({ type, copyToCacheDirectory }) => {
    const isSelectable = type.some((filter) => mimeType.startsWith(filter.replace("*", "")));
    if (!isSelectable) return { canceled: true, assets: null };
    if (copyToCacheDirectory) copy.write(BYTES);
    return {
      canceled: false,
      assets: [{ uri: copy.uri, name: "backup.json", mimeType, size: null }],
    };
  });
  return copy;
}

test("shares a cached file under the given name, as JSON", async () => {
  await fileTransfer.shareJsonFile("backup.json", BYTES);

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, "outgoing", "backup.json").uri, {
    mimeType: "application/json",
  });
});

test("the shared file outlives the share sheet, for a receiver that reads it later", async () => {
  await fileTransfer.shareJsonFile("backup.json", BYTES);

  expect(await listSharedFiles()[0].text()).toBe(TEXT);
});

test("sharing again deletes the previous file", async () => {
  await fileTransfer.shareJsonFile("first.json", BYTES);
  await fileTransfer.shareJsonFile("second.json", BYTES);

  expect(listSharedFiles().map((file) => file.exists)).toEqual([false, true]);
});

test.each(["application/json", "text/plain", "application/octet-stream"])(
  "reads a file that its provider labels %s",
  async (mimeType) => {
    scriptPicker(mimeType);

    expect(await (await fileTransfer.pickJsonFile())?.readText()).toBe(TEXT);
  },
);

test("reports the size in bytes when the provider reports none", async () => {
  scriptPicker("application/json");

  expect(await fileTransfer.pickJsonFile()).toMatchObject({ sizeBytes: BYTES.length });
});

test("deleteCopy deletes the picker's copy", async () => {
  const copy = scriptPicker("application/json");
  const file = await fileTransfer.pickJsonFile();
  expect(copy.exists).toBe(true);

  file?.deleteCopy();

  expect(copy.exists).toBe(false);
});

test("a cancelled picker yields null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickJsonFile()).toBeNull();
});
