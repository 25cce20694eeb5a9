import { readScenario, writeScenario } from "@/dev/scenario";
import type {
  MicrophonePermission,
  PermissionStatus,
} from "@/src/platform/audio/MicrophonePermission";

/** "dismissed" simulates a system prompt that the learner closes without answering. */
async function getPermission(): Promise<PermissionStatus> {
  const { permission } = readScenario();
  return permission === "dismissed" ? "undetermined" : permission;
}

/** Follows the `permission` scenario, and grants an undetermined permission on request. */
export const simulatedPermission: MicrophonePermission = {
  getPermission,
  requestPermission() {
    const scenario = readScenario();
    if (scenario.permission === "undetermined")
      writeScenario({ ...scenario, permission: "granted" });
    return getPermission();
  },
};
