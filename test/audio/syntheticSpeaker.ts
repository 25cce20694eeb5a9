import { TONES } from "@/src/domain/jyutping/tones";
import { calibrateVoice } from "@/src/domain/pitch/calibrateVoice";
import { classifyTone } from "@/src/domain/pitch/classifyTone";
import type { VoiceProfile } from "@/src/domain/pitch/voiceProfile";

import { NATIVE_CONTOURS, synthesizeUtterance, trackPitch, type VoiceOptions } from "./synthesize";

export const ALL_NATIVE_CONTOURS = TONES.map((tone) => NATIVE_CONTOURS[tone]);

export function trackContour(semitones: number[], options?: VoiceOptions) {
  return trackPitch(synthesizeUtterance(semitones, options), options?.sampleRate);
}

/** By default, returns the profile of the voice that `synthesizeTone` produces. */
export function calibrateContours(contours = ALL_NATIVE_CONTOURS, options?: VoiceOptions) {
  return calibrateVoice(contours.map((contour) => trackContour(contour, options)))!;
}

export function classifyContour(
  semitones: number[],
  profile: VoiceProfile,
  options?: VoiceOptions,
) {
  return classifyTone(trackContour(semitones, options), "si", profile)!;
}

/** Returns the tones heard in a native-like utterance of each of the six tones. */
export function classifyNativeTones(profile: VoiceProfile, options?: VoiceOptions) {
  return ALL_NATIVE_CONTOURS.map((contour) => classifyContour(contour, profile, options).tones);
}
