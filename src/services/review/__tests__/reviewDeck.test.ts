import { createReviewDeck } from "@/src/services/review/reviewDeck";
import { createReviewRepository } from "@/src/storage/reviewRepository";
import { openFixtureRepositories } from "@/test/fixtures/fixtureCourse";
import { openUserDatabase } from "@/test/support/userDatabase";

const TODAY = "2027-01-08";

async function openDeck(...words) {
  const review = createReviewRepository(await openUserDatabase(), () => new Date(TODAY));
  await review.addWords(words);
  return createReviewDeck(await openFixtureRepositories(), review);
}

test("the lexicon's current entry replaces a card's snapshot", async () => {
  const deck = await openDeck({ id: "我-ngo5", hanzi: "我", jyutping: "o5", english: "old gloss" });

  const [{ word, example }] = await deck.loadDueEntries(TODAY);

  expect(word).toMatchObject({ jyutping: "ngo5", english: "I; me" });
  expect(example?.hanzi).toContain("我");
});

test("a word that the lexicon lacks is reviewed from its snapshot, without an example", async () => {
  const snapshot = {
    id: "量子-loeng6zi2",
    hanzi: "量子",
    jyutping: "loeng6 zi2",
    english: "quantum",
  };
  const deck = await openDeck(snapshot);

  expect(await deck.loadDueEntries(TODAY)).toMatchObject([{ word: snapshot, example: null }]);
});

test("suggests the unsaved most-used words in rank order", async () => {
  const deck = await openDeck({ id: "我-ngo5", hanzi: "我", jyutping: "ngo5", english: "I" });

  expect(await deck.suggestNewWords()).toMatchObject([{ hanzi: "天氣" }, { hanzi: "食" }]);
});

test("does not suggest a word that has a card under another id", async () => {
  const deck = await openDeck({ id: "old-id", hanzi: "我", jyutping: "ngo5", english: "I" });

  expect(await deck.suggestNewWords()).toMatchObject([{ hanzi: "天氣" }, { hanzi: "食" }]);
});
