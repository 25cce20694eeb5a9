import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

export type GuideProgressRepository = {
  listHeardUnitIds(): Promise<string[]>;
  recordHeardUnit(unitId: string): Promise<void>;
  /** Counts the number characters whose tone the learner has ever identified in Tone Practice. */
  countIdentifiedNumbers(): Promise<number>;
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

    async countIdentifiedNumbers(): Promise<number> {
      const [{ rowCount }] = await database.queryRows<{ rowCount: number }>(
        "SELECT count(*) AS rowCount FROM identified_number",
      );
      return rowCount;
    },
  };
}
