import { v4 as createUuid } from "uuid";

import type { FileStore } from "@/src/platform/files/FileStore";

import { deleteStaleFiles } from "./deleteStaleFiles";

export const RECORDINGS_DIRECTORY = "recordings";

export function createRecordingPath(): string {
  return `${RECORDINGS_DIRECTORY}/${createUuid()}.wav`;
}

/** Call it after the attempts' rows are deleted, so that a failed write keeps them playable. */
export function deleteAllRecordings(files: FileStore): Promise<void> {
  return deleteStaleFiles(files, RECORDINGS_DIRECTORY, () => true);
}
