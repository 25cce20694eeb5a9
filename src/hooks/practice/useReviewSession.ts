import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useRef, useState } from "react";

import { toCalendarDate } from "@/src/domain/calendarDate";
import { rateCard } from "@/src/domain/review/scheduler";
import {
  advanceSession,
  createReviewSession,
  recordAnswer,
  type ReviewSession,
} from "@/src/domain/review/session";
import type { ReviewCard, ReviewEntry, ReviewRating } from "@/src/domain/review/types";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useServices } from "@/src/hooks/useServices";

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

type SessionChange = { card: ReviewCard; baseSession: ReviewSession; nextSession: ReviewSession };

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

  const sessionRef = useRef(session);

  function applySession(nextSession: ReviewSession): void {
    sessionRef.current = nextSession;
    setSession(nextSession);
  }

  const { mutate: commitChange } = useStorageMutation({
    async write({ card, baseSession }: SessionChange) {
      // Retry stays on screen after the session has moved on.
      const isCurrent = baseSession === sessionRef.current;
      if (isCurrent) await storage.review.saveCard(card);
      return isCurrent;
    },
    scopes: ["review"],
    errorMessage: "Couldn’t save your answer.",
    onSuccess(isSaved, { nextSession }) {
      if (isSaved) applySession(nextSession);
    },
  });

  function rateWord(rating: ReviewRating): void {
    platform.device.playHaptic("tap");
    const card = rateCard(session.remainingSteps[0].card, rating, platform.clock());
    commitChange({ card, baseSession: session, nextSession: recordAnswer(session, rating, card) });
  }

  function undoStep(): void {
    const { previous } = session;
    if (!previous) return;
    commitChange({
      card: previous.remainingSteps[0].card,
      baseSession: session,
      nextSession: previous,
    });
  }

  return {
    session,
    finishIntroduction: () => applySession(advanceSession(session)),
    rateWord,
    undoStep,
  };
}
