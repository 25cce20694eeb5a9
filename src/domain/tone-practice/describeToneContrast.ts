import type { Tone } from "@/src/domain/jyutping/tones";

/** Keyed by the two tone numbers in ascending order. */
const TONE_CONTRASTS: Record<string, string> = {
  "1-2": "Both end high, but tone 1 starts there and tone 2 climbs.",
  "1-3": "Both are level, but tone 1 is high and tone 3 is in the middle.",
  "1-4": "Tone 1 stays at the top, and tone 4 sinks to the bottom.",
  "1-5": "Tone 1 stays high, and tone 5 starts low and rises a little.",
  "1-6": "Both are level, but tone 1 is high and tone 6 is low.",
  "2-3": "Tone 2 climbs to the top, and tone 3 stays in the middle.",
  "2-4": "Both start low, but tone 2 climbs and tone 4 sinks.",
  "2-5": "Both rise, but tone 2 climbs to the top and tone 5 stops halfway.",
  "2-6": "Both start low, but tone 2 climbs and tone 6 stays level.",
  "3-4": "Tone 3 stays in the middle, and tone 4 sinks to the bottom.",
  "3-5": "Both end in the middle, but tone 3 starts there and tone 5 rises.",
  "3-6": "Both are level, but tone 6 is a small step below tone 3.",
  "4-5": "Both start low, but tone 4 sinks and tone 5 rises a little.",
  "4-6": "Both start low, but tone 4 sinks and tone 6 stays level.",
  "5-6": "Both start low, but tone 5 rises a little and tone 6 stays level.",
};

/** `firstTone` and `secondTone` must differ. */
export function describeToneContrast(firstTone: Tone, secondTone: Tone): string {
  return TONE_CONTRASTS[[firstTone, secondTone].sort().join("-")];
}
