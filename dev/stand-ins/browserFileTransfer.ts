import noop from "lodash/noop";

import { readScenario } from "@/dev/scenario";
import type { FileTransfer } from "@/src/platform/files/FileTransfer";

import { showSimulationLabel } from "./simulationLabel";

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.onchange = () => resolve(input.files?.item(0) ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function checkAccess(): Promise<void> {
  if (readScenario().fileTransfer === "failing") {
    throw new Error('The fileTransfer scenario is "failing".');
  }
}

export function createBrowserFileTransfer(): FileTransfer {
  return {
    async shareJsonFile(fileName, bytes) {
      await checkAccess();
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: "application/json" }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      showSimulationLabel("A phone would open its share sheet");
    },

    async pickJsonFile() {
      const file = await chooseFile();
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readText: () => checkAccess().then(() => file.text()),
        deleteCopy: noop,
      };
    },
  };
}
