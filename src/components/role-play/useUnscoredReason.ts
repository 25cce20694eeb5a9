import { useOpenAppSettings } from "@/src/hooks/device/useOpenAppSettings";
import type { AttemptRecorder } from "@/src/hooks/recording/useAttemptRecorder";
import type { Permission } from "@/src/hooks/recording/usePermission";

export type UnscoredReason = { message: string; action?: { label: string; onPress(): void } };

/** Returns null while the learner's lines can be scored. */
export function useUnscoredReason(
  { blockingFailure, clearBlockingFailure }: AttemptRecorder,
  { status, requestPermission }: Permission,
): UnscoredReason | null {
  const openAppSettings = useOpenAppSettings();

  if (blockingFailure === "unavailable") {
    return { message: "Not scored: this device can’t recognise Cantonese." };
  }
  if (blockingFailure === "offline") {
    return {
      message: "Not scored: you’re offline.",
      action: { label: "Try again", onPress: clearBlockingFailure },
    };
  }

  const message = "Not scored: Hoi Hau can’t hear you.";
  if (blockingFailure === "permissionDenied" || status === "denied") {
    return { message, action: { label: "Open Settings", onPress: openAppSettings } };
  }
  if (status === "undetermined") {
    return { message, action: { label: "Allow", onPress: requestPermission } };
  }
  return null;
}
