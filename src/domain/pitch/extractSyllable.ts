import dropRightWhile from "lodash/dropRightWhile";
import maxBy from "lodash/maxBy";

import { HOP_MS, type PitchFrame } from "./createPitchTracker";
import { findVoicedSegments, measureStrength, type VoicedSegment } from "./findVoicedSegments";
import { isVoice } from "./isVoice";
import { getMedian, interpolateValues } from "./pitchMath";
import { selectForegroundFrames } from "./selectForegroundFrames";

export type SyllableContour = {
  /** One pitch for every `HOP_MS` of the voiced part. */
  semitones: number[];
  /** Whether the voice continues without a measurable pitch, as tone 4 often does. */
  endsInCreak: boolean;
};

/** Long enough to bridge creak in the dip of a rising tone. */
const MAX_GAP_MS = 200;
/** Pitch wanders once the voice has faded this far below its median power. */
const FADE_DB = 15;
const MAX_CREAK_GAP_MS = 30;
const MIN_CREAK_MS = 60;
const MIN_CREAK_FRACTION = 0.25;

function detectFinalCreak(segment: VoicedSegment, foregroundFrames: PitchFrame[]): boolean {
  const voicedEndMs = segment[segment.length - 1].timeMs;
  let soundEndMs = voicedEndMs;
  for (const { timeMs } of foregroundFrames) {
    if (timeMs > soundEndMs && timeMs <= soundEndMs + MAX_CREAK_GAP_MS) soundEndMs = timeMs;
  }
  const syllableMs = soundEndMs - segment[0].timeMs;
  return soundEndMs - voicedEndMs >= Math.max(MIN_CREAK_MS, syllableMs * MIN_CREAK_FRACTION);
}

function trimFade(segment: VoicedSegment): VoicedSegment {
  const thresholdDb = getMedian(segment.map((frame) => frame.powerDb)) - FADE_DB;
  return dropRightWhile(segment, (frame) => frame.powerDb < thresholdDb);
}

function interpolateGaps(segment: VoicedSegment): number[] {
  return segment.flatMap((frame, index) => {
    if (index === segment.length - 1) return [frame.semitones];
    const nextFrame = segment[index + 1];
    const stepCount = (nextFrame.timeMs - frame.timeMs) / HOP_MS;
    return Array.from({ length: stepCount }, (_, step) =>
      interpolateValues([frame.semitones, nextFrame.semitones], step / stepCount),
    );
  });
}

/** Returns the most prominent syllable of a recording, or null when it has no voice. */
export function extractSyllable(frames: readonly PitchFrame[]): SyllableContour | null {
  const foregroundFrames = selectForegroundFrames(frames);
  const segment = maxBy(findVoicedSegments(foregroundFrames, MAX_GAP_MS), measureStrength);
  if (!segment || !isVoice(segment, frames)) return null;

  return {
    semitones: interpolateGaps(trimFade(segment)),
    endsInCreak: detectFinalCreak(segment, foregroundFrames),
  };
}
