import sortBy from "lodash/sortBy";

import type { Tone } from "@/src/domain/jyutping/tones";

import type { PitchFrame } from "./createPitchTracker";
import { extractSyllable, type SyllableContour } from "./extractSyllable";
import { matchTones } from "./matchTones";
import { measureShape, type ToneShape } from "./toneShape";
import type { VoiceProfile } from "./voiceProfile";

export type ToneVerdict = {
  /** One tone; two, the likelier first, when it lies between them; none when it is unlike any. */
  tones: Tone[];
  /** What was said, in semitones. */
  shape: ToneShape;
};

/** A second tone is reported when it is at least a third as likely as the first. */
const BETWEEN_COST_MARGIN = Math.log(3);
const MAX_MATCH_COST = 15;

const CHECKED_SYLLABLE = /[ptk]\d?$/;
/** Syllables that end in p, t or k take tones 1, 3 and 6, and the others only rarely. */
const CHECKED_PRIOR_COSTS: Record<Tone, number> = { 1: 0, 2: 2, 3: 0, 4: 3, 5: 4, 6: 0 };
const CREAKY_TONE_4_PRIOR_COST = -3;

function getPriorCost(tone: Tone, syllable: string, contour: SyllableContour): number {
  // A checked syllable ends in a glottal closure, so its creak says nothing about the tone.
  if (CHECKED_SYLLABLE.test(syllable)) return CHECKED_PRIOR_COSTS[tone];
  return tone === 4 && contour.endsInCreak ? CREAKY_TONE_4_PRIOR_COST : 0;
}

/**
 * Identifies the tone in a recording of the Jyutping `syllable`, whose tone digit, if any, is
 * ignored. Returns null for silence, hum and noise.
 */
export function classifyTone(
  frames: readonly PitchFrame[],
  syllable: string,
  profile: VoiceProfile,
): ToneVerdict | null {
  const contour = extractSyllable(frames);
  if (!contour) return null;

  const shape = measureShape(contour);
  const candidates = matchTones(shape, profile).map(({ tone, cost }) => ({
    tone,
    cost: cost + getPriorCost(tone, syllable, contour),
  }));
  const [best, runnerUp] = sortBy(candidates, "cost");
  if (best.cost > MAX_MATCH_COST) return { tones: [], shape };

  const isBetween = runnerUp.cost - best.cost < BETWEEN_COST_MARGIN;
  return { tones: isBetween ? [best.tone, runnerUp.tone] : [best.tone], shape };
}
