import { openBuiltDictionary } from "@/scripts/dictionary/openBuiltDictionary";
import type { Dictionary } from "@/src/services/dictionary/dictionary";

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBuiltDictionary();
});

test("keeps the lexicon's gloss apart from the written senses", async () => {
  const details = await dictionary.lookUpWord("嬲", "nau1");

  expect(details.lexiconWord?.english).toContain("angry");
  expect(details.writtenSenses).toEqual(["to tease", "to disturb"]);
});

test("gives each character the reading and gloss that it has inside the word", async () => {
  expect(await dictionary.lookUpWord("銀行", "ngan4 hong4")).toMatchObject({
    componentWords: [],
    characters: [
      { hanzi: "銀", jyutping: "ngan4", english: expect.stringContaining("silver") },
      { hanzi: "行", jyutping: "hong4", english: expect.stringContaining("trade") },
    ],
  });
});

test.each([
  ["廣東話", "gwong2 dung1 waa2", ["廣東 gwong2 dung1", "話 waa2"]],
  ["圖書館", "tou4 syu1 gun2", ["圖書 tou4 syu1", "館 gun2"]],
  ["茶餐廳", "caa4 caan1 teng1", ["茶 caa4", "餐廳 caan1 teng1"]],
])("splits %s into component words", async (headword, jyutping, expectedParts) => {
  const { componentWords } = await dictionary.lookUpWord(headword, jyutping);

  expect(componentWords.map((part) => `${part.hanzi} ${part.jyutping}`)).toEqual(expectedParts);
});

test("lists a repeated character once", async () => {
  expect((await dictionary.lookUpWord("日日", "jat6 jat6")).characters).toHaveLength(1);
});

test("a single character has no parts", async () => {
  expect(await dictionary.lookUpWord("𨋢", "lip1")).toMatchObject({
    componentWords: [],
    characters: [],
  });
});

test("lists the lexicon's other readings before the dictionary's", async () => {
  const { alternativeReadings } = await dictionary.lookUpWord("行", "haang4");
  const readings = alternativeReadings.map((word) => word.jyutping);

  expect(alternativeReadings[0].source).toBe("lexicon");
  expect(readings).toEqual(expect.arrayContaining(["hong4", "hang4"]));
  expect(readings).not.toContain("haang4");
});

test.each([
  ["匿", "nik1", "lik1"],
  ["嬲", "nau1", "lau1"],
  ["我", "ngo5", "o5"],
])("%s %s does not list the merged reading %s", async (headword, jyutping, mergedReading) => {
  const { alternativeReadings } = await dictionary.lookUpWord(headword, jyutping);

  expect(alternativeReadings.map((word) => word.jyutping)).not.toContain(mergedReading);
});

test.each([
  ["着", "zoek3", "to wear (clothes)"],
  ["裏面", "leoi5 min6", "inside"],
])("finds written senses for the Hong Kong spelling %s", async (headword, jyutping, sense) => {
  expect((await dictionary.lookUpWord(headword, jyutping)).writtenSenses).toContain(sense);
});

test("an unknown word has no senses", async () => {
  expect(await dictionary.lookUpWord("xyzzy", "")).toMatchObject({
    lexiconWord: null,
    writtenSenses: [],
    alternativeReadings: [],
  });
});
