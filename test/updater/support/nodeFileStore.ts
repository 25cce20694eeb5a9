import { once } from "node:events";
import fs from "node:fs";
import { get, type IncomingMessage } from "node:http";
import { dirname, join } from "node:path";

import type { FileStore } from "@/src/platform/files/FileStore";

export type Disk = {
  directory: string;
  /** A write that exceeds it stores what fits and fails. */
  freeBytes: number;
  /** Called after each change that would survive the end of the process. */
  onChange(description: string): void;
};

export function createNodeFileStore(disk: Disk): FileStore {
  const resolvePath = (path: string) => join(disk.directory, path);
  const getFileSize = (path: string) =>
    fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null;

  function prepareDestination(path: string) {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function writeChunk(path: string, bytes: Uint8Array, flag: "w" | "a") {
    const storedBytes = bytes.subarray(0, disk.freeBytes);
    fs.writeFileSync(prepareDestination(path), storedBytes, { flag });
    disk.freeBytes -= storedBytes.length;
    if (storedBytes.length < bytes.length) throw new Error("ENOSPC: no space left on device");
  }

  return {
    getFileSize: async (path) => getFileSize(path),
    getFreeBytes: async () => disk.freeBytes,
    listFileNames: async (directory) =>
      fs.existsSync(resolvePath(directory)) ? fs.readdirSync(resolvePath(directory)) : [],
    readBytes: async (path) => fs.readFileSync(resolvePath(path)),

    async writeBytes(path, bytes) {
      writeChunk(path, bytes, "w");
      disk.onChange(`write ${path}`);
    },

    async moveFile(sourcePath, destinationPath) {
      if (getFileSize(destinationPath) !== null) throw new Error(`"${destinationPath}" exists.`);
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath));
      disk.onChange(`move to ${destinationPath}`);
    },

    async deleteFile(path) {
      const fileSize = getFileSize(path);
      if (fileSize === null) return;
      fs.rmSync(resolvePath(path));
      disk.freeBytes += fileSize;
      disk.onChange(`delete ${path}`);
    },

    // Streams into the destination and leaves a partial file on failure, as Android does.
    async downloadFile(url, path, { signal, onProgress }) {
      const [response] = (await once(get(url, { signal }), "response")) as [IncomingMessage];
      if (response.statusCode !== 200) throw new Error(`Status ${response.resume().statusCode}.`);

      const totalBytes = Number(response.headers["content-length"]) || null;
      let receivedBytes = 0;
      writeChunk(path, new Uint8Array(), "w");
      for await (const chunk of response) {
        writeChunk(path, chunk, "a");
        if (receivedBytes === 0) disk.onChange("download first chunk");
        receivedBytes += chunk.length;
        onProgress({ receivedBytes, totalBytes });
      }
      disk.onChange("download last chunk");
    },
  };
}
