import sumBy from "lodash/sumBy";

import { type Tone, TONES } from "@/src/domain/jyutping/tones";

import { createShape, SHAPE_POINTS, subtractShapes, type ToneShape } from "./toneShape";
import { normalizeShape, type VoiceProfile } from "./voiceProfile";

export type ToneMatch = {
  tone: Tone;
  /** The utterance minus the speaker's `tone`, in normalised pitch. */
  error: ToneShape;
  /** 0 for a perfect match. Each unit makes `tone` e times less likely. */
  cost: number;
};

/** Standard deviation of a whole syllable's height between repetitions, in normalised pitch. */
const HEIGHT_DEVIATION = 0.7;

/** Standard deviations of each point, once the syllable's height is accounted for. */
const LEVEL_TONE_DEVIATIONS: ToneShape = { start: 0.8, trough: 0.45, end: 0.6 };
const POINT_DEVIATIONS: Record<Tone, ToneShape> = {
  1: LEVEL_TONE_DEVIATIONS,
  2: { start: 1, trough: 0.5, end: 0.9 },
  3: LEVEL_TONE_DEVIATIONS,
  4: { start: 1, trough: 0.5, end: 0.7 },
  5: { start: 1, trough: 0.5, end: 0.6 },
  6: LEVEL_TONE_DEVIATIONS,
};

/**
 * Returns the Gaussian negative log-likelihood, without its constant, of missing `tone` by `error`.
 * An error that all three points share is one error of height, so it is counted once.
 */
function measureCost(error: ToneShape, tone: Tone): number {
  const weights = createShape((point) => POINT_DEVIATIONS[tone][point] ** -2);
  const heightWeight = HEIGHT_DEVIATION ** -2;
  const heightError =
    sumBy(SHAPE_POINTS, (point) => weights[point] * error[point]) /
    (sumBy(SHAPE_POINTS, (point) => weights[point]) + heightWeight);
  const shapeCost = sumBy(
    SHAPE_POINTS,
    (point) => weights[point] * (error[point] - heightError) ** 2,
  );
  return (heightWeight * heightError ** 2 + shapeCost) / 2;
}

/** Compares `shape`, in semitones, with each of the speaker's six tones. */
export function matchTones(shape: ToneShape, profile: VoiceProfile): ToneMatch[] {
  const normalizedShape = normalizeShape(shape, profile);
  return TONES.map((tone) => {
    const error = subtractShapes(normalizedShape, profile.shapes[tone]);
    return { tone, error, cost: measureCost(error, tone) };
  });
}
