import type { ToneWord } from "@/src/domain/content/types";
import type { ToneAttempt } from "@/src/domain/records/types";

export const QUESTION_COUNT = 10;

export type ToneQuestion = {
  /** The word that is played. */
  target: ToneWord;
  /** One word for each selectable tone, all on the same syllable. */
  choices: readonly ToneWord[];
};

export type ToneSession = {
  /** Equals the question count once the summary is open. */
  questionIndex: number;
  /** In question order. */
  attempts: ToneAttempt[];
};

export const INITIAL_TONE_SESSION: ToneSession = { questionIndex: 0, attempts: [] };

/** Returns `session` itself if its current question already has an attempt. */
export function appendAttempt(session: ToneSession, attempt: ToneAttempt): ToneSession {
  if (isQuestionAnswered(session)) return session;
  return { ...session, attempts: [...session.attempts, attempt] };
}

/** Returns `session` itself if its current question has no attempt. */
export function advanceQuestion(session: ToneSession): ToneSession {
  if (!isQuestionAnswered(session)) return session;
  return { ...session, questionIndex: session.questionIndex + 1 };
}

function isQuestionAnswered({ attempts, questionIndex }: ToneSession): boolean {
  return attempts.length > questionIndex;
}
