import maxBy from "lodash/maxBy";
import sumBy from "lodash/sumBy";

import type { PitchFrame } from "./createPitchTracker";
import { findVoicedRuns, type VoicedFrame, type VoicedRun } from "./findVoicedRuns";
import { OCTAVE_SEMITONES } from "./pitchMath";

/** Runs that continue each other's pitch, such as the parts of a syllable around some creak. */
export type VoicedSegment = VoicedFrame[];

const MAX_JOIN_SEMITONES = 2;
const MAX_GLIDE_SEMITONES_PER_MS = 0.06;
const MAX_GLIDE_SEMITONES = 4.5;

/** Weighs duration above loudness, so that a quiet vowel outweighs a loud click. */
export function measureStrength(frames: readonly VoicedFrame[]): number {
  return sumBy(frames, (frame) => frame.clarity * 10 ** (frame.powerDb / 40));
}

/** Returns `run` in the octave that continues `edge`, or null when it continues it in none. */
function alignRun(run: VoicedRun, edge: VoicedFrame, maxGapMs: number): VoicedRun | null {
  const nearestFrame = run[0].timeMs > edge.timeMs ? run[0] : run[run.length - 1];
  const gapMs = Math.abs(nearestFrame.timeMs - edge.timeMs);
  if (gapMs > maxGapMs) return null;

  const jump = nearestFrame.semitones - edge.semitones;
  const maxGlide = Math.min(MAX_GLIDE_SEMITONES, gapMs * MAX_GLIDE_SEMITONES_PER_MS);
  if (Math.abs(jump) <= MAX_JOIN_SEMITONES + maxGlide) return run;

  const octaveError = Math.sign(jump) * OCTAVE_SEMITONES;
  if (Math.abs(jump - octaveError) > MAX_JOIN_SEMITONES) return null;
  return run.map((frame) => ({ ...frame, semitones: frame.semitones - octaveError }));
}

/** Extends the strongest run in both directions, then repeats on the runs outside the result. */
function joinRuns(runs: VoicedRun[], maxGapMs: number): VoicedSegment[] {
  const strongestRun = maxBy(runs, measureStrength);
  if (!strongestRun) return [];

  const strongestIndex = runs.indexOf(strongestRun);
  const segment = [...strongestRun];
  for (const run of runs.slice(strongestIndex + 1)) {
    segment.push(...(alignRun(run, segment[segment.length - 1], maxGapMs) ?? []));
  }
  for (const run of runs.slice(0, strongestIndex).reverse()) {
    segment.unshift(...(alignRun(run, segment[0], maxGapMs) ?? []));
  }

  const earlierRuns = runs.filter((run) => run[0].timeMs < segment[0].timeMs);
  const laterRuns = runs.filter((run) => run[0].timeMs > segment[segment.length - 1].timeMs);
  return [...joinRuns(earlierRuns, maxGapMs), segment, ...joinRuns(laterRuns, maxGapMs)];
}

export function findVoicedSegments(
  frames: readonly PitchFrame[],
  maxGapMs: number,
): VoicedSegment[] {
  return joinRuns(findVoicedRuns(frames), maxGapMs);
}
