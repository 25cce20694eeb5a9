import type { ReactNode } from "react";

import { Notice } from "@/src/components/ui/Notice";
import { formatCount } from "@/src/domain/formatCount";
import type { AttemptSaving } from "@/src/hooks/recording/useAttemptSaving";

export function UnsavedAttemptsNotice({ saving }: { saving: AttemptSaving }): ReactNode {
  if (saving.unsavedCount === 0) return null;

  return (
    <Notice
      isOnPlayer
      icon="exclamation-circle"
      color="danger"
      title={`${formatCount(saving.unsavedCount, "attempt")} not saved`}
      message="Free some space, then save before you go back."
      action={{ label: "Save again", onPress: saving.retrySave }}
    />
  );
}
