import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileTransfer } from "./FileTransfer";

const JSON_MIME_TYPE = "application/json";
/** Android's document providers label a .json file with any of these. */
const PICKABLE_MIME_TYPES = [JSON_MIME_TYPE, "text/*", "application/octet-stream"];

export function createExpoFileTransfer(): FileTransfer {
  return {
    async shareJsonFile(fileName, bytes) {
      // Android can resolve before the receiving app has read the file, so it stays until the next call.
      const directory = new Directory(Paths.cache, "outgoing");
      if (directory.exists) directory.delete();
      directory.create();

      const file = new File(directory, fileName);
      file.write(bytes);
      await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE });
    },

    async pickJsonFile() {
      const result = await getDocumentAsync({
        type: PICKABLE_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      if (result.canceled) return null;

      // The copy has a size even when an Android provider reports none.
      const copy = new File(result.assets[0].uri);
      return { sizeBytes: copy.size, readText: () => copy.text(), deleteCopy: () => copy.delete() };
    },
  };
}
