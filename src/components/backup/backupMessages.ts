import isEmpty from "lodash/isEmpty";
import upperFirst from "lodash/upperFirst";
import prettyBytes from "pretty-bytes";

import { MAX_BACKUP_BYTES } from "@/src/domain/backup/backupFile";
import type { RecordCounts } from "@/src/domain/backup/backupRecords";
import { formatCount } from "@/src/domain/formatCount";
import type { PickFailure, ShareFailure } from "@/src/services/backup/backupTransfer";
import type { MergeResult } from "@/src/storage/backupRepository";

export type BackupMessage = { title: string; message: string };

const MAX_SIZE = prettyBytes(MAX_BACKUP_BYTES).replace(" ", "\u00A0");
/** A longer list reads badly as a sentence, and the preview has just shown it. */
const MAX_LISTED_PART_COUNT = 3;
const FILE_NAME_HINT = "Choose the file whose name starts with “hoi-hau-backup”.";
const RESEND_HINT = "Download it again, or save a new backup on your other phone.";

export const FAILURE_MESSAGES: Record<PickFailure | ShareFailure, BackupMessage> = {
  empty: { title: "This file is empty", message: `Nothing was changed. ${RESEND_HINT}` },
  truncated: {
    title: "This backup is incomplete",
    message: `Part of the file is missing or has been edited, so nothing was changed. ${RESEND_HINT}`,
  },
  damaged: {
    title: "This backup is damaged",
    message: `Some of its records can’t be read, so nothing was changed. ${RESEND_HINT}`,
  },
  foreign: {
    title: "This isn’t a Hoi\u00A0Hau backup",
    message: `Nothing was changed. ${FILE_NAME_HINT}`,
  },
  newerFormat: {
    title: "This backup needs a newer app",
    message: "Nothing was changed. Update Hoi Hau on this phone, then try again.",
  },
  tooLarge: {
    title: `This file is over ${MAX_SIZE}`,
    message: `That’s too large to be a backup, so nothing was changed. ${FILE_NAME_HINT}`,
  },
  unreadable: {
    title: "This file couldn’t be read",
    message: `It may be incomplete, or not a backup. Nothing was changed. ${FILE_NAME_HINT}`,
  },
  tooMuchData: {
    title: "There’s too much to back up",
    message: `A backup holds up to ${MAX_SIZE}. Clear your History, then try again.`,
  },
  shareFailed: {
    title: "The backup wasn’t saved",
    message: "Check that your phone has some free space, then try again.",
  },
};

type ContentPart = { icon: string; text: string };

function describeCount(count: number, noun: string, icon: string): ContentPart | false {
  return count > 0 && { icon, text: formatCount(count, noun) };
}

/** Groups the collections as the learner knows them, and omits the empty groups. */
export function describeContents(counts: RecordCounts, hasSettings: boolean): ContentPart[] {
  const {
    favorites,
    notes,
    reviewCards,
    speakingAttempts,
    toneAttempts,
    toneCoachAttempts,
    ...progressCounts
  } = counts;
  return [
    describeCount(favorites, "favourite", "star"),
    describeCount(notes, "note", "sticky-note"),
    describeCount(reviewCards, "saved word", "layer-group"),
    describeCount(
      speakingAttempts + toneAttempts + toneCoachAttempts,
      "practice result",
      "history",
    ),
    Object.values(progressCounts).some(Boolean) && { icon: "book-open", text: "your progress" },
    hasSettings && { icon: "cog", text: "your settings" },
  ].filter((part) => part !== false);
}

function formatList(parts: string[]): string {
  return parts.length === 1 ? parts[0] : `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`;
}

export function describeMergeResult({ changeCounts, changedSettings }: MergeResult): BackupMessage {
  const parts = describeContents(changeCounts, !isEmpty(changedSettings)).map(({ text }) => text);
  if (parts.length === 0) {
    return { title: "Nothing new", message: "Everything in this backup is already on this phone." };
  }
  return {
    title: "Backup restored",
    message:
      parts.length > MAX_LISTED_PART_COUNT
        ? "Everything in this backup is now on this phone."
        : `${upperFirst(formatList(parts))} restored.`,
  };
}
