import type { ReactNode } from "react";

import { Icon } from "@/src/components/ui/Icon";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";

/** Marks a row that speaks when tapped. */
export function SpeakerIcon(): ReactNode {
  return useIsVoiceMissing() ? (
    <Icon name="volume-mute" color="textMuted" />
  ) : (
    <Icon name="volume-up" color="primary" />
  );
}
