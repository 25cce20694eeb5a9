import type { Voice } from "expo-speech";
import sortBy from "lodash/sortBy";

const CANTONESE_LANGUAGE = /^(yue|zh[-_](hant[-_])?hk)($|[-_])/i;

/** Prefers a voice that works offline, which Google marks in the identifier, then higher quality. */
export function selectCantoneseVoice(voices: Voice[]): Voice | null {
  const rankedVoices = sortBy(
    voices.filter((voice) => CANTONESE_LANGUAGE.test(voice.language)),
    (voice) => voice.identifier.endsWith("-network"),
    (voice) => !voice.identifier.endsWith("-local"),
    (voice) => voice.quality !== "Enhanced",
  );
  return rankedVoices[0] ?? null;
}
