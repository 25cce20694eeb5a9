import type { HistoryEntry } from "@/src/domain/history/types";
import type { FileStore } from "@/src/platform/files/FileStore";
import type { DeletedRows, HistoryRepository } from "@/src/storage/historyRepository";

type HistoryStores = { history: HistoryRepository; files: FileStore };

type Recording = { path: string; bytes: Uint8Array };

/** Held in memory only, so that nothing of a deleted entry remains once Undo has expired. */
export type DeletedEntry = { deletedRows: DeletedRows; recording: Recording | null };

/** Returns null for a missing or unreadable file, which must not prevent deleting its attempt. */
async function removeRecording(files: FileStore, path: string): Promise<Recording | null> {
  try {
    const bytes = await files.readBytes(path);
    await files.deleteFile(path);
    return { path, bytes };
  } catch {
    return null;
  }
}

/** Returns null if `entry` was already deleted, as by the first press of a double tap. */
export async function deleteHistoryEntry(
  { history, files }: HistoryStores,
  entry: HistoryEntry,
): Promise<DeletedEntry | null> {
  const deletedRows = await history.deleteEntry(entry);
  if (!deletedRows) return null;

  const recordingPath = entry.kind === "speaking" ? entry.audioUri : null;
  const recording = recordingPath === null ? null : await removeRecording(files, recordingPath);
  return { deletedRows, recording };
}

export async function restoreHistoryEntry(
  { history, files }: HistoryStores,
  { deletedRows, recording }: DeletedEntry,
): Promise<void> {
  if (recording) await files.writeBytes(recording.path, recording.bytes);
  await history.restoreRows(deletedRows);
}
