import { Platform } from "react-native";

import type { PlayerMessageProps } from "./PlayerMessage";

/** The AppPlatform member whose permission is needed. */
export type AudioInput = "recognizer" | "microphone";

type Explanations = Record<"undetermined" | "denied", PlayerMessageProps>;

const MICROPHONE_EXPLANATIONS: Explanations = {
  undetermined: {
    icon: "microphone",
    title: "Let Hoi Hau hear you",
    message:
      "To check how you sound, Hoi\u00A0Hau needs your microphone. It only listens while you record.",
  },
  denied: {
    icon: "microphone-slash",
    title: "Hoi Hau can’t hear you",
    message: "To check how you sound, allow the microphone for Hoi\u00A0Hau in Settings.",
  },
};

const IOS_RECOGNIZER_EXPLANATIONS: Explanations = {
  undetermined: {
    ...MICROPHONE_EXPLANATIONS.undetermined,
    message:
      "To check how you sound, Hoi\u00A0Hau needs speech recognition and your microphone, so you’ll be asked twice. It only listens while you record.",
  },
  denied: {
    ...MICROPHONE_EXPLANATIONS.denied,
    message:
      "To check how you sound, allow both the microphone and speech recognition for Hoi\u00A0Hau in Settings.",
  },
};

export function needsSpeechPermission(input: AudioInput): boolean {
  return input === "recognizer" && Platform.OS === "ios";
}

export function getPermissionExplanations(input: AudioInput): Explanations {
  return needsSpeechPermission(input) ? IOS_RECOGNIZER_EXPLANATIONS : MICROPHONE_EXPLANATIONS;
}
