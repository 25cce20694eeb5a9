import noop from "lodash/noop";

import { readScenario } from "@/dev/scenario";
import type { BundledAsset } from "@/src/platform/files/FileStore";

/** Affects the copy that the app makes on first use of the dictionary. */
export function applyDictionaryScenario(asset: BundledAsset): BundledAsset {
  return {
    ...asset,
    async copyTo(path) {
      const { dictionary } = readScenario();
      if (dictionary === "failing") throw new Error('The dictionary scenario is "failing".');
      return dictionary === "stalled" ? new Promise(noop) : asset.copyTo(path);
    },
  };
}
