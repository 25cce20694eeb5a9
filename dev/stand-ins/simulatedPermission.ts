import { readScenario, writeScenario } from "@/dev/scenario";
import type { MicrophonePermission } from "@/src/platform/audio/MicrophonePermission";

/** Follows the `permission` scenario, and grants an undetermined permission on request. */
export const simulatedPermission: MicrophonePermission = {
  getPermission: async () => readScenario().permission,
  async requestPermission() {
    const scenario = readScenario();
    if (scenario.permission === "undetermined")
      writeScenario({ ...scenario, permission: "granted" });
    return readScenario().permission;
  },
};
