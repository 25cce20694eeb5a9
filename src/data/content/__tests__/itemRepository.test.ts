import type { ItemRepository } from "@/src/data/content/itemRepository";
import { openFixtureRepositories } from "@/test/fixtures/fixtureCourse";

let items: ItemRepository;

beforeAll(async () => {
  ({ items } = await openFixtureRepositories());
});

test("counts the items of each category, with 0 for an empty one", async () => {
  expect(await items.getCategoryCounts()).toMatchObject({ mostUsed: 3, dialogue: 1, story: 0 });
});

test("lists categories in the order of the ids, with null for an unknown id", async () => {
  const categories = await items.listItemCategories([
    "dialogue-cafe",
    "word-removed",
    "word-ngo5",
    "dialogue-cafe",
  ]);

  expect(categories).toEqual(["dialogue", null, "mostUsed", "dialogue"]);
});

test("accepts more ids than SQLite allows parameters", async () => {
  const itemIds = [...Array.from({ length: 40_000 }, (_, index) => `word-${index}`), "word-ngo5"];

  expect([...(await items.getItemSummaries(itemIds)).keys()]).toEqual(["word-ngo5"]);
});

test.each([
  [{ category: "mostUsed" }, ["word-ngo5", "word-tin1-hei3", "word-sik6"]],
  [{ category: "mostUsed", level: 2, topic: undefined }, ["word-tin1-hei3"]],
  [{ pattern: "ABB" }, ["reduplication-piping-hot"]],
  [{ topic: "food" }, ["sentence-no-noodles", "dialogue-cafe"]],
])("lists the items that match %j in course order", async (filter, expectedIds) => {
  expect((await items.listItems(filter)).map((item) => item.id)).toEqual(expectedIds);
});

test("lists every item for an empty filter", async () => {
  expect(await items.listItems({})).toHaveLength(14);
});

test("lists topics in order of first use", async () => {
  expect(await items.listTopics("sentence")).toEqual(["greetings", "food"]);
});

test("a summary has the title's derived Jyutping and its key character", async () => {
  const summaries = await items.getItemSummaries(["phrase-eat-noodles"]);

  expect(summaries.get("phrase-eat-noodles")).toEqual({
    id: "phrase-eat-noodles",
    category: "phrase",
    title: "食麵",
    jyutping: "sik6 min6",
    english: "to eat noodles",
    level: 1,
    keyChar: "食",
  });
});

test("a dialogue's segments have ids, speakers, speech text and tokens", async () => {
  const item = await items.getItem("dialogue-cafe");

  expect(item.segments[2]).toEqual({
    id: "dialogue-cafe:2",
    itemId: "dialogue-cafe",
    index: 2,
    hanzi: "OK。",
    jyutping: "",
    english: "That is 100% fine.",
    speaker: "A",
    speechText: "好",
    tokens: [
      { text: "OK", jyutping: "", headword: "OK" },
      { text: "。", jyutping: "", headword: null },
    ],
  });
});

test("a headword item's title is its first segment", async () => {
  const item = await items.getItem("character-hong4");

  expect(item.segments).toMatchObject([
    { hanzi: "行", jyutping: "hong4", english: "row; trade", speechText: "杭" },
    { hanzi: "銀行", jyutping: "ngan4 hong4", english: "bank", speechText: null },
  ]);
});

test("a one-word title takes its gloss, register and note from the lexicon", async () => {
  expect(await items.getItem("slang-ceoi-seoi")).toMatchObject({
    english: "to chat",
    register: "slang",
    note: "Used among friends.",
    literalMeaning: "to blow water",
  });
});

test("returns null for an item that the pack lacks", async () => {
  expect(await items.getItem("word-removed")).toBeNull();
});
