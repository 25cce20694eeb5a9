import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { v4 as createUuid } from "uuid";

import type { Tone } from "@/src/domain/jyutping/tones";
import type { ToneAttempt, ToneExercise } from "@/src/domain/records/types";
import type { ToneQuestion, ToneSession } from "@/src/domain/tone-practice/session";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useAppSelector, useAppStore } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import { loadToneQuestions } from "@/src/services/tone-practice/loadToneQuestions";
import {
  advanceToneSession,
  recordToneAttempt,
  removeToneSession,
  selectToneSession,
} from "@/src/state/toneSessionsSlice";

/** Generates the questions once for each `sessionId`. */
export function useToneQuestions(
  exercise: ToneExercise,
  sessionId: string,
): UseQueryResult<ToneQuestion[]> {
  const services = useServices();
  return useQuery({
    queryKey: ["content", "toneQuestions", exercise, sessionId],
    queryFn: () => loadToneQuestions(services, exercise),
    staleTime: "static",
    gcTime: 0,
  });
}

export type ToneSessionOptions = {
  exercise: ToneExercise;
  sessionId: string;
  questions: ToneQuestion[];
};

type ToneSessionControls = ToneSession & {
  hasSaveFailed: boolean;
  /** Does nothing if the question is answered. The last answer saves the session. */
  answerQuestion(chosenTone: Tone): void;
  showNextQuestion(): void;
  retrySave(): void;
};

/** Discards the session's state when the component unmounts. */
export function useToneSession({
  exercise,
  sessionId,
  questions,
}: ToneSessionOptions): ToneSessionControls {
  const { storage, platform } = useServices();
  const store = useAppStore();
  const session = useAppSelector((state) => selectToneSession(state, sessionId));

  useEffect(() => () => void store.dispatch(removeToneSession(sessionId)), [store, sessionId]);

  /** Resolves with false for a failure that the summary displays. A rejection shows a toast. */
  async function writeAttempts(attempts: ToneAttempt[]): Promise<boolean> {
    try {
      await storage.toneAttempts.saveSession(exercise, attempts);
      return true;
    } catch (error) {
      const isSessionClosed = selectToneSession(store.getState(), sessionId).attempts.length === 0;
      if (isSessionClosed) throw error;
      return false;
    }
  }

  const { mutate: saveAttempts, data: isSaved } = useStorageMutation({
    write: writeAttempts,
    scopes: ["history", "progress"],
    errorMessage: "Couldn’t save your answers.",
  });

  function answerQuestion(chosenTone: Tone): void {
    const { target } = questions[session.questionIndex];
    const attempt: ToneAttempt = {
      id: createUuid(),
      sessionId,
      char: target.hanzi,
      correctTone: target.tone,
      chosenTone,
      correct: chosenTone === target.tone,
      createdAt: platform.clock().toISOString(),
    };
    store.dispatch(recordToneAttempt(attempt));

    // A second press can arrive before the next render, so only the store knows which one counted.
    const { attempts } = selectToneSession(store.getState(), sessionId);
    if (!attempts.includes(attempt)) return;
    platform.device.playHaptic(attempt.correct ? "success" : "error");
    if (attempts.length === questions.length) saveAttempts(attempts);
  }

  return {
    ...session,
    hasSaveFailed: isSaved === false,
    answerQuestion,
    showNextQuestion: () => store.dispatch(advanceToneSession(sessionId)),
    retrySave: () => saveAttempts(session.attempts),
  };
}
