import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { HistoryCursor, HistoryEntry, HistoryPage } from "@/src/domain/history/types";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useUndoableDeletion } from "@/src/hooks/mutations/useUndoableDeletion";
import { useToast } from "@/src/hooks/ui/useToast";
import { useServices } from "@/src/hooks/useServices";
import { deleteAllRecordings } from "@/src/services/files/recordingFiles";
import {
  type DeletedEntry,
  deleteHistoryEntry,
  restoreHistoryEntry,
} from "@/src/services/history/deleteHistoryEntry";
import { loadHistoryPage } from "@/src/services/history/loadHistoryPage";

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
  return useUndoableDeletion<HistoryEntry, DeletedEntry>({
    deleteRecord: (entry) => deleteHistoryEntry(stores, entry),
    restoreRecord: (deletedEntry) => restoreHistoryEntry(stores, deletedEntry),
    scope: "history",
    describeDeletion: () => "Deleted from History.",
    deleteErrorMessage: "Couldn’t delete this entry.",
    restoreErrorMessage: "Couldn’t restore this entry.",
  });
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
