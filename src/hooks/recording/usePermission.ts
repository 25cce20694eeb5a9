import { useState } from "react";

import { useForegroundEffect } from "@/src/hooks/device/useForegroundEffect";
import type {
  MicrophonePermission,
  PermissionStatus,
} from "@/src/platform/audio/MicrophonePermission";

export type Permission = {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  /** Shows the system's prompt, if the system still allows one. Never rejects. */
  requestPermission(): Promise<PermissionStatus>;
};

/** Checks again on every return to the foreground, because the learner may have been to Settings. */
export function usePermission(permission: MicrophonePermission): Permission {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useForegroundEffect(() =>
    permission.getPermission().then(setStatus, () => setStatus("undetermined")),
  );

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await permission.requestPermission().catch(() => "denied" as const);
    setStatus(newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
