import type { Word } from "@/src/domain/content/types";
import type { Settings } from "@/src/domain/settings/settings";

/** "jyutping" shows the characters with their reading, as the written form of "sound". */
export type Prompt = Settings["reviewPrompt"] | "jyutping";

export function selectPrompt(
  preferredPrompt: Settings["reviewPrompt"],
  word: Word,
  isSoundAvailable: boolean,
): Prompt {
  // A word without a gloss can only be tested on its reading.
  if (word.english === "") return "characters";
  return preferredPrompt === "sound" && !isSoundAvailable ? "jyutping" : preferredPrompt;
}
