import type { ReactNode } from "react";

import { Notice } from "@/src/components/ui/Notice";
import { formatCount } from "@/src/domain/formatCount";
import type { AttemptSaving } from "@/src/hooks/recording/useAttemptSaving";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

export function UnsavedAttemptsNotice({ saving }: { saving: AttemptSaving }): ReactNode {
  const { unsavedCount, retrySave } = saving;
  const title = unsavedCount > 0 ? `${formatCount(unsavedCount, "attempt")} not saved` : null;
  useAnnouncement(title);
  if (title === null) return null;

  return (
    <Notice
      isOnPlayer
      icon="exclamation-circle"
      color="danger"
      title={title}
      message="Free some space, then save before you go back."
      action={{ label: "Save again", onPress: retrySave }}
    />
  );
}
