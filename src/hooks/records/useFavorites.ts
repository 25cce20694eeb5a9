import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Favorite } from "@/src/domain/records/types";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useUndoableDeletion } from "@/src/hooks/mutations/useUndoableDeletion";
import { useServices } from "@/src/hooks/useServices";
import { attachItems, type RecordWithItem } from "@/src/services/favorites/attachItems";

export function useFavoriteItemIds(): ReadonlySet<string> | undefined {
  const { favorites } = useServices().storage;
  return useQuery({
    queryKey: ["favorites", "itemIds"],
    queryFn: async () => new Set((await favorites.listFavorites()).map(({ itemId }) => itemId)),
  }).data;
}

export type FavoriteChange = { itemId: string; isFavorite: boolean };

export function useSetFavorite(): (change: FavoriteChange) => void {
  const { storage, platform } = useServices();
  return useStorageMutation({
    write: ({ itemId, isFavorite }: FavoriteChange) =>
      isFavorite
        ? storage.favorites.saveFavorite({ itemId, createdAt: platform.clock().toISOString() })
        : storage.favorites.deleteFavorite(itemId),
    scopes: ["favorites"],
    errorMessage: "Couldn’t update your favourites.",
  }).mutate;
}

export function useFavoriteList(): UseQueryResult<RecordWithItem<Favorite>[]> {
  const { storage, content } = useServices();
  return useQuery({
    queryKey: ["favorites", "list"],
    queryFn: async () => attachItems(await storage.favorites.listFavorites(), content.items),
  });
}

/** Returns a function that deletes a favourite and offers Undo, which restores its position. */
export function useDeleteFavorite(): (favorite: Favorite) => void {
  const { favorites } = useServices().storage;
  return useUndoableDeletion<Favorite>({
    deleteRecord: (favorite) => favorites.deleteFavorite(favorite.itemId).then(() => favorite),
    restoreRecord: favorites.saveFavorite,
    scope: "favorites",
    describeDeletion: () => "Removed from Favourites.",
    deleteErrorMessage: "Couldn’t remove this favourite.",
    restoreErrorMessage: "Couldn’t restore this favourite.",
  });
}
