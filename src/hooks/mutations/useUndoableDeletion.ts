import type { QueryScope } from "@/src/hooks/queryKeys";
import { useDoubleTapFilter } from "@/src/hooks/ui/useDoubleTapFilter";
import { useToast } from "@/src/hooks/ui/useToast";

import { useStorageMutation } from "./useStorageMutation";

type UndoableDeletionOptions<Target, Snapshot> = {
  /** Resolves with the input for `restoreRecord`, or with null if there was nothing to delete. */
  deleteRecord(target: Target): Promise<Snapshot | null>;
  restoreRecord(snapshot: Snapshot): Promise<void>;
  scope: QueryScope;
  describeDeletion(target: Target): string;
  deleteErrorMessage: string;
  restoreErrorMessage: string;
};

/** Returns a function that deletes a record and offers Undo. */
export function useUndoableDeletion<Target, Snapshot = Target>({
  deleteRecord,
  restoreRecord,
  scope,
  describeDeletion,
  deleteErrorMessage,
  restoreErrorMessage,
}: UndoableDeletionOptions<Target, Snapshot>): (target: Target) => void {
  const showToast = useToast();
  const restoration = useStorageMutation({
    write: restoreRecord,
    scopes: [scope],
    errorMessage: restoreErrorMessage,
  });
  const deletion = useStorageMutation({
    write: deleteRecord,
    scopes: [scope],
    errorMessage: deleteErrorMessage,
    onSuccess(snapshot, target) {
      if (snapshot === null) return;
      showToast({
        message: describeDeletion(target),
        action: { label: "Undo", onPress: () => restoration.mutate(snapshot) },
      });
    },
  });

  // The next row moves under the finger, and deleting it too would replace the first row's Undo.
  return useDoubleTapFilter<Target>(deletion.mutate);
}
