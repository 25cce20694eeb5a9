import type { FileStore } from "@/src/platform/files/FileStore";

/** Never rejects: a stale file only wastes space, so it must not fail a launch or an update. */
export async function deleteStaleFiles(
  files: FileStore,
  directory: string,
  isStale: (path: string) => boolean,
): Promise<void> {
  const fileNames = await files.listFileNames(directory).catch(() => []);
  const stalePaths = fileNames.map((fileName) => `${directory}/${fileName}`).filter(isStale);
  await Promise.allSettled(stalePaths.map((path) => files.deleteFile(path)));
}
