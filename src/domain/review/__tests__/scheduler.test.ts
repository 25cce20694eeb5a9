import fc from "fast-check";
import range from "lodash/range";
import sortBy from "lodash/sortBy";

import { hasValidMemoryState, RECORD_SCHEMAS } from "@/src/domain/backup/backupRecords";
import { addDays } from "@/src/domain/calendarDate";
import { computeIntervalDays, rateCard } from "@/src/domain/review/scheduler";
import { REVIEW_RATINGS } from "@/src/domain/review/types";
import { MATURE_CARD, NEW_CARD } from "@/test/fixtures/reviewCards";
import { mockTimeZone } from "@/test/support/timeZone";

const TODAY = "2027-01-08";

beforeEach(() => mockTimeZone("UTC"));

test("Again on a known word counts a lapse and keeps the word due today", () => {
  expect(rateCard(MATURE_CARD, "again", new Date(TODAY))).toMatchObject({
    dueDate: TODAY,
    reviewCount: 4,
    lapseCount: 1,
  });
});

test.each([
  ["a minute before midnight", "Asia/Hong_Kong", "2027-01-08T23:59+08:00", "2027-01-09"],
  ["a minute after midnight", "Asia/Hong_Kong", "2027-01-09T00:01+08:00", "2027-01-10"],
  ["in the evening west of UTC", "America/Vancouver", "2027-01-08T20:00-08:00", "2027-01-09"],
  ["before a 23-hour day", "Europe/London", "2027-03-27T23:30+00:00", "2027-03-28"],
  ["at the start of a 25-hour day", "Europe/London", "2027-10-31T00:30+01:00", "2027-11-01"],
])("a one-day interval set %s ends on the next local day", (_time, timeZone, now, expectedDate) => {
  mockTimeZone(timeZone);

  expect(rateCard(NEW_CARD, "hard", new Date(now)).dueDate).toBe(expectedDate);
});

test("two reviews either side of local midnight count as a day apart, although UTC has one date", () => {
  mockTimeZone("Asia/Hong_Kong");
  const card = rateCard(NEW_CARD, "hard", new Date("2027-01-08T21:00+08:00"));

  const morningCard = rateCard(card, "good", new Date("2027-01-09T07:00+08:00"));
  const eveningCard = rateCard(card, "good", new Date("2027-01-09T21:00+08:00"));

  expect(morningCard.stability).toBe(eveningCard.stability);
});

test("a word can be rated after a flight moves the date backwards", () => {
  mockTimeZone("Asia/Hong_Kong");
  const card = rateCard(NEW_CARD, "again", new Date("2027-01-09T01:00+08:00"));
  mockTimeZone("America/Los_Angeles");

  expect(rateCard(card, "good", new Date("2027-01-08T22:00-08:00")).dueDate).toBe("2027-01-09");
});

test("words with the same history are spread over several days", () => {
  const intervals = range(10).map((index) =>
    computeIntervalDays({ ...MATURE_CARD, wordId: `word-${index}` }, "good", TODAY),
  );

  expect(new Set(intervals).size).toBeGreaterThan(1);
});

describe("after any review history", () => {
  const ratingArbitrary = fc.constantFrom(...REVIEW_RATINGS);
  const stateArbitrary = fc
    .array(fc.tuple(ratingArbitrary, fc.integer({ min: -2, max: 400 })), { maxLength: 20 })
    .map((history) =>
      history.reduce(
        ({ card, today }, [rating, dayCount]) => ({
          card: rateCard(card, rating, new Date(today)),
          today: addDays(today, dayCount),
        }),
        { card: NEW_CARD, today: TODAY },
      ),
    );
  const sampleStates = () => fc.sample(stateArbitrary, { seed: 6, numRuns: 200 });
  const sampleIntervals = () =>
    sampleStates().map(({ card, today }) =>
      REVIEW_RATINGS.map((rating) => computeIntervalDays(card, rating, today)),
    );

  test("the stored due date matches the interval on the button", () => {
    for (const { card, today } of sampleStates()) {
      for (const rating of REVIEW_RATINGS) {
        const { dueDate } = rateCard(card, rating, new Date(`${today}T17:23:00Z`));

        expect(dueDate).toBe(addDays(today, computeIntervalDays(card, rating, today)));
      }
    }
  });

  test("only Again stays on the same day", () => {
    for (const intervals of sampleIntervals()) expect(intervals.lastIndexOf(0)).toBe(0);
  });

  test("a better rating is never due sooner", () => {
    for (const intervals of sampleIntervals()) expect(intervals).toEqual(sortBy(intervals));
  });

  test("the card is one that a backup accepts", () => {
    for (const { card } of sampleStates()) {
      expect(hasValidMemoryState(RECORD_SCHEMAS.reviewCards.strict().parse(card))).toBe(true);
    }
  });
});
