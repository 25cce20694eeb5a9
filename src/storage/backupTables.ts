import type { CollectionName } from "@/src/domain/backup/backupRecords";

import { UPDATE_SCHEDULE } from "./reviewRepository";

type BackupTable = {
  tableName: string;
  /** The order of the exported rows, where it carries meaning. */
  orderBy?: string;
  /** Selects the rows to insert from `incoming`, the backup's rows. By default, all of them. */
  selectRows?: string;
  /** By default the stored row stays. An update must skip rows that it would not change. */
  conflictAction?: string;
};

/** docs/backup.md states these merge rules in words. */
export const BACKUP_TABLES: Record<CollectionName, BackupTable> = {
  favorites: { tableName: "favorite" },
  notes: {
    tableName: "note",
    // A second version of a note gets a derived id, so that a repeated restore finds it again.
    selectRows: `
      SELECT iif(id IN (SELECT id FROM note), id || '@' || updated_at, id), item_id, text, updated_at
      FROM incoming
      WHERE NOT EXISTS (SELECT 1 FROM note WHERE item_id = incoming.item_id AND text = incoming.text)`,
  },
  reviewCards: {
    tableName: "review_card",
    orderBy: "rowid",
    // A word started again on a new phone must not replace its long history with one recent review.
    conflictAction: `${UPDATE_SCHEDULE}
      WHERE (excluded.review_count, excluded.last_reviewed_at) > (review_count, last_reviewed_at)`,
  },
  progress: {
    tableName: "progress",
    conflictAction: `DO UPDATE SET
        opened = max(opened, excluded.opened),
        studied = max(studied, excluded.studied),
        last_opened_at = max(last_opened_at, excluded.last_opened_at),
        last_segment_index = iif(
          excluded.last_opened_at > last_opened_at, excluded.last_segment_index, last_segment_index)
      WHERE excluded.opened > opened OR excluded.studied > studied
        OR excluded.last_opened_at > last_opened_at`,
  },
  playedSegments: { tableName: "played_segment" },
  heardUnits: { tableName: "heard_unit" },
  identifiedNumbers: { tableName: "identified_number" },
  speakingAttempts: { tableName: "speaking_attempt" },
  toneAttempts: { tableName: "tone_attempt" },
  toneCoachAttempts: { tableName: "tone_coach_attempt" },
};
