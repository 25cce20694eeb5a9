import type { TouchableProps } from "@/src/components/ui/Touchable";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";

/** Disables a playback button in appearance only: its tap then opens the installation steps. */
export function useVoiceButtonProps(): Pick<TouchableProps, "isDimmed" | "accessibilityHint"> {
  return useIsVoiceMissing()
    ? {
        isDimmed: true,
        accessibilityHint: "Unavailable without a Cantonese voice. Shows how to install one.",
      }
    : {};
}
