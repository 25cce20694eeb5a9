import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import { prepareDestinationFile } from "./documentFiles";
import type { BundledAsset } from "./FileStore";

/** `moduleId` is the result of importing the asset file. */
export function createExpoBundledAsset(moduleId: number): BundledAsset {
  const { name, hash } = Asset.fromModule(moduleId);
  if (hash === null) throw new Error(`Asset "${name}" has no hash.`);

  return {
    fingerprint: hash,
    async copyTo(path) {
      // A release build makes no request here: iOS returns the file in the app bundle, and Android
      // extracts the raw resource into the cache directory.
      const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
      if (localUri === null) throw new Error(`Asset "${name}" has no localUri.`);
      await new File(localUri).copy(prepareDestinationFile(path));
    },
  };
}
