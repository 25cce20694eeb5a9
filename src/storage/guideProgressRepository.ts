import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

export type GuideProgressRepository = {
  listHeardUnitIds(): Promise<string[]>;
  recordHeardUnit(unitId: string): Promise<void>;
};

export function createGuideProgressRepository(database: SqlDatabase): GuideProgressRepository {
  return {
    async listHeardUnitIds(): Promise<string[]> {
      const rows = await database.queryRows<{ unit_id: string }>("SELECT unit_id FROM heard_unit");
      return rows.map((row) => row.unit_id);
    },

    async recordHeardUnit(unitId: string): Promise<void> {
      await database.runStatement("INSERT OR IGNORE INTO heard_unit (unit_id) VALUES (?)", [
        unitId,
      ]);
    },
  };
}
