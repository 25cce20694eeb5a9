import upperFirst from "lodash/upperFirst";
import { State } from "ts-fsrs";

import { type CalendarDate, countDaysBetween } from "@/src/domain/calendarDate";
import { formatCount } from "@/src/domain/formatCount";

import type { ReviewCard, ReviewStatus } from "./types";

const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
/** Shorter intervals stay in days, so that neighbouring ratings do not round to the same label. */
const MIN_MONTH_LABEL_DAYS = 100;
const QUESTION_SECONDS = 12;
const INTRODUCTION_SECONDS = 12;

export function formatInterval(dayCount: number): string {
  if (dayCount === 0) return "Soon";
  if (dayCount < MIN_MONTH_LABEL_DAYS) return formatCount(dayCount, "day");
  if (dayCount < DAYS_PER_YEAR) return formatCount(Math.round(dayCount / DAYS_PER_MONTH), "month");
  return formatCount(Number((dayCount / DAYS_PER_YEAR).toFixed(1)), "year");
}

function formatFutureDay(dayCount: number): string {
  return dayCount === 1 ? "tomorrow" : `in ${formatInterval(dayCount)}`;
}

export function formatDueDate({ state, dueDate }: ReviewCard, today: CalendarDate): string {
  if (state === State.New) return "New";
  const dayCount = countDaysBetween(today, dueDate);
  if (state !== State.Review || dayCount <= 0) return "Due";
  return upperFirst(formatFutureDay(dayCount));
}

export function describeReviewStatus({ dueCount, newCount, daysUntilNextReview }: ReviewStatus): {
  title: string;
  detail: string;
} {
  if (dueCount > 0) {
    const seconds = dueCount * QUESTION_SECONDS + newCount * INTRODUCTION_SECONDS;
    return {
      title: `${formatCount(dueCount, "word")} due`,
      detail: `About ${formatCount(Math.ceil(seconds / 60), "minute")}`,
    };
  }
  if (daysUntilNextReview === null) {
    return { title: "Make words stick", detail: "Start with the most-used ones" };
  }
  return {
    title: "All caught up",
    detail: `Next review ${formatFutureDay(daysUntilNextReview)}`,
  };
}
