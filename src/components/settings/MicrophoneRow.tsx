import type { ReactNode } from "react";

import { SettingsRow } from "@/src/components/ui/SettingsRow";
import { useOpenAppSettings } from "@/src/hooks/device/useOpenAppSettings";
import { usePermission } from "@/src/hooks/recording/usePermission";
import { useServices } from "@/src/hooks/useServices";

const STATUSES = {
  pending: { description: "Checking…", icon: "microphone", iconColor: "textMuted" },
  granted: {
    description: "Allowed. Only on while you record.",
    icon: "microphone",
    iconColor: "primary",
  },
  undetermined: {
    description: "Needed for speaking. Tap to allow it.",
    icon: "microphone",
    iconColor: "textMuted",
  },
  denied: {
    description: "Turned off. Tap to allow it in your phone’s settings.",
    icon: "microphone-slash",
    iconColor: "danger",
  },
  recognitionDenied: {
    description: "Speech recognition is turned off. Tap to allow it in your phone’s settings.",
    icon: "microphone-slash",
    iconColor: "danger",
  },
} as const;

export function MicrophoneRow(): ReactNode {
  const { microphone, recognizer } = useServices().platform;
  const openAppSettings = useOpenAppSettings();
  const { status, requestPermission } = usePermission(microphone);
  // iOS has a separate permission for speech recognition.
  const isRecognitionDenied = usePermission(recognizer).status === "denied";
  const displayStatus = status === "granted" && isRecognitionDenied ? "recognitionDenied" : status;

  return (
    <SettingsRow
      title="Microphone"
      {...STATUSES[displayStatus ?? "pending"]}
      onPress={() => (status === "undetermined" ? requestPermission() : openAppSettings())}
    />
  );
}
