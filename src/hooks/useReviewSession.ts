import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useState } from "react";

import { toCalendarDate } from "@/src/domain/calendarDate";
import { rateCard } from "@/src/domain/review/scheduler";
import {
  advanceSession,
  createReviewSession,
  recordAnswer,
  type ReviewSession,
} from "@/src/domain/review/session";
import type { ReviewCard, ReviewEntry, ReviewRating } from "@/src/domain/review/types";

import { useServices } from "./useServices";
import { useStorageMutation } from "./useStorageMutation";

/** Loads `wordIds`, or the due words without them, once for the life of the component. */
export function useSessionEntries(wordIds: string[] | undefined): UseQueryResult<ReviewEntry[]> {
  const { reviewDeck, platform } = useServices();
  return useQuery({
    queryKey: ["review", "session", useId()],
    queryFn: () =>
      wordIds
        ? reviewDeck.loadEntries(wordIds)
        : reviewDeck.loadDueEntries(toCalendarDate(platform.clock())),
    staleTime: "static",
    gcTime: 0,
  });
}

type SessionChange = { card: ReviewCard; nextSession: ReviewSession };

type ReviewSessionControls = {
  session: ReviewSession;
  finishIntroduction(): void;
  rateWord(rating: ReviewRating): void;
  undoStep(): void;
};

/** The session moves on only after the card is stored, so leaving at any point loses nothing. */
export function useReviewSession(entries: ReviewEntry[]): ReviewSessionControls {
  const { storage, platform } = useServices();
  const [session, setSession] = useState(() => createReviewSession(entries));

  const { mutate: commitChange } = useStorageMutation({
    write: ({ card }: SessionChange) => storage.review.saveCard(card),
    scopes: ["review"],
    errorMessage: "Couldn’t save your answer.",
    onSuccess: (_result, { nextSession }) => setSession(nextSession),
  });

  function rateWord(rating: ReviewRating): void {
    platform.device.playHaptic("tap");
    const card = rateCard(session.remainingSteps[0].card, rating, platform.clock());
    commitChange({ card, nextSession: recordAnswer(session, rating, card) });
  }

  function undoStep(): void {
    const { previous } = session;
    if (previous) commitChange({ card: previous.remainingSteps[0].card, nextSession: previous });
  }

  return {
    session,
    finishIntroduction: () => setSession(advanceSession(session)),
    rateWord,
    undoStep,
  };
}
