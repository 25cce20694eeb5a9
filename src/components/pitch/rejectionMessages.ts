import { getPermissionExplanations } from "@/src/components/player/permissionExplanations";
import type { PlayerMessageProps } from "@/src/components/player/PlayerMessage";
import { RECORDING_FAILURE_MESSAGES } from "@/src/components/player/recordingFailureMessages";
import type { RejectionReason } from "@/src/hooks/recording/useVoiceCapture";

export const REJECTION_MESSAGES: Record<RejectionReason, PlayerMessageProps> = {
  ...RECORDING_FAILURE_MESSAGES,
  noVoice: {
    icon: "comment-slash",
    title: "We didn’t hear a voice",
    message: "Speak closer to your phone, or find somewhere quieter.",
  },
  permissionDenied: getPermissionExplanations("microphone").denied,
};
