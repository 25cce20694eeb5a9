import type { Favorite } from "@/src/domain/records/types";
import { queryBulkRows } from "@/src/platform/database/queryBulkRows";
import type { SqlDatabase } from "@/src/platform/database/SqlDatabase";

export type FavoriteRepository = {
  /** Newest first. */
  listFavorites(): Promise<Favorite[]>;
  saveFavorite(favorite: Favorite): Promise<void>;
  deleteFavorite(itemId: string): Promise<void>;
};

export function createFavoriteRepository(database: SqlDatabase): FavoriteRepository {
  return {
    listFavorites(): Promise<Favorite[]> {
      return queryBulkRows(
        database,
        ["itemId", "createdAt"],
        "SELECT item_id AS itemId, created_at AS createdAt FROM favorite ORDER BY created_at DESC",
      );
    },

    async saveFavorite({ itemId, createdAt }: Favorite): Promise<void> {
      await database.runStatement(
        "INSERT OR IGNORE INTO favorite (item_id, created_at) VALUES (?, ?)",
        [itemId, createdAt],
      );
    },

    async deleteFavorite(itemId: string): Promise<void> {
      await database.runStatement("DELETE FROM favorite WHERE item_id = ?", [itemId]);
    },
  };
}
