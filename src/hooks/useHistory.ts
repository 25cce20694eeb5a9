import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { HistoryCursor, HistoryEntry, HistoryPage } from "@/src/domain/history/types";
import { deleteAllRecordings } from "@/src/services/files/recordingFiles";
import {
  type DeletedEntry,
  deleteHistoryEntry,
  restoreHistoryEntry,
} from "@/src/services/history/deleteHistoryEntry";
import { loadHistoryPage } from "@/src/services/history/loadHistoryPage";

import { useServices } from "./useServices";
import { useStorageMutation } from "./useStorageMutation";
import { useToast } from "./useToast";

function flattenPages({ pages }: InfiniteData<HistoryPage>): HistoryEntry[] {
  return pages.flatMap((page) => page.entries);
}

export function useHistoryEntries(): UseInfiniteQueryResult<HistoryEntry[]> {
  const { storage, content } = useServices();
  return useInfiniteQuery({
    queryKey: ["history", "entries"],
    queryFn: ({ pageParam: cursor }) =>
      loadHistoryPage({ history: storage.history, items: content.items }, cursor),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    // Otherwise, reopening History would reload every page of the previous visit.
    gcTime: 0,
  });
}

/** Returns a function that deletes an entry with its recording and offers Undo. */
export function useDeleteHistoryEntry(): (entry: HistoryEntry) => void {
  const { storage, platform } = useServices();
  const stores = { history: storage.history, files: platform.files };
  const showToast = useToast();
  const { mutate: restoreEntry } = useStorageMutation({
    write: (deletedEntry: DeletedEntry) => restoreHistoryEntry(stores, deletedEntry),
    scopes: ["history"],
    errorMessage: "Couldn’t restore this entry.",
  });

  return useStorageMutation({
    write: (entry: HistoryEntry) => deleteHistoryEntry(stores, entry),
    scopes: ["history"],
    errorMessage: "Couldn’t delete this entry.",
    onSuccess(deletedEntry) {
      if (!deletedEntry) return;
      showToast({
        message: "Deleted from History.",
        action: { label: "Undo", onPress: () => restoreEntry(deletedEntry) },
      });
    },
  }).mutate;
}

export function useClearHistory(): () => void {
  const { storage, platform } = useServices();
  const showToast = useToast();
  return useStorageMutation({
    async write() {
      await storage.reset.clearHistory();
      await deleteAllRecordings(platform.files);
    },
    scopes: ["history"],
    errorMessage: "Couldn’t clear your history. Nothing was deleted.",
    onSuccess: () => showToast({ message: "History cleared." }),
  }).mutate;
}
