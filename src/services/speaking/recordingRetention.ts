import type { SpeakingAttempt } from "@/src/domain/records/types";
import type { FileStore } from "@/src/platform/files/FileStore";
import { deleteStaleFiles } from "@/src/services/files/deleteStaleFiles";
import { RECORDINGS_DIRECTORY } from "@/src/services/files/recordingFiles";
import type { SpeakingAttemptRepository } from "@/src/storage/speakingAttemptRepository";

/** At 32 kB a second, these take at most 48 MB. */
export const MAX_RETAINED_RECORDINGS = 100;

/** Saves `attempt`, then deletes the oldest recordings beyond the limit. Safe to repeat. */
export async function saveSpeakingAttempt(
  repository: SpeakingAttemptRepository,
  files: FileStore,
  attempt: SpeakingAttempt,
): Promise<void> {
  await repository.saveAttempt(attempt);
  // The attempt is saved, so a failure here is not reported. The next save or launch catches up.
  const detachedPaths = await repository
    .detachOldRecordings(MAX_RETAINED_RECORDINGS)
    .catch(() => []);
  await Promise.allSettled(detachedPaths.map((path) => files.deleteFile(path)));
}

/**
 * Deletes the recordings that no attempt refers to. Call it only at startup: later, such a file may
 * belong to a recording in progress, a failed save or a deletion that can be undone. Never rejects.
 */
export async function deleteOrphanedRecordings(
  repository: SpeakingAttemptRepository,
  files: FileStore,
): Promise<void> {
  const referencedPaths = await repository.listRecordingPaths().catch(() => null);
  if (referencedPaths === null) return;
  await deleteStaleFiles(files, RECORDINGS_DIRECTORY, (path) => !referencedPaths.includes(path));
}
