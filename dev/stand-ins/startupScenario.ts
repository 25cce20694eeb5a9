import { readScenario } from "@/dev/scenario";
import { MAX_TEXT_SCALE } from "@/src/domain/settings/settings";
import type { DatabaseFactory } from "@/src/platform/database/SqlDatabase";
import type { FileStore } from "@/src/platform/files/FileStore";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";
import { createSettingsRepository } from "@/src/storage/settingsRepository";

import { seedSampleRecords } from "./seedSampleRecords";

export function applyStartupScenario(
  databases: DatabaseFactory,
  files: FileStore,
): DatabaseFactory {
  return {
    ...databases,
    async openUserDatabase() {
      const { records, startup } = readScenario();
      if (startup === "failing") throw new Error('The start-up scenario is "failing".');

      const database = await databases.openUserDatabase();
      if (startup === "largestText") {
        await migrateUserDatabase(database);
        await createSettingsRepository(database).saveSettings({ textScale: MAX_TEXT_SCALE });
      }
      if (records === "sample") {
        await migrateUserDatabase(database);
        await seedSampleRecords(database, files);
      }
      return database;
    },
  };
}
