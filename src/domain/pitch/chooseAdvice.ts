import { type Tone, TONE_CONTOURS } from "@/src/domain/jyutping/tones";

import type { ToneVerdict } from "./classifyTone";
import { getMeanPitch, subtractShapes, type ToneShape } from "./toneShape";
import { normalizeShape, type VoiceProfile } from "./voiceProfile";

export type ToneAdvice =
  | "startHigher"
  | "startLower"
  | "finishHigher"
  | "finishLower"
  | "speakHigher"
  | "speakLower"
  | "keepLevel";

/** In normalised pitch. Level tones decline a little by nature, so a fall has more tolerance. */
const MAX_LEVEL_RISE = 1.2;
const MAX_LEVEL_FALL = 2;

function adviseLevelTone(shape: ToneShape, error: ToneShape): ToneAdvice {
  const rise = shape.end - shape.start;
  if (rise > MAX_LEVEL_RISE || rise < -MAX_LEVEL_FALL) return "keepLevel";
  return getMeanPitch(error) < 0 ? "speakHigher" : "speakLower";
}

function adviseContourTone(error: ToneShape): ToneAdvice {
  if (Math.abs(error.start) > Math.abs(error.end)) {
    return error.start < 0 ? "startHigher" : "startLower";
  }
  return error.end < 0 ? "finishHigher" : "finishLower";
}

/** Returns the change that brings the utterance closest to `targetTone`; null if it needs none. */
export function chooseAdvice(
  verdict: ToneVerdict,
  targetTone: Tone,
  profile: VoiceProfile,
): ToneAdvice | null {
  if (verdict.tones.length === 1 && verdict.tones[0] === targetTone) return null;

  const shape = normalizeShape(verdict.shape, profile);
  const error = subtractShapes(shape, profile.shapes[targetTone]);
  const [startLevel, endLevel] = TONE_CONTOURS[targetTone];
  return startLevel === endLevel ? adviseLevelTone(shape, error) : adviseContourTone(error);
}
