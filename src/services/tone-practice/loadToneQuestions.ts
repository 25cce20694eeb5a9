import type { ToneExercise } from "@/src/domain/records/types";
import { createNumberQuestions } from "@/src/domain/tone-practice/numberQuestions";
import type { ToneQuestion } from "@/src/domain/tone-practice/session";
import {
  CONFUSION_SESSION_COUNT,
  createWordQuestions,
} from "@/src/domain/tone-practice/wordQuestions";
import type { AppServices } from "@/src/services/startServices";

export async function loadToneQuestions(
  { content, storage, platform }: AppServices,
  exercise: ToneExercise,
): Promise<ToneQuestion[]> {
  if (exercise === "numbers") return createNumberQuestions(platform.random);

  const [toneSets, recentAnswers] = await Promise.all([
    content.pronunciation.listToneSets(),
    storage.toneAttempts.listRecentAnswers(CONFUSION_SESSION_COUNT),
  ]);
  if (toneSets.length === 0) throw new Error("The content pack's tone_set table is empty.");
  return createWordQuestions(toneSets, recentAnswers, platform.random);
}
