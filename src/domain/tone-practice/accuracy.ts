import { type Tone, TONES } from "@/src/domain/jyutping/tones";
import type { ToneAttempt } from "@/src/domain/records/types";

/** The number of most recent sessions that the accuracy chart covers. */
export const ACCURACY_SESSION_COUNT = 20;

export type ToneAnswer = Pick<ToneAttempt, "correctTone" | "chosenTone">;

export type ToneAccuracy = {
  tone: Tone;
  /** Null when no question had this tone. */
  percentage: number | null;
};

export function isCorrectAnswer({ correctTone, chosenTone }: ToneAnswer): boolean {
  return chosenTone === correctTone;
}

export function countCorrectAnswers(answers: ToneAnswer[]): number {
  return answers.filter(isCorrectAnswer).length;
}

export function computeToneAccuracies(answers: ToneAnswer[]): ToneAccuracy[] {
  return TONES.map((tone) => {
    const toneAnswers = answers.filter((answer) => answer.correctTone === tone);
    if (toneAnswers.length === 0) return { tone, percentage: null };
    const correctFraction = countCorrectAnswers(toneAnswers) / toneAnswers.length;
    return { tone, percentage: Math.round(100 * correctFraction) };
  });
}
