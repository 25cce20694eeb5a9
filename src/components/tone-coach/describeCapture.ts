import type { CaptureMessageProps } from "@/src/components/pitch/CaptureMessage";
import { REJECTION_MESSAGES } from "@/src/components/pitch/rejectionMessages";
import { type Tone, TONE_NAMES } from "@/src/domain/jyutping/tones";
import type { ToneAdvice } from "@/src/domain/pitch/chooseAdvice";
import type { ToneAssessment } from "@/src/domain/tone-coach/assessTone";
import type { CaptureState } from "@/src/hooks/recording/useVoiceCapture";

const ADVICE_TITLES: Record<ToneAdvice, string> = {
  startHigher: "Start higher",
  startLower: "Start lower",
  finishHigher: "Finish higher",
  finishLower: "Finish lower",
  speakHigher: "Say it higher",
  speakLower: "Say it lower",
  keepLevel: "Keep it level",
};

const TONE_HINTS: Record<Tone, string> = {
  1: "Hold one note at the top of your voice.",
  2: "Climb from low to the top of your voice.",
  3: "Hold one note in the middle of your voice.",
  4: "Sink from low to the bottom of your voice.",
  5: "Rise gently from low to the middle of your voice.",
  6: "Hold one note just below the middle of your voice.",
};

/** Advice about the start concerns tones 2, 4 and 5, which all start at level 2. */
const START_HINT = "Begin just below the middle of your voice.";

function describeHeardTones(tones: Tone[]): string {
  if (tones.length === 1) return `It sounded closer to tone ${tones[0]}.`;
  return `Your tone was between ${Math.min(...tones)} and ${Math.max(...tones)}.`;
}

function describeAssessment({ verdict, advice }: ToneAssessment, tone: Tone): CaptureMessageProps {
  if (advice === null) {
    return {
      icon: "check-circle",
      color: "success",
      title: `That’s tone ${tone}`,
      message: `We heard a ${TONE_NAMES[tone].toLowerCase()} tone.`,
    };
  }
  const title = ADVICE_TITLES[advice];
  // WordCoach follows this question with a button that repeats the set-up.
  if (verdict.tones.length === 0)
    return { title, message: "It didn’t match any tone. Does that keep happening?" };

  const hint = advice === "startHigher" || advice === "startLower" ? START_HINT : TONE_HINTS[tone];
  return { title, message: `${describeHeardTones(verdict.tones)} ${hint}` };
}

export function describeCapture(
  state: CaptureState<ToneAssessment>,
  targetTone: Tone,
): CaptureMessageProps {
  if (state.status === "analyzed") return describeAssessment(state.analysis, targetTone);
  if (state.status === "rejected") return REJECTION_MESSAGES[state.reason];
  return {
    title: `Tone ${targetTone} · ${TONE_NAMES[targetTone]}`,
    message: TONE_HINTS[targetTone],
    isAnnounced: false,
  };
}
