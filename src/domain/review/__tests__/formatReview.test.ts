import { State } from "ts-fsrs";

import {
  describeReviewStatus,
  formatDueDate,
  formatInterval,
} from "@/src/domain/review/formatReview";
import { MATURE_CARD } from "@/test/fixtures/reviewCards";

test.each([
  [0, "Soon"],
  [1, "1 day"],
  [99, "99 days"],
  [100, "3 months"],
  [365, "1 year"],
  [550, "1.5 years"],
])("an interval of %d days reads %p", (dayCount, expectedText) => {
  expect(formatInterval(dayCount)).toBe(expectedText);
});

test.each([
  ["New", State.New, "2027-01-08"],
  ["Due", State.Review, "2027-01-01"],
  ["Due", State.Relearning, "2027-01-09"],
  ["Tomorrow", State.Review, "2027-01-09"],
  ["In 5 days", State.Review, "2027-01-13"],
])(
  "on 2027-01-08, %p labels a card in state %d that is due on %s",
  (expectedText, state, dueDate) => {
    expect(formatDueDate({ ...MATURE_CARD, state, dueDate }, "2027-01-08")).toBe(expectedText);
  },
);

test.each([
  [1, 0, "1 word due", "About 1 minute"],
  [14, 0, "14 words due", "About 3 minutes"],
  [14, 14, "14 words due", "About 6 minutes"],
])("%d due words, %d of them new, read %p and %p", (dueCount, newCount, title, detail) => {
  const status = { savedCount: 20, dueCount, newCount, daysUntilNextReview: 1 };

  expect(describeReviewStatus(status)).toEqual({ title, detail });
});
