import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Favorite, Note, SavedRecordKind } from "@/src/domain/records/types";
import { attachItems, type RecordWithItem } from "@/src/services/favorites/attachItems";
import { clearNoteDrafts } from "@/src/state/noteDraftsSlice";

import { useAppDispatch } from "./useAppStore";
import { useServices } from "./useServices";
import { useStorageMutation } from "./useStorageMutation";
import { useToast } from "./useToast";

export function useFavoriteList(): UseQueryResult<RecordWithItem<Favorite>[]> {
  const { storage, content } = useServices();
  return useQuery({
    queryKey: ["favorites", "list"],
    queryFn: async () => attachItems(await storage.favorites.listFavorites(), content.items),
  });
}

export function useNoteList(): UseQueryResult<RecordWithItem<Note>[]> {
  const { storage, content } = useServices();
  return useQuery({
    queryKey: ["notes", "list"],
    queryFn: async () => attachItems(await storage.notes.listNotes(), content.items),
  });
}

/** Returns a function that deletes a favourite and offers Undo, which restores its position. */
export function useDeleteFavorite(): (favorite: Favorite) => void {
  const { favorites } = useServices().storage;
  const showToast = useToast();
  const { mutate: restoreFavorite } = useStorageMutation({
    write: favorites.saveFavorite,
    scopes: ["favorites"],
    errorMessage: "Couldn’t restore this favourite.",
  });

  return useStorageMutation({
    write: (favorite: Favorite) => favorites.deleteFavorite(favorite.itemId),
    scopes: ["favorites"],
    errorMessage: "Couldn’t remove this favourite.",
    onSuccess: (_result, favorite) =>
      showToast({
        message: "Removed from Favourites.",
        action: { label: "Undo", onPress: () => restoreFavorite(favorite) },
      }),
  }).mutate;
}

export function useClearSavedRecords(): (kinds: readonly SavedRecordKind[]) => void {
  const { reset } = useServices().storage;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useStorageMutation({
    write: reset.clearSavedRecords,
    scopes: ["favorites", "notes"],
    errorMessage: "Couldn’t clear this list. Nothing was deleted.",
    onSuccess(_result, kinds) {
      if (kinds.includes("note")) dispatch(clearNoteDrafts());
      showToast({ message: "List cleared." });
    },
  }).mutate;
}
