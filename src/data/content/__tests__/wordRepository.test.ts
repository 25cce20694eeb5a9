import type { WordRepository } from "@/src/data/content/wordRepository";
import { openFixtureRepositories } from "@/test/fixtures/fixtureCourse";

let words: WordRepository;

beforeAll(async () => {
  ({ words } = await openFixtureRepositories());
});

test("finds every reading of a spelling, the default first", async () => {
  expect((await words.findWords(["行", "貓"])).map((word) => word.id)).toEqual([
    "行-haang4",
    "行-hong4",
  ]);
});

test("gets words by id and omits ids that the pack lacks", async () => {
  const result = await words.getWords(["吹水-ceoi1seoi2", "貓-maau1"]);

  expect(Object.fromEntries(result)).toEqual({
    "吹水-ceoi1seoi2": {
      id: "吹水-ceoi1seoi2",
      hanzi: "吹水",
      jyutping: "ceoi1 seoi2",
      english: "to chat",
      register: "slang",
      note: "Used among friends.",
      speechText: null,
    },
  });
});

test("lists an item's distinct words in order of first use", async () => {
  const itemWords = await words.listItemWords("word-sik6");

  expect(itemWords.map((word) => word.hanzi)).toEqual(["食", "我", "飯", "你", "麵"]);
});

test("lists the most used words in lesson order", async () => {
  const mostUsedWords = await words.listMostUsedWords(10, []);

  expect(mostUsedWords.map((word) => word.id)).toEqual(["我-ngo5", "天氣-tin1hei3", "食-sik6"]);
});

test("lists distinct example sentences by level, then phrases, and never the bare word", async () => {
  const segments = await words.listExampleSegments("食-sik6", 10);

  expect(segments.map((segment) => segment.hanzi)).toEqual([
    "我食飯，你食麵。",
    "我唔食麵。",
    "你好，你食咩呀？",
    "食麵",
  ]);
});

test("limits the example sentences", async () => {
  expect(await words.listExampleSegments("食-sik6", 2)).toHaveLength(2);
});

test("an example of one reading is no example of another", async () => {
  expect(await words.listExampleSegments("呀-aa4", 10)).toEqual([]);
});

test("gets the easiest example of each word that has one", async () => {
  const [expectedSegment] = await words.listExampleSegments("食-sik6", 1);

  expect(await words.getEasiestExamples(["食-sik6", "呀-aa4", "missing"])).toEqual(
    new Map([["食-sik6", expectedSegment]]),
  );
});
