import noop from "lodash/noop";

import { readScenario } from "@/dev/scenario";
import type { Device } from "@/src/platform/device/Device";

import { showSimulationLabel } from "./simulationLabel";

export function createBrowserDevice(): Device {
  return {
    playHaptic: noop,
    keepScreenAwake: () => noop,
    observeScreenReader(listener) {
      const reportState = (): void => listener(readScenario().screenReader === "on");
      reportState();
      window.addEventListener("storage", reportState);
      return () => window.removeEventListener("storage", reportState);
    },
    openAppSettings: async () => showSimulationLabel("A phone would open its Settings app"),
    openUrl: async (url) => void window.open(url, "_blank", "noopener"),
    readClipboardText: () => navigator.clipboard.readText(),
  };
}
