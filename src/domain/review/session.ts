import chunk from "lodash/chunk";
import partition from "lodash/partition";
import uniqBy from "lodash/uniqBy";

import type { Word } from "@/src/domain/content/types";

import type { ReviewCard, ReviewEntry, ReviewRating } from "./types";

export const MAX_SESSION_WORD_COUNT = 20;
/** How many new words are introduced before the first of them is asked. */
const INTRODUCTION_BATCH_SIZE = 5;
/** How many other steps pass before a word rated Again returns. */
const RETRY_STEP_GAP = 4;

export type ReviewStep = ReviewEntry & { kind: "introduction" | "question" };

export type ReviewSession = {
  /** The current step is the first. Empty once the session is finished. */
  remainingSteps: ReviewStep[];
  completedStepCount: number;
  answers: { word: Word; rating: ReviewRating }[];
  /** The state that Undo returns to. */
  previous: ReviewSession | null;
};

export type SessionSummary = { wordCount: number; forgottenWords: Word[] };

function createSteps(entries: ReviewEntry[], kind: ReviewStep["kind"]): ReviewStep[] {
  return entries.map((entry) => ({ ...entry, kind }));
}

export function createReviewSession(entries: ReviewEntry[]): ReviewSession {
  const [newEntries, knownEntries] = partition(entries, ({ card }) => card.reviewCount === 0);
  const newWordSteps = chunk(newEntries, INTRODUCTION_BATCH_SIZE).flatMap((batch) => [
    ...createSteps(batch, "introduction"),
    ...createSteps(batch, "question"),
  ]);
  return {
    remainingSteps: [...createSteps(knownEntries, "question"), ...newWordSteps],
    completedStepCount: 0,
    answers: [],
    previous: null,
  };
}

export function advanceSession(session: ReviewSession): ReviewSession {
  return {
    remainingSteps: session.remainingSteps.slice(1),
    completedStepCount: session.completedStepCount + 1,
    answers: session.answers,
    previous: session,
  };
}

/** `ratedCard` is the current word's card after `rating`. Rating an introduction skips its question. */
export function recordAnswer(
  session: ReviewSession,
  rating: ReviewRating,
  ratedCard: ReviewCard,
): ReviewSession {
  const [step] = session.remainingSteps;
  const remainingSteps = session.remainingSteps.filter(({ word }) => word.id !== step.word.id);
  if (rating === "again") {
    remainingSteps.splice(RETRY_STEP_GAP, 0, { ...step, kind: "question", card: ratedCard });
  }
  return {
    ...advanceSession(session),
    remainingSteps,
    answers: [...session.answers, { word: step.word, rating }],
  };
}

/** From 0 to 1. It increases with every step, Again included. */
export function getSessionProgress({ remainingSteps, completedStepCount }: ReviewSession): number {
  return completedStepCount / (completedStepCount + remainingSteps.length);
}

export function countRemainingWords({ remainingSteps }: ReviewSession): number {
  return remainingSteps.filter(({ kind }) => kind === "question").length;
}

export function summarizeSession({ answers }: ReviewSession): SessionSummary {
  const firstAnswers = uniqBy(answers, ({ word }) => word.id);
  return {
    wordCount: firstAnswers.length,
    forgottenWords: firstAnswers.filter(({ rating }) => rating === "again").map(({ word }) => word),
  };
}
