import fc from "fast-check";

import { SEARCH_QUERIES } from "@/scripts/bench/dictionary/searchQueries";
import { openBuiltDictionary } from "@/scripts/dictionary/openBuiltDictionary";
import { SEARCH_RESULT_LIMIT } from "@/src/domain/search/searchQuery";
import type { Dictionary } from "@/src/services/dictionary/dictionary";

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBuiltDictionary();
});

async function searchHanzi(query: string, limit?: number) {
  return (await dictionary.searchWords(query)).slice(0, limit).map((word) => word.hanzi);
}

test("at least 95 of 100 queries have their expected words in the top three", async () => {
  const failedQueries = [];
  for (const [query, ...expectedWords] of SEARCH_QUERIES) {
    const topWords = await searchHanzi(query, 3);
    if (!expectedWords.every((word) => topWords.includes(word))) failedQueries.push(query);
  }

  expect(SEARCH_QUERIES).toHaveLength(100);
  expect(failedQueries.slice(5)).toEqual([]);
});

test.each([
  ["eat", "食"],
  ["where", "邊度"],
  ["look for", "搵"],
  ["to be", "係"],
  ["ate", "食"],
  ["color", "顏色"],
  ["restau", "餐廳"],
  ["  WHERE? ", "邊度"],
  ["mgoi", "唔該"],
  ["mgoisaai", "唔該晒"],
  ["do1zesaai", "多謝晒"],
  ["nau", "嬲"],
  ["唔 該！", "唔該"],
  ["俾", "畀"],
  ["鐘意", "鍾意"],
])("ranks first for %j the word %s", async (query, expectedWord) => {
  expect(await searchHanzi(query, 1)).toEqual([expectedWord]);
});

test("finds both words for thank you", async () => {
  expect(await searchHanzi("thank you", 3)).toEqual(expect.arrayContaining(["多謝", "唔該"]));
});

test.each([
  ["這裏", "這裡"],
  ["爲什麼", "為什麼"],
  ["着陸", "著陸"],
  ["説服力", "說服力"],
])("the Hong Kong spelling %s finds %s", async (query, expectedWord) => {
  expect(await searchHanzi(query, 3)).toContain(expectedWord);
});

test("lists every lexicon word before any dictionary word", async () => {
  const sources = (await dictionary.searchWords("water")).map((word) => word.source);

  expect(sources.indexOf("dictionary")).toBe(sources.lastIndexOf("lexicon") + 1);
});

test("lists a word once when both the lexicon and the dictionary match", async () => {
  expect((await searchHanzi("香港")).filter((hanzi) => hanzi === "香港")).toHaveLength(1);
});

test("gives a dictionary sense the lexicon's reading", async () => {
  expect(await dictionary.searchWords("to heed")).toContainEqual(
    expect.objectContaining({ hanzi: "聽", jyutping: "teng1", source: "dictionary" }),
  );
});

test("lists other tones after the typed tone", async () => {
  const words = await searchHanzi("maai6");

  expect(words[0]).toBe("賣");
  expect(words).toContain("買");
});

test("lists the words of a sentence that is no word itself", async () => {
  expect(await searchHanzi("我想食饭")).toEqual(["我", "想", "食飯"]);
});

test.each(["大", "ji"])("caps the results for %s", async (query) => {
  expect(await searchHanzi(query)).toHaveLength(SEARCH_RESULT_LIMIT);
});

test.each(["", "  ", "%", "_", "'", "？", "😀", "a".repeat(501)])(
  "finds nothing for wordless query %#",
  async (query) => {
    expect(await searchHanzi(query)).toEqual([]);
  },
);

test("any query gives distinct results", async () => {
  // Arbitrary strings rarely match a word, unlike these fragments.
  const fragment = fc.constantFrom("man", "si", "1", " ", "eat", "行", "发", "髮", "好", "T");
  const queryArbitrary = fc.oneof(
    fc.string(),
    fc.string({ unit: "binary" }),
    fc.string({ unit: fragment, maxLength: 3 }),
  );

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      const keys = (await dictionary.searchWords(query)).map((word) => word.hanzi + word.jyutping);
      expect(new Set(keys).size).toBe(keys.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});
