import type { SavedRecordKind } from "@/src/domain/records/types";
import { clearNoteDrafts } from "@/src/state/noteDraftsSlice";

import { useAppDispatch } from "./useAppStore";
import { useServices } from "./useServices";
import { useStorageMutation } from "./useStorageMutation";
import { useToast } from "./useToast";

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
