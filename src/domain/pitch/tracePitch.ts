import clamp from "lodash/clamp";
import maxBy from "lodash/maxBy";
import mean from "lodash/mean";

import { HOP_MS, type PitchFrame } from "./createPitchTracker";
import { extractSyllable } from "./extractSyllable";
import { findVoicedSegments, measureStrength, type VoicedSegment } from "./findVoicedSegments";
import { isVoice } from "./isVoice";
import { getMedian, sliceByFraction } from "./pitchMath";
import { selectForegroundFrames } from "./selectForegroundFrames";
import { getMeanPitch, ONSET_FRACTION } from "./toneShape";
import { createTypicalProfile, normalizePitch, type VoiceProfile } from "./voiceProfile";

export type TracePoint = {
  timeMs: number;
  /** On the five-level scale, which a voice may overshoot: from 0.5 to 5.5. */
  level: number;
};

export type SyllablePoint = TracePoint & {
  /** Horizontal position over the target contour, from 0 to 1. */
  position: number;
};

const LEVEL_LIMITS = [0.5, 5.5] as const;
/** In normalised pitch. Keeps the levels in order for a speaker who merges two tones. */
const MIN_LEVEL_STEP = 1;
const SMOOTHING_RADIUS = 2;
const MAX_LINE_GAP_MS = 40;
/** The median of speech in all six tones, in normalised pitch. */
const TYPICAL_LINE_PITCH = -1;
/** A stretch further than this from a line's median pitch is creak or an octave error. */
const MAX_LINE_DISTANCE_SEMITONES = 10;

/** The five levels are unevenly spaced, so tones 1, 3, 6 and 4 anchor levels 5, 3, 2 and 1. */
function createLevelScale(profile: VoiceProfile): (semitones: number) => number {
  const { shapes } = profile;
  const level3 = getMeanPitch(shapes[3]);
  const level5 = Math.max(getMeanPitch(shapes[1]), level3 + 2 * MIN_LEVEL_STEP);
  const level2 = Math.min(getMeanPitch(shapes[6]), level3 - MIN_LEVEL_STEP);
  const level1 = Math.min(shapes[4].trough, shapes[4].end, level2 - MIN_LEVEL_STEP);

  return (semitones) => {
    const pitch = normalizePitch(semitones, profile);
    if (pitch >= level3) return 3 + (2 * (pitch - level3)) / (level5 - level3);
    if (pitch >= level2) return 2 + (pitch - level2) / (level3 - level2);
    return 1 + (pitch - level1) / (level2 - level1);
  };
}

function convertToLevels(semitones: number[], profile: VoiceProfile): number[] {
  const getLevel = createLevelScale(profile);
  return semitones.map((_, index) => {
    const startIndex = Math.max(0, index - SMOOTHING_RADIUS);
    const smoothedPitch = mean(semitones.slice(startIndex, index + SMOOTHING_RADIUS + 1));
    return clamp(getLevel(smoothedPitch), ...LEVEL_LIMITS);
  });
}

function getPitches(segment: VoicedSegment): number[] {
  return segment.map((frame) => frame.semitones);
}

/**
 * A native rising tone stays low and then rises quickly, whereas its target is a straight line.
 * Each level of rise therefore gets as much width as the whole duration does.
 */
function computePositions(levels: number[]): number[] {
  const distances = [0];
  for (let index = 1; index < levels.length; index++) {
    const rise = Math.max(0, levels[index] - levels[index - 1]);
    distances.push(distances[index - 1] + 1 / levels.length + rise);
  }
  return distances.map((distance) => distance / distances[distances.length - 1]);
}

/** Returns the syllable so far, timed from its own start. Empty while there is no voice. */
export function traceSyllable(
  frames: readonly PitchFrame[],
  profile: VoiceProfile,
): SyllablePoint[] {
  const semitones = extractSyllable(frames)?.semitones ?? [];
  const levels = convertToLevels(sliceByFraction(semitones, ONSET_FRACTION, 1), profile);
  const positions = computePositions(levels);
  return levels.map((level, index) => ({
    timeMs: index * HOP_MS,
    level,
    position: positions[index],
  }));
}

/**
 * Returns one polyline for each voiced stretch of a spoken line, timed from the start of the
 * recording. Without a `profile`, the scale is centred on the line itself.
 */
export function traceLine(
  frames: readonly PitchFrame[],
  profile: VoiceProfile | null,
): TracePoint[][] {
  const segments = findVoicedSegments(selectForegroundFrames(frames), MAX_LINE_GAP_MS);
  const strongestSegment = maxBy(segments, measureStrength);
  if (!strongestSegment || !isVoice(strongestSegment, frames)) return [];

  const linePitch = getMedian(segments.flatMap(getPitches));
  const lineProfile = profile ?? createTypicalProfile(linePitch - TYPICAL_LINE_PITCH, 1);
  return segments.flatMap((segment) => {
    const pitches = getPitches(segment);
    if (Math.abs(getMedian(pitches) - linePitch) > MAX_LINE_DISTANCE_SEMITONES) return [];
    const levels = convertToLevels(pitches, lineProfile);
    return [segment.map(({ timeMs }, index) => ({ timeMs, level: levels[index] }))];
  });
}
