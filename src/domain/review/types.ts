import type { State } from "ts-fsrs";

import type { CalendarDate } from "@/src/domain/calendarDate";
import type { Segment, Word } from "@/src/domain/content/types";

export const REVIEW_RATINGS = ["again", "hard", "good", "easy"] as const;
export type ReviewRating = (typeof REVIEW_RATINGS)[number];

export type WordSnapshot = Pick<Word, "id" | "hanzi" | "jyutping" | "english">;

/** A saved word and its schedule. */
export type ReviewCard = Omit<WordSnapshot, "id"> & {
  wordId: string;
  state: State;
  stability: number;
  difficulty: number;
  reviewCount: number;
  lapseCount: number;
  dueDate: CalendarDate;
  lastReviewDate: CalendarDate | null;
  lastReviewedAt: string | null;
  createdAt: string;
};

/** `word` is the lexicon's current entry, or the card's snapshot when the lexicon has none. */
export type SavedWord = { card: ReviewCard; word: Word };

export type ReviewEntry = SavedWord & { example: Segment | null };

export type ReviewStatus = {
  savedCount: number;
  /** Includes `newCount`. */
  dueCount: number;
  newCount: number;
  /** Null when every saved word is due. */
  daysUntilNextReview: number | null;
};
