import type { ToneSet, ToneWord } from "@/src/domain/content/types";
import type { Tone } from "@/src/domain/jyutping/tones";
import { type RandomSource, shuffleItems } from "@/src/domain/random";

const DRILL_WORD_COUNT = 6;

/** Picks random syllables that have a word in each of `tones`, and lists those words in turn. */
export function selectDrillWords(
  toneSets: ToneSet[],
  tones: readonly Tone[],
  random: RandomSource,
): ToneWord[] {
  const wordGroups = toneSets
    .map(({ words }) => tones.flatMap((tone) => words.find((word) => word.tone === tone) ?? []))
    .filter((words) => words.length === tones.length);
  return shuffleItems(wordGroups, random)
    .slice(0, DRILL_WORD_COUNT / tones.length)
    .flat();
}
