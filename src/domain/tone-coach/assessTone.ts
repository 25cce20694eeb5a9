import type { ToneWord } from "@/src/domain/content/types";
import { chooseAdvice, type ToneAdvice } from "@/src/domain/pitch/chooseAdvice";
import { classifyTone, type ToneVerdict } from "@/src/domain/pitch/classifyTone";
import type { PitchFrame } from "@/src/domain/pitch/createPitchTracker";
import { type SyllablePoint, traceSyllable } from "@/src/domain/pitch/tracePitch";
import type { VoiceProfile } from "@/src/domain/pitch/voiceProfile";

export const MAX_WORD_CAPTURE_MS = 5000;

export type ToneAssessment = {
  verdict: ToneVerdict;
  /** Null when the tone was clearly the word's. */
  advice: ToneAdvice | null;
  points: SyllablePoint[];
};

/** Returns null for silence, hum and noise. */
export function assessTone(
  frames: readonly PitchFrame[],
  word: ToneWord,
  profile: VoiceProfile,
): ToneAssessment | null {
  const verdict = classifyTone(frames, word.jyutping, profile);
  if (!verdict) return null;
  return {
    verdict,
    advice: chooseAdvice(verdict, word.tone, profile),
    points: traceSyllable(frames, profile),
  };
}
