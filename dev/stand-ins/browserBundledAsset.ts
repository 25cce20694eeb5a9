import { Asset } from "expo-asset";
import noop from "lodash/noop";

import type { BundledAsset, FileStore } from "@/src/platform/files/FileStore";

export function createBrowserBundledAsset(moduleId: number, files: FileStore): BundledAsset {
  return {
    // Metro gives web assets no hash. A new fingerprint per page load picks up a rebuilt file.
    fingerprint: Date.now().toString(36),
    copyTo: (path) =>
      files.downloadFile(Asset.fromModule(moduleId).uri, path, {
        signal: new AbortController().signal,
        onProgress: noop,
      }),
  };
}
