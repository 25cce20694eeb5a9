import { readScenario } from "@/dev/scenario";
import { MAX_TEXT_SCALE } from "@/src/domain/settings/settings";
import type { DatabaseFactory } from "@/src/platform/database/SqlDatabase";
import { migrateUserDatabase } from "@/src/storage/migrations/migrateUserDatabase";
import { createSettingsRepository } from "@/src/storage/settingsRepository";

export function applyStartupScenario(databases: DatabaseFactory): DatabaseFactory {
  return {
    ...databases,
    async openUserDatabase() {
      const { startup } = readScenario();
      if (startup === "failing") throw new Error('The start-up scenario is "failing".');

      const database = await databases.openUserDatabase();
      if (startup === "largestText") {
        await migrateUserDatabase(database);
        await createSettingsRepository(database).saveSettings({ textScale: MAX_TEXT_SCALE });
      }
      return database;
    },
  };
}
