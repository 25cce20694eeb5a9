import { type ReactNode, useState } from "react";

import { CheckboxRow } from "@/src/components/ui/CheckboxRow";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { SettingsRow } from "@/src/components/ui/SettingsRow";
import { useResetProgress } from "@/src/hooks/records/useResetProgress";
import type { ResetOptions } from "@/src/storage/resetRepository";

export function ResetProgressRow(): ReactNode {
  const resetProgress = useResetProgress();
  const [pendingReset, setPendingReset] = useState<ResetOptions | null>(null);

  return (
    <>
      <SettingsRow
        title="Reset progress"
        icon="trash"
        color="danger"
        onPress={() => setPendingReset({ includesFavoritesAndNotes: false })}
      />
      {pendingReset && (
        <ConfirmDialog
          title="Reset progress?"
          message="This deletes your progress, attempts, recordings, saved words and review schedules. It can’t be undone."
          confirmLabel="Reset"
          onConfirm={() => {
            setPendingReset(null);
            resetProgress(pendingReset);
          }}
          onCancel={() => setPendingReset(null)}
        >
          <CheckboxRow
            label="Also delete favourites and notes"
            isChecked={pendingReset.includesFavoritesAndNotes}
            onChange={(includesFavoritesAndNotes) => setPendingReset({ includesFavoritesAndNotes })}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
