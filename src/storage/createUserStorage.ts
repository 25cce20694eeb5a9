import type { Clock } from "@/src/domain/Clock";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

import { type BackupRepository, createBackupRepository } from "./backupRepository";
import { type ContentPackRepository, createContentPackRepository } from "./contentPackRepository";
import { createFavoriteRepository, type FavoriteRepository } from "./favoriteRepository";
import {
  createGuideProgressRepository,
  type GuideProgressRepository,
} from "./guideProgressRepository";
import { createHistoryRepository, type HistoryRepository } from "./historyRepository";
import { createNoteRepository, type NoteRepository } from "./noteRepository";
import { createProgressRepository, type ProgressRepository } from "./progressRepository";
import { createResetRepository, type ResetRepository } from "./resetRepository";
import { createReviewRepository, type ReviewRepository } from "./reviewRepository";
import { createSettingsRepository, type SettingsRepository } from "./settingsRepository";
import {
  createSpeakingAttemptRepository,
  type SpeakingAttemptRepository,
} from "./speakingAttemptRepository";
import { createToneAttemptRepository, type ToneAttemptRepository } from "./toneAttemptRepository";
import {
  createToneCoachAttemptRepository,
  type ToneCoachAttemptRepository,
} from "./toneCoachAttemptRepository";

export type UserStorage = {
  backup: BackupRepository;
  contentPacks: ContentPackRepository;
  favorites: FavoriteRepository;
  guideProgress: GuideProgressRepository;
  history: HistoryRepository;
  notes: NoteRepository;
  progress: ProgressRepository;
  reset: ResetRepository;
  review: ReviewRepository;
  settings: SettingsRepository;
  speakingAttempts: SpeakingAttemptRepository;
  toneAttempts: ToneAttemptRepository;
  toneCoachAttempts: ToneCoachAttemptRepository;
};

/** `database` must already be migrated. */
export function createUserStorage(database: SqlDatabase, clock: Clock): UserStorage {
  return {
    backup: createBackupRepository(database),
    contentPacks: createContentPackRepository(database, clock),
    favorites: createFavoriteRepository(database),
    guideProgress: createGuideProgressRepository(database),
    history: createHistoryRepository(database),
    notes: createNoteRepository(database),
    progress: createProgressRepository(database, clock),
    reset: createResetRepository(database),
    review: createReviewRepository(database, clock),
    settings: createSettingsRepository(database),
    speakingAttempts: createSpeakingAttemptRepository(database),
    toneAttempts: createToneAttemptRepository(database),
    toneCoachAttempts: createToneCoachAttemptRepository(database),
  };
}
