import {
  type Backup,
  MAX_BACKUP_BYTES,
  parseBackup,
  type ParseFailure,
  serializeBackup,
} from "@/src/domain/backup/backupFile";
import { toCalendarDate } from "@/src/domain/calendarDate";
import type { Clock } from "@/src/domain/Clock";
import type { FileTransfer, PickedFile } from "@/src/platform/files/FileTransfer";
import type { BackupRepository } from "@/src/storage/backupRepository";

export type ShareFailure = "tooMuchData" | "shareFailed";
export type PickFailure = ParseFailure | "tooLarge" | "unreadable";
type PickResult = { backup: Backup } | { failure: PickFailure };

/** Neither method rejects or changes a user record. */
export type BackupTransfer = {
  /** Resolves to null once the share sheet has closed. */
  shareBackup(): Promise<ShareFailure | null>;
  /** Resolves to null when the learner cancels. */
  pickBackup(): Promise<PickResult | null>;
};

type Dependencies = { repository: BackupRepository; fileTransfer: FileTransfer; clock: Clock };

async function readBackup(file: PickedFile): Promise<PickResult> {
  try {
    if (file.sizeBytes > MAX_BACKUP_BYTES) return { failure: "tooLarge" };
    return parseBackup(await file.readText());
  } finally {
    file.deleteCopy();
  }
}

export function createBackupTransfer({
  repository,
  fileTransfer,
  clock,
}: Dependencies): BackupTransfer {
  return {
    async shareBackup() {
      try {
        const now = clock();
        const backup = { ...(await repository.exportUserData()), createdAt: now.toISOString() };
        const bytes = new TextEncoder().encode(serializeBackup(backup));
        // pickBackup would refuse this file, and by then the old phone may be gone.
        if (bytes.length > MAX_BACKUP_BYTES) return "tooMuchData";

        await fileTransfer.shareJsonFile(`hoi-hau-backup-${toCalendarDate(now)}.json`, bytes);
        return null;
      } catch {
        return "shareFailed";
      }
    },

    async pickBackup() {
      try {
        const file = await fileTransfer.pickJsonFile();
        return file && (await readBackup(file));
      } catch {
        return { failure: "unreadable" };
      }
    },
  };
}
