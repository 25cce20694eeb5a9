import type { Settings } from "@/src/domain/settings/settings";
import type { AppPlatform } from "@/src/platform/AppPlatform";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";
import { createUserStorage, type UserStorage } from "@/src/storage/createUserStorage";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";

import { type AudioCoordinator, createAudioCoordinator } from "./audio/audioCoordinator";
import { type BackupTransfer, createBackupTransfer } from "./backup/backupTransfer";
import { type ContentLibrary, openContentLibrary } from "./content/contentLibrary";
import { type ContentUpdater, createContentUpdater } from "./content/contentUpdater";
import { createDictionary, createLexiconFallback, type Dictionary } from "./dictionary/dictionary";
import { openBundledDatabase } from "./files/openBundledDatabase";
import { createReviewDeck, type ReviewDeck } from "./review/reviewDeck";
import { deleteOrphanedRecordings } from "./speaking/recordingRetention";

export type AppServices = {
  platform: AppPlatform;
  storage: UserStorage;
  content: ContentLibrary;
  dictionary: Dictionary;
  lexiconFallback: Dictionary;
  reviewDeck: ReviewDeck;
  backupTransfer: BackupTransfer;
  updater: ContentUpdater;
  audio: AudioCoordinator;
};

export type StartupResult = { services: AppServices; settings: Settings };

async function createServices(
  platform: AppPlatform,
  userDatabase: SqlDatabase,
): Promise<StartupResult> {
  await migrateUserDatabase(userDatabase);
  const storage = createUserStorage(userDatabase, platform.clock);
  const settings = await storage.settings.loadSettings();
  await deleteOrphanedRecordings(storage.speakingAttempts, platform.files);
  const packRecords = storage.contentPacks;
  const content = await openContentLibrary({
    ...platform,
    asset: platform.contentAsset,
    packRecords,
  });

  return {
    settings,
    services: {
      platform,
      storage,
      content,
      dictionary: createDictionary({
        content,
        openDatabase: () =>
          openBundledDatabase({
            ...platform,
            directory: "dictionary",
            asset: platform.dictionaryAsset,
          }),
      }),
      lexiconFallback: createLexiconFallback(content),
      reviewDeck: createReviewDeck(content, storage.review),
      backupTransfer: createBackupTransfer({ ...platform, repository: storage.backup }),
      updater: createContentUpdater({ ...platform, library: content, packRecords }),
      audio: createAudioCoordinator(),
    },
  };
}

/** Safe to call again after a failure: it deletes no user data and leaves no connection open. */
export async function startServices(platform: AppPlatform): Promise<StartupResult> {
  const userDatabase = await platform.databases.openUserDatabase();
  try {
    return await createServices(platform, userDatabase);
  } catch (error) {
    await userDatabase.close();
    throw error;
  }
}
