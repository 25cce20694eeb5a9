import { File, Paths } from "expo-file-system";

import { createExpoFileStore } from "@/src/platform/files/expoFileStore";

import { resetNativeStorage } from "./support/scriptedSqlite";

const BYTES = new Uint8Array([1, 2, 3]);
const PACK_URL = "https://host.example/pack-3.db";
const files = createExpoFileStore();

afterEach(() => {
  jest.restoreAllMocks();
  resetNativeStorage();
});

test("writeBytes creates parent directories under the document directory", async () => {
  await files.writeBytes("a/b/file.bin", BYTES);

  expect(new File(Paths.document, "a", "b", "file.bin").exists).toBe(true);
  expect(await files.readBytes("a/b/file.bin")).toEqual(BYTES);
});

test("getFileSize distinguishes a missing file from an empty one", async () => {
  await files.writeBytes("empty.bin", new Uint8Array());

  expect(await files.getFileSize("empty.bin")).toBe(0);
  expect(await files.getFileSize("missing.bin")).toBeNull();
});

test("listFileNames omits subdirectories", async () => {
  await files.writeBytes("a/file.bin", BYTES);
  await files.writeBytes("a/b/nested.bin", BYTES);

  expect(await files.listFileNames("a")).toEqual(["file.bin"]);
});

test("listFileNames returns no names for a missing directory", async () => {
  expect(await files.listFileNames("missing")).toEqual([]);
});

test("deleting the source path after moveFile keeps the destination", async () => {
  await files.writeBytes("source.bin", BYTES);

  await files.moveFile("source.bin", "a/destination.bin");
  await files.deleteFile("source.bin");

  expect(await files.readBytes("a/destination.bin")).toEqual(BYTES);
});

test("moveFile rejects an existing destination and leaves it intact", async () => {
  await files.writeBytes("source.bin", new Uint8Array([9]));
  await files.writeBytes("destination.bin", BYTES);

  await expect(files.moveFile("source.bin", "destination.bin")).rejects.toThrow("exists");

  expect(await files.readBytes("destination.bin")).toEqual(BYTES);
});

test.each([
  [3, 3],
  [-1, null],
])("downloadFile reports the native total %d as %p", async (nativeTotal, totalBytes) => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination, options) => {
    options?.onProgress?.({ bytesWritten: 2, totalBytes: nativeTotal });
    return destination as File;
  });
  const onProgress = jest.fn();

  await files.downloadFile(PACK_URL, "a/pack.db", {
    signal: new AbortController().signal,
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 2, totalBytes });
});

test("downloadFile rejects on an aborted signal and writes nothing", async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    files.downloadFile(PACK_URL, "pack.db", { signal: controller.signal, onProgress: jest.fn() }),
  ).rejects.toMatchObject({ name: "AbortError" });

  expect(await files.getFileSize("pack.db")).toBeNull();
});
