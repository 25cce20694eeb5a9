import { HOP_MS, type PitchFrame } from "./createPitchTracker";
import { convertToSemitones } from "./pitchMath";

export type VoicedFrame = Omit<PitchFrame, "frequencyHz"> & { semitones: number };

/** Consecutive periodic frames whose pitch moves no faster than a voice can. */
export type VoicedRun = VoicedFrame[];

/** A run needs one frame this clear, and continues through frames above `MIN_CLARITY`. */
export const CLEAR_FRAME_CLARITY = 0.85;
const MIN_CLARITY = 0.65;
const MAX_STEP_SEMITONES = 1.5;
const MIN_RUN_FRAME_COUNT = 4;

export function findVoicedRuns(frames: readonly PitchFrame[]): VoicedRun[] {
  const runs: VoicedRun[] = [];
  let previous: VoicedFrame | undefined;
  for (const { timeMs, frequencyHz, clarity, powerDb } of frames) {
    if (clarity < MIN_CLARITY) continue;
    const current = { timeMs, clarity, powerDb, semitones: convertToSemitones(frequencyHz) };
    const isContinuous =
      previous !== undefined &&
      current.timeMs - previous.timeMs === HOP_MS &&
      Math.abs(current.semitones - previous.semitones) <= MAX_STEP_SEMITONES;
    if (isContinuous) runs[runs.length - 1].push(current);
    else runs.push([current]);
    previous = current;
  }
  return runs.filter(
    (run) =>
      run.length >= MIN_RUN_FRAME_COUNT &&
      run.some((frame) => frame.clarity >= CLEAR_FRAME_CLARITY),
  );
}
