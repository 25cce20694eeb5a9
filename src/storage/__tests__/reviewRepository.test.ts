import { State } from "ts-fsrs";

import type { ReviewCard } from "@/src/domain/review/types";
import { createReviewRepository, type ReviewRepository } from "@/src/storage/reviewRepository";
import { MATURE_CARD } from "@/test/fixtures/reviewCards";
import { openUserDatabase } from "@/test/support/userDatabase";

const TODAY = "2027-01-08";

let review: ReviewRepository;

beforeEach(async () => {
  review = createReviewRepository(await openUserDatabase(), () => new Date(`${TODAY}T12:00`));
});

function createWord(id: string) {
  return { id, hanzi: id, jyutping: "", english: "" };
}

function saveCard(wordId: string, overrides: Partial<ReviewCard>) {
  return review.saveCard({ ...MATURE_CARD, wordId, hanzi: wordId, ...overrides });
}

async function listDueIds(today: string, limit = 10) {
  return (await review.listDueCards(today, limit)).map((card) => card.wordId);
}

test("a saved card is read back unchanged", async () => {
  await review.saveCard(MATURE_CARD);

  expect(await review.getCards([MATURE_CARD.wordId])).toEqual([MATURE_CARD]);
});

describe.each([
  [
    "the same id and a corrected reading",
    { id: "我-ngo5", hanzi: "我", jyutping: "o5", english: "I" },
  ],
  ["another id and the same reading", { id: "我-o5", hanzi: "我", jyutping: "ngo5", english: "I" }],
])("a saved word that arrives with %s", (_difference, word) => {
  beforeEach(() => review.saveCard(MATURE_CARD));

  test("keeps its one card and schedule when it is added again", async () => {
    await review.addWords([word, word]);

    expect(await review.listCards(0, 10)).toEqual([MATURE_CARD]);
  });

  test("counts as saved", async () => {
    expect(await review.findCard(word)).toEqual(MATURE_CARD);
    expect(await review.filterUnsavedWords([word, createWord("a")])).toEqual([createWord("a")]);
  });
});

test("two readings of one spelling get a card each", async () => {
  await review.addWords([
    { id: "行-haang4", hanzi: "行", jyutping: "haang4", english: "to walk" },
    { id: "行-hong4", hanzi: "行", jyutping: "hong4", english: "row" },
  ]);

  expect(await listDueIds(TODAY)).toEqual(["行-haang4", "行-hong4"]);
});

test("the due queue has the longest overdue first and new words last, in the order added", async () => {
  await review.addWords([createWord("z"), createWord("a")]);
  await saveCard("tomorrow", { dueDate: "2027-01-09" });
  await saveCard("today", { dueDate: TODAY });
  await saveCard("overdue", { dueDate: "2026-12-31" });

  expect(await listDueIds(TODAY)).toEqual(["overdue", "today", "z", "a"]);
});

test("the limit of the due queue applies after its order", async () => {
  await review.addWords([createWord("new")]);
  await saveCard("today", { dueDate: TODAY });
  await saveCard("overdue", { dueDate: "2026-12-31" });

  expect(await listDueIds(TODAY, 1)).toEqual(["overdue"]);
});

test("new and forgotten words stay due when the date moves backwards", async () => {
  await review.addWords([createWord("new")]);
  await saveCard("forgotten", { state: State.Relearning });
  await saveCard("known", { state: State.Review });

  expect(await listDueIds("2027-01-07")).toEqual(["forgotten", "new"]);
});

test("the status counts due words and the days until the next one", async () => {
  await review.addWords([createWord("new")]);
  await saveCard("today", { dueDate: TODAY });
  await saveCard("later", { dueDate: "2027-02-01" });
  await saveCard("next", { dueDate: "2027-01-11" });

  expect(await review.getStatus(TODAY)).toEqual({
    savedCount: 4,
    dueCount: 2,
    newCount: 1,
    daysUntilNextReview: 3,
  });
});
