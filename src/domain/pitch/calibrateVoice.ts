import clamp from "lodash/clamp";
import meanBy from "lodash/meanBy";
import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { type Tone, TONES } from "@/src/domain/jyutping/tones";

import type { PitchFrame } from "./createPitchTracker";
import { extractSyllable } from "./extractSyllable";
import { matchTones, type ToneMatch } from "./matchTones";
import { getMedian, getStandardDeviation } from "./pitchMath";
import {
  createShape,
  getMeanPitch,
  measureShape,
  SHAPE_POINTS,
  type ToneShape,
  TYPICAL_SHAPES,
} from "./toneShape";
import { adaptShape, createTypicalProfile, type VoiceProfile } from "./voiceProfile";

type ToneFit = { profile: VoiceProfile; matches: ToneMatch[]; meanCost: number };

const MIN_UTTERANCE_COUNT = 3;
/** Pitch further than this from the median is creak, an octave error or someone else. */
const MAX_DISTANCE_SEMITONES = 9;
const MEASURED_SCALE_LIMITS = [0.6, 1.6] as const;
/** Wrong tones say little about the width of a voice, so it stays near the typical width. */
const ASSUMED_SCALE_LIMITS = [0.85, 1.25] as const;
const MAX_MEAN_MATCH_COST = 4;
/** Two utterances that differ by less at every point, in normalised pitch, are the same tone. */
const MIN_TONE_DISTANCE = 0.6;
const SETUP_SHAPE_GAIN = 0.5;

function removeOutliers(shapes: ToneShape[]): ToneShape[] {
  const median = getMedian(shapes.map(getMeanPitch));
  const limits = [median - MAX_DISTANCE_SEMITONES, median + MAX_DISTANCE_SEMITONES] as const;
  return shapes
    .filter((shape) => Math.abs(getMeanPitch(shape) - median) <= MAX_DISTANCE_SEMITONES)
    .map((shape) => createShape((point) => clamp(shape[point], ...limits)));
}

/** Tones differ most at their ends. */
function measureSpread(shapes: ToneShape[]): number {
  return getStandardDeviation(shapes.map((shape) => shape.end));
}

/** Finds the range in which the typical `tones` have the mean and spread of `shapes`. */
function estimateRange(
  shapes: ToneShape[],
  tones: readonly Tone[],
  scaleLimits: readonly [number, number],
): VoiceProfile {
  const typicalShapes = tones.map((tone) => TYPICAL_SHAPES[tone]);
  const scale = clamp(measureSpread(shapes) / measureSpread(typicalShapes), ...scaleLimits);
  const centerSemitones =
    meanBy(shapes, getMeanPitch) - scale * meanBy(typicalShapes, getMeanPitch);
  return createTypicalProfile(centerSemitones, scale);
}

function hasRepeatedTone(shapes: ToneShape[], scale: number): boolean {
  const isSameTone = (first: ToneShape, second: ToneShape): boolean =>
    SHAPE_POINTS.every(
      (point) => Math.abs(first[point] - second[point]) < MIN_TONE_DISTANCE * scale,
    );
  return shapes.some((shape, index) =>
    shapes.slice(0, index).some((earlierShape) => isSameTone(shape, earlierShape)),
  );
}

/** Picks one match from each utterance's candidates, no tone twice, at the lowest total cost. */
function assignTones(candidates: ToneMatch[][], usedTones: Tone[] = []): ToneMatch[] {
  if (candidates.length === 0) return [];
  const assignments = candidates[0]
    .filter((match) => !usedTones.includes(match.tone))
    .map((match) => [match, ...assignTones(candidates.slice(1), [...usedTones, match.tone])]);
  return minBy(assignments, (matches) => sumBy(matches, "cost")) ?? [];
}

function fitTones(shapes: ToneShape[], tones: readonly Tone[]): ToneFit {
  const profile = estimateRange(shapes, tones, MEASURED_SCALE_LIMITS);
  const candidates = shapes.map((shape) =>
    matchTones(shape, profile).filter((match) => tones.includes(match.tone)),
  );
  const matches = assignTones(candidates);
  return { profile, matches, meanCost: meanBy(matches, "cost") };
}

function listCombinations(tones: readonly Tone[], size: number): Tone[][] {
  if (size === 0) return [[]];
  return tones.flatMap((tone, index) =>
    listCombinations(tones.slice(index + 1), size - 1).map((others) => [tone, ...others]),
  );
}

/**
 * Learns a voice from one recording of each tone, in any order and however badly said.
 * Returns null when fewer than three recordings have a voice.
 */
export function calibrateVoice(
  recordings: readonly (readonly PitchFrame[])[],
): VoiceProfile | null {
  if (recordings.length > TONES.length) {
    throw new RangeError(
      `recordings.length must be at most ${TONES.length}, but is ${recordings.length}.`,
    );
  }
  const contours = recordings.flatMap((frames) => extractSyllable(frames) ?? []);
  const shapes = removeOutliers(contours.map(measureShape));
  if (shapes.length < MIN_UTTERANCE_COUNT) return null;

  const fits = listCombinations(TONES, shapes.length).map((tones) => fitTones(shapes, tones));
  const [{ profile, matches, meanCost }] = sortBy(fits, "meanCost");
  if (meanCost > MAX_MEAN_MATCH_COST || hasRepeatedTone(shapes, profile.scale)) {
    return estimateRange(shapes, TONES, ASSUMED_SCALE_LIMITS);
  }
  return matches.reduce(
    (adapted, { tone, error }) => adaptShape(adapted, tone, error, SETUP_SHAPE_GAIN),
    profile,
  );
}
