import { Directory, File, Paths } from "expo-file-system";

import { getDocumentFile, prepareDestinationFile } from "./documentFiles";
import type { FileStore } from "./FileStore";

export function createExpoFileStore(): FileStore {
  return {
    async getFileSize(path) {
      const file = getDocumentFile(path);
      return file.exists ? file.size : null;
    },

    getFreeBytes: async () => Paths.availableDiskSpace,

    async listFileNames(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },

    readBytes: async (path) => getDocumentFile(path).bytes(),

    writeBytes: async (path, bytes) => prepareDestinationFile(path).write(bytes),

    moveFile: async (sourcePath, destinationPath) =>
      getDocumentFile(sourcePath).move(prepareDestinationFile(destinationPath)),

    async deleteFile(path) {
      const file = getDocumentFile(path);
      if (file.exists) file.delete();
    },

    async downloadFile(url, path, { signal, onProgress }) {
      await File.downloadFileAsync(url, prepareDestinationFile(path), {
        idempotent: true,
        signal,
        // Both platforms report an unknown length as -1.
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({
            receivedBytes: bytesWritten,
            totalBytes: totalBytes < 0 ? null : totalBytes,
          }),
      });
    },
  };
}
