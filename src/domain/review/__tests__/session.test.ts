import {
  advanceSession,
  countRemainingWords,
  createReviewSession,
  getSessionProgress,
  recordAnswer,
  type ReviewSession,
  summarizeSession,
} from "@/src/domain/review/session";
import type { ReviewEntry, ReviewRating } from "@/src/domain/review/types";
import { MATURE_CARD, NEW_CARD } from "@/test/fixtures/reviewCards";

function createEntries(wordIds: string, card = MATURE_CARD) {
  return [...wordIds].map((id) => ({ card, word: { id }, example: null }) as ReviewEntry);
}

/** Writes an introduction in upper case and a question in lower case. */
function formatSteps({ remainingSteps }: ReviewSession) {
  return remainingSteps
    .map(({ kind, word }) => (kind === "introduction" ? word.id.toUpperCase() : word.id))
    .join("");
}

function recordAnswers(session: ReviewSession, ...ratings: ReviewRating[]) {
  return ratings.reduce((current, rating) => recordAnswer(current, rating, MATURE_CARD), session);
}

test("asks known words first, then introduces new words five at a time before asking them", () => {
  const session = createReviewSession([
    ...createEntries("abcdefg", NEW_CARD),
    ...createEntries("xy"),
  ]);

  expect(formatSteps(session)).toBe("xyABCDEabcdeFGfg");
});

test("a new word counts once among the remaining words, although it has two steps", () => {
  const session = createReviewSession([
    ...createEntries("abcdefg", NEW_CARD),
    ...createEntries("xy"),
  ]);

  expect(countRemainingWords(session)).toBe(9);
});

test.each([
  ["abcdefg", "bcdeafg"],
  ["ab", "ba"],
  ["a", "a"],
])("Again requeues the first word of %s as in %s", (wordIds, expectedSteps) => {
  const session = recordAnswers(createReviewSession(createEntries(wordIds)), "again");

  expect(formatSteps(session)).toBe(expectedSteps);
});

test("a requeued word carries its rated card", () => {
  const session = advanceSession(createReviewSession(createEntries("a", NEW_CARD)));

  expect(recordAnswer(session, "again", MATURE_CARD).remainingSteps[0].card).toBe(MATURE_CARD);
});

test("rating an introduction skips that word's question", () => {
  const session = recordAnswers(createReviewSession(createEntries("ab", NEW_CARD)), "easy");

  expect(formatSteps(session)).toBe("Bb");
});

test("progress increases after Again and reaches 1 only at the end", () => {
  const session = createReviewSession(createEntries("a"));

  expect(getSessionProgress(session)).toBe(0);
  expect(getSessionProgress(recordAnswers(session, "again"))).toBe(0.5);
  expect(getSessionProgress(recordAnswers(session, "again", "good"))).toBe(1);
});

test("the summary counts each word once, by its first rating", () => {
  const session = recordAnswers(
    createReviewSession(createEntries("ab")),
    "again",
    "hard",
    "again",
    "good",
  );

  expect(summarizeSession(session)).toEqual({ wordCount: 2, forgottenWords: [{ id: "a" }] });
});
