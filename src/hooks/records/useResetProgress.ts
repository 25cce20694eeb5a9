import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useToast } from "@/src/hooks/ui/useToast";
import { useAppDispatch } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import { deleteAllRecordings } from "@/src/services/files/recordingFiles";
import { clearNoteDrafts } from "@/src/state/noteDraftsSlice";
import type { ResetOptions } from "@/src/storage/resetRepository";

export function useResetProgress(): (options: ResetOptions) => void {
  const { storage, platform } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useStorageMutation({
    async write(options: ResetOptions) {
      await storage.reset.resetProgress(options);
      await deleteAllRecordings(platform.files);
    },
    scopes: ["favorites", "history", "notes", "progress", "review"],
    errorMessage: "Couldn’t reset your progress. Nothing was deleted.",
    onSuccess(_result, { includesFavoritesAndNotes }) {
      if (includesFavoritesAndNotes) dispatch(clearNoteDrafts());
      showToast({ message: "Your progress has been reset." });
    },
  }).mutate;
}
