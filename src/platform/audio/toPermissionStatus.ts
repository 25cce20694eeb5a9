import type { PermissionResponse } from "expo";

import type { PermissionStatus } from "./MicrophonePermission";

/** Android prompts again after a first refusal, whereas iOS never does. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}
