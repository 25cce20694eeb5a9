import { screen } from "@testing-library/react-native";
import noop from "lodash/noop";

import { pressControl, sendEvent, typeText } from "./appDriver";
import type { TestPlatform } from "./createTestPlatform";

export const DICTIONARY_ERROR_TITLE = "The dictionary didn’t open";

/** Makes the copy of dictionary.db fail until the returned spy is restored. */
export function failDictionaryCopy({ dictionaryAsset }: TestPlatform) {
  return jest.spyOn(dictionaryAsset, "copyTo").mockRejectedValue(new Error("ENOSPC"));
}

export function stallDictionaryCopy({ dictionaryAsset }: TestPlatform) {
  jest.spyOn(dictionaryAsset, "copyTo").mockReturnValue(new Promise(noop));
}

export function pressWord(text: string) {
  return sendEvent(screen.getAllByTestId(`word-${text}`)[0], "press");
}

/** Opens `text` in the reader of the Listen tab, which starts Play all. */
export async function readTextAloud(text: string) {
  await pressControl("Listen");
  await typeText("Text to read", text);
  await pressControl("Read aloud");
}
