import type { ReactNode } from "react";

import { Notice } from "@/src/components/ui/Notice";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useOneTimeNotice } from "@/src/hooks/ui/useOneTimeNotice";
import { useAppDispatch } from "@/src/hooks/useAppStore";
import { openVoiceHelp } from "@/src/state/voiceSlice";

export function VoiceBanner({ isOnPlayer }: { isOnPlayer?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const { isVisible, dismissNotice } = useOneTimeNotice("voiceBannerShown", useIsVoiceMissing());
  if (!isVisible) return null;

  return (
    <Notice
      isOnPlayer={isOnPlayer}
      icon="volume-mute"
      title="No Cantonese voice on this phone"
      message="Install one to hear the lessons. It’s free and works offline."
      action={{ label: "Show me how", onPress: () => dispatch(openVoiceHelp()) }}
      onDismiss={dismissNotice}
    />
  );
}
