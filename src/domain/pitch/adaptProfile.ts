import clamp from "lodash/clamp";

import type { ToneVerdict } from "./classifyTone";
import { createShape, getMeanPitch, subtractShapes } from "./toneShape";
import { adaptShape, normalizeShape, type VoiceProfile } from "./voiceProfile";

const CENTER_GAIN = 0.18;
const SHAPE_GAIN = 0.1;
/** Limits the effect of one stray utterance, in normalised pitch. */
const MAX_ERROR = 1.5;
const RECENT_TONE_COUNT = 8;
const MAX_RECENT_REPEAT_COUNT = 2;

/**
 * Returns `profile` moved a little towards the utterance, to follow a voice as it drifts.
 *
 * It learns from the tone that was clearly heard, never from the one that was asked for, so a
 * mistake reinforces the wrong tone and stays wrong. A tone that keeps recurring is ignored,
 * because within one tone a drifting voice and a changing pronunciation look the same.
 */
export function adaptProfile(profile: VoiceProfile, verdict: ToneVerdict): VoiceProfile {
  if (verdict.tones.length !== 1) return profile;

  const [tone] = verdict.tones;
  const recentTones = [...profile.recentTones, tone].slice(-RECENT_TONE_COUNT);
  const repeatCount = profile.recentTones.filter((recentTone) => recentTone === tone).length;
  if (repeatCount >= MAX_RECENT_REPEAT_COUNT) return { ...profile, recentTones };

  const fullError = subtractShapes(normalizeShape(verdict.shape, profile), profile.shapes[tone]);
  const error = createShape((point) => clamp(fullError[point], -MAX_ERROR, MAX_ERROR));
  return {
    ...adaptShape(profile, tone, error, SHAPE_GAIN),
    centerSemitones: profile.centerSemitones + CENTER_GAIN * getMeanPitch(error) * profile.scale,
    recentTones,
  };
}
