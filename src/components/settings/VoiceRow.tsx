import type { ReactNode } from "react";

import { SettingsRow } from "@/src/components/ui/SettingsRow";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import { useAppSelector } from "@/src/hooks/useAppStore";

import { SAMPLE_GREETING } from "./sampleGreeting";

const STATUSES = {
  available: { description: "Installed. Tap to hear it.", icon: "volume-up", iconColor: "primary" },
  unknown: {
    description: "Tap to check that it works.",
    icon: "volume-up",
    iconColor: "textMuted",
  },
  missing: {
    description: "Not installed. Tap to see how to add it.",
    icon: "volume-mute",
    iconColor: "danger",
  },
} as const;

/** Without a voice, speaking opens the installation steps. */
export function VoiceRow(): ReactNode {
  const availability = useAppSelector((state) => state.voice.availability);
  const { startSpeech } = useSpeech();
  return (
    <SettingsRow
      title="Cantonese voice"
      {...STATUSES[availability]}
      onPress={() => startSpeech(SAMPLE_GREETING)}
    />
  );
}
