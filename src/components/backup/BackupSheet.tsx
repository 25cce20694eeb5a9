import type { ReactNode } from "react";

import { Sheet } from "@/src/components/ui/Sheet";
import type { BackupControls } from "@/src/hooks/records/useBackup";

import { describeMergeResult, FAILURE_MESSAGES } from "./backupMessages";
import { BackupOutcome } from "./BackupOutcome";
import { BackupPreview } from "./BackupPreview";

function renderContent({
  state,
  isRestoring,
  restoreBackup,
  resetState,
}: BackupControls): ReactNode {
  switch (state.status) {
    case "picked":
      return (
        <BackupPreview
          backup={state.backup}
          isRestoring={isRestoring}
          onRestore={() => restoreBackup(state.backup)}
          onClose={resetState}
        />
      );
    case "restored":
      return (
        <BackupOutcome
          {...describeMergeResult(state.result)}
          color="success"
          onClose={resetState}
        />
      );
    case "failed":
      return (
        <BackupOutcome {...FAILURE_MESSAGES[state.failure]} color="danger" onClose={resetState} />
      );
    default:
      return null;
  }
}

export function BackupSheet({ controls }: { controls: BackupControls }): ReactNode {
  const content = renderContent(controls);
  return content ? <Sheet onClose={controls.resetState}>{content}</Sheet> : null;
}
