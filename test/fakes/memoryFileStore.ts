import type { FileStore } from "@/src/platform/files/FileStore";

/** A FileStore without a network: every download fails. */
export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array>();

  async function readBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`File "${path}" does not exist.`);
    return bytes;
  }

  return {
    readBytes,
    getFileSize: async (path) => files.get(path)?.length ?? null,
    getFreeBytes: async () => Number.POSITIVE_INFINITY,
    listFileNames: async (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    async writeBytes(path, bytes) {
      files.set(path, bytes);
    },
    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) throw new Error(`File "${destinationPath}" already exists.`);
      files.set(destinationPath, await readBytes(sourcePath));
      files.delete(sourcePath);
    },
    async deleteFile(path) {
      files.delete(path);
    },
    async downloadFile(url) {
      throw new Error(`Cannot download "${url}": the memory file store has no network.`);
    },
  };
}
