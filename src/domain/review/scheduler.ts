import {
  type Card,
  fsrs,
  GenSeedStrategyWithCardId,
  type Grade,
  Rating,
  StrategyMode,
} from "ts-fsrs";

import { addDays, type CalendarDate, toCalendarDate } from "@/src/domain/calendarDate";

import type { ReviewCard, ReviewRating } from "./types";

const GRADES: Record<ReviewRating, Grade> = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

// Fuzz spreads words that were learnt together over several days. Seeding it with the word's id
// makes the stored interval equal the one on the button.
const scheduler = fsrs({ enable_fuzz: true })
  .useStrategy(StrategyMode.SEED, GenSeedStrategyWithCardId("wordId"))
  // Only Again keeps a word on the same day. The session's queue decides when it returns.
  .useStrategy(StrategyMode.LEARNING_STEPS, () => ({
    [Rating.Again]: { scheduled_minutes: 1, next_step: 0 },
  }));

/** ts-fsrs counts days in UTC, so it receives calendar dates, which it parses as midnight UTC. */
function runScheduler(card: ReviewCard, rating: ReviewRating, today: CalendarDate): Card {
  const { wordId, state, stability, difficulty, lastReviewDate } = card;
  const input = {
    wordId,
    state,
    stability,
    difficulty,
    reps: card.reviewCount,
    lapses: card.lapseCount,
    due: card.dueDate,
    // After westward travel or a clock change, `today` can be the earlier date, which ts-fsrs rejects.
    last_review: lastReviewDate !== null && lastReviewDate > today ? today : lastReviewDate,
    elapsed_days: 0,
    scheduled_days: 0,
    learning_steps: 0,
  };
  return scheduler.next(input, today, GRADES[rating]).card;
}

/** Returns 0 when `rating` keeps the word in today's session. */
export function computeIntervalDays(
  card: ReviewCard,
  rating: ReviewRating,
  today: CalendarDate,
): number {
  return runScheduler(card, rating, today).scheduled_days;
}

export function rateCard(card: ReviewCard, rating: ReviewRating, now: Date): ReviewCard {
  const today = toCalendarDate(now);
  const result = runScheduler(card, rating, today);
  return {
    ...card,
    state: result.state,
    stability: result.stability,
    difficulty: result.difficulty,
    reviewCount: result.reps,
    lapseCount: result.lapses,
    dueDate: addDays(today, result.scheduled_days),
    lastReviewDate: today,
    lastReviewedAt: now.toISOString(),
  };
}
