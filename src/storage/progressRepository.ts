import type { Clock } from "@/src/domain/Clock";
import type { ReadingPosition } from "@/src/domain/records/types";
import type { SqlDatabase, SqlExecutor } from "@/src/platform/database/SqlDatabase";

export type ProgressRepository = {
  /** Marks the item opened, now. */
  saveReadingPosition(position: ReadingPosition): Promise<void>;
  /** Most recently opened first. */
  listReadingPositions(limit: number): Promise<ReadingPosition[]>;
  listStudiedItemIds(): Promise<string[]>;
  setItemStudied(itemId: string, isStudied: boolean): Promise<void>;
  /** Marks the item studied once all `segmentCount` segments are played, in any order or visit. */
  recordPlayedSegment(position: ReadingPosition, segmentCount: number): Promise<void>;
};

export function createProgressRepository(database: SqlDatabase, clock: Clock): ProgressRepository {
  async function writeStudied(
    transaction: SqlExecutor,
    itemId: string,
    isStudied: boolean,
  ): Promise<void> {
    await transaction.runStatement(
      `INSERT INTO progress (item_id, studied, last_opened_at) VALUES (?, ?, ?)
       ON CONFLICT (item_id) DO UPDATE SET studied = excluded.studied`,
      [itemId, Number(isStudied), clock().toISOString()],
    );
    // Otherwise, replaying one segment of an unmarked item would mark it again.
    await transaction.runStatement("DELETE FROM played_segment WHERE item_id = ?", [itemId]);
  }

  return {
    async saveReadingPosition({ itemId, segmentIndex }: ReadingPosition): Promise<void> {
      await database.runStatement(
        `INSERT INTO progress (item_id, last_opened_at, last_segment_index) VALUES (?, ?, ?)
         ON CONFLICT (item_id) DO UPDATE SET
           last_opened_at = excluded.last_opened_at,
           last_segment_index = excluded.last_segment_index`,
        [itemId, clock().toISOString(), segmentIndex],
      );
    },

    listReadingPositions(limit: number): Promise<ReadingPosition[]> {
      return database.queryRows(
        `SELECT item_id AS itemId, last_segment_index AS segmentIndex FROM progress
         ORDER BY last_opened_at DESC LIMIT ?`,
        [limit],
      );
    },

    async listStudiedItemIds(): Promise<string[]> {
      const [{ itemIds }] = await database.queryRows<{ itemIds: string }>(
        "SELECT json_group_array(item_id) AS itemIds FROM progress WHERE studied",
      );
      return JSON.parse(itemIds);
    },

    setItemStudied(itemId: string, isStudied: boolean): Promise<void> {
      return database.runTransaction((transaction) => writeStudied(transaction, itemId, isStudied));
    },

    recordPlayedSegment(
      { itemId, segmentIndex }: ReadingPosition,
      segmentCount: number,
    ): Promise<void> {
      return database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          "INSERT OR IGNORE INTO played_segment (item_id, segment_index) VALUES (?, ?)",
          [itemId, segmentIndex],
        );
        const [{ playedCount }] = await transaction.queryRows<{ playedCount: number }>(
          "SELECT count(*) AS playedCount FROM played_segment WHERE item_id = ? AND segment_index < ?",
          [itemId, segmentCount],
        );
        if (playedCount === segmentCount) await writeStudied(transaction, itemId, true);
      });
    },
  };
}
