import { type Settings, settingsSchema } from "@/src/domain/settings/settings";
import type { SqlExecutor } from "@/src/platform/database/SqlDatabase";

export type SettingsRepository = {
  loadSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
};

export function createSettingsRepository(database: SqlExecutor): SettingsRepository {
  return {
    async loadSettings(): Promise<Settings> {
      const rows = await database.queryRows<{ name: string; value: string }>(
        "SELECT name, value FROM setting",
      );
      return settingsSchema.parse(
        Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
      );
    },

    async saveSettings(changes: Partial<Settings>): Promise<void> {
      const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
      await database.runStatement(
        "INSERT OR REPLACE INTO setting (name, value) SELECT value ->> 0, value ->> 1 FROM json_each(?)",
        [JSON.stringify(rows)],
      );
    },
  };
}
