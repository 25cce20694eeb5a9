import type { ReactNode } from "react";

import { Notice } from "@/src/components/ui/Notice";
import type { OneTimeNotice } from "@/src/hooks/ui/useOneTimeNotice";

export function NetworkUseNotice({ isVisible, dismissNotice }: OneTimeNotice): ReactNode {
  if (!isVisible) return null;

  return (
    <Notice
      isOnPlayer
      icon="wifi"
      title="This may use the internet"
      message="Your phone may send what you say to a speech service, such as Apple’s or Google’s."
      onDismiss={dismissNotice}
    />
  );
}
