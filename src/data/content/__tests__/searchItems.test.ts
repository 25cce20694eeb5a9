import fc from "fast-check";

import type { ItemRepository } from "@/src/data/content/itemRepository";
import { CATEGORIES } from "@/src/domain/content/types";
import { SEARCH_RESULT_LIMIT } from "@/src/domain/search/searchQuery";
import { openFixtureRepositories, parseFixtureCourse } from "@/test/fixtures/fixtureCourse";
import { openBuiltContent } from "@/test/support/builtContent";

let items: ItemRepository;

beforeAll(async () => {
  ({ items } = await openFixtureRepositories());
});

async function searchIds(query, filter = {}) {
  return (await items.searchItems(query, filter)).map((item) => item.id);
}

test.each([
  "nei hou",
  "neihou",
  "nei5 hou2",
  "nei5hou2",
  "nei⁵ hou²",
  "NEI HOU",
  "ｎｅｉ　ｈｏｕ",
  "  nei   hou ",
  "nei-hou",
  "你好",
  "你 好！",
  "你好❤️",
])("'%s' finds the exact title, then the longer title, then the segment", async (query) => {
  expect(await searchIds(query)).toEqual([
    "sentence-hello",
    "sentence-how-are-you",
    "dialogue-cafe",
  ]);
});

test("an unfinished last syllable matches", async () => {
  expect(await searchIds("nei ho")).toContain("sentence-hello");
});

test("simplified characters find traditional text", async () => {
  expect(await searchIds("天气")).toEqual(["word-tin1-hei3"]);
});

test("ranks a sense, then a whole word, then a match inside a word", async () => {
  expect(await searchIds("eat")).toEqual([
    "word-sik6",
    "phrase-eat-noodles",
    "sentence-no-noodles",
    "word-tin1-hei3",
  ]);
});

test("does not match Jyutping from the middle of a syllable", async () => {
  expect(await searchIds("eihou")).toEqual([]);
});

test("does not match one or two letters inside an English word", async () => {
  expect(await searchIds("ok")).toEqual(["dialogue-cafe"]);
});

test("one letter searches titles only", async () => {
  expect(await searchIds("w")).toEqual(["word-tin1-hei3"]);
});

test("a typed tone puts its word before the other tones", async () => {
  expect(await searchIds("maai6")).toEqual(["character-maai6", "character-maai5"]);
});

test.each(["don't", "don’t"])("%s matches both kinds of apostrophe", async (query) => {
  expect(await searchIds(query)).toEqual(["sentence-no-noodles", "dialogue-cafe"]);
});

test("a phrase without a match finds the lines with all of its content words", async () => {
  expect(await searchIds("I do not want noodles")).toContain("sentence-no-noodles");
});

test("a negated phrase does not find an affirmative line", async () => {
  expect(await searchIds("I do not want noodles")).not.toContain("phrase-eat-noodles");
});

test("a phrase of function words alone has no keyword matches", async () => {
  expect(await searchIds("you and I would")).toEqual([]);
});

test("the start of a topic finds its items", async () => {
  expect(await searchIds("greeting")).toEqual(
    expect.arrayContaining(["sentence-hello", "sentence-how-are-you"]),
  );
});

test("every topic of the course finds all of its items", async () => {
  const { items: courseItems } = await openBuiltContent();

  for (const category of CATEGORIES) {
    for (const topic of await courseItems.listTopics(category)) {
      const filter = { category, topic };
      const itemCount = (await courseItems.listItems(filter)).length;

      expect(await courseItems.searchItems(topic, filter)).toHaveLength(itemCount);
    }
  }
});

test("ignores accents", async () => {
  expect(await searchIds("cafe")).toEqual(["dialogue-cafe"]);
});

test("a percent sign matches only a percent sign", async () => {
  expect(await searchIds("%")).toEqual(["dialogue-cafe"]);
});

test.each(["_", "h_t", "h%t", "你%", "*", "\\", '"', "' OR 1=1 --"])(
  "treats %s as text",
  async (query) => {
    expect(await searchIds(query)).toEqual([]);
  },
);

test.each([
  ["an empty query", ""],
  ["punctuation alone", " ？。"],
  ["a query longer than SQLite's pattern limit", "a".repeat(60_000)],
])("returns nothing for %s", async (_description, query) => {
  expect(await searchIds(query)).toEqual([]);
});

test("applies the filter", async () => {
  expect(await searchIds("noodles", { category: "sentence", level: 2 })).toEqual([
    "sentence-no-noodles",
  ]);
});

test("returns the first matching segment", async () => {
  const [result] = await items.searchItems("食", { category: "dialogue" });

  expect(result.matchedSegment).toEqual({
    index: 0,
    hanzi: "你好，你食咩呀？",
    jyutping: "nei5 hou2 nei5 sik6 me1 aa3",
    english: "Hello, what will you have?",
  });
});

test("returns no segment when the title matches too", async () => {
  const [result] = await items.searchItems("食", { category: "mostUsed" });

  expect(result.matchedSegment).toBeNull();
});

test("surrounding spaces never change the result of a query", async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: "binary" })), async (query) => {
      expect(await searchIds(` ${query} `)).toEqual(await searchIds(query));
    }),
    { seed: 1 },
  );
});

describe("with more matches than the limit", () => {
  const COPY_COUNT = 250;
  let largeRepository: ItemRepository;

  beforeAll(async () => {
    const course = parseFixtureCourse();
    const weatherItem = course.items.find((item) => item.id === "word-tin1-hei3");
    const copies = Array.from({ length: COPY_COUNT }, (_, index) => ({
      ...weatherItem,
      id: `word-copy-${index}`,
      segments: [],
    }));
    largeRepository = (
      await openFixtureRepositories({ ...course, items: [...copies, ...course.items] })
    ).items;
  });

  test("caps the results", async () => {
    expect(await largeRepository.searchItems("eat", {})).toHaveLength(SEARCH_RESULT_LIMIT);
  });

  test("keeps an exact match that follows them in course order", async () => {
    const [firstResult] = await largeRepository.searchItems("eat", {});

    expect(firstResult.id).toBe("word-sik6");
  });

  test("does not cap browsing", async () => {
    expect((await largeRepository.listItems({})).length).toBeGreaterThan(COPY_COUNT);
  });
});
