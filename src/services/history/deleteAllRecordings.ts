import type { FileStore } from "@/src/platform/files/FileStore";
import { deleteStaleFiles } from "@/src/services/content/deleteStaleFiles";
import { RECORDINGS_DIRECTORY } from "@/src/services/speaking/recordSpeech";

/** Call it after the attempts' rows are deleted, so that a failed write keeps them playable. */
export function deleteAllRecordings(files: FileStore): Promise<void> {
  return deleteStaleFiles(files, RECORDINGS_DIRECTORY, () => true);
}
