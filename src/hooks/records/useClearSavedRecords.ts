import type { SavedRecordKind } from "@/src/domain/records/types";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useToast } from "@/src/hooks/ui/useToast";
import { useAppDispatch } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import { clearNoteDrafts } from "@/src/state/noteDraftsSlice";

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
