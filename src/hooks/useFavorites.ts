import { useQuery } from "@tanstack/react-query";

import { useServices } from "./useServices";
import { useStorageMutation } from "./useStorageMutation";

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
