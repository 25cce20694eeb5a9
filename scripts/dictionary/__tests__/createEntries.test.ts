import { createEntries } from "@/scripts/dictionary/createEntries";
import { serializeDictionary } from "@/scripts/dictionary/serializeDictionary";
import { SPOKEN_READINGS } from "@/scripts/dictionary/spokenReadings";
import { parseSyllable, splitSyllables } from "@/src/domain/jyutping/syllable";

const LINES = [
  { traditional: "白", simplified: "白", pinyin: "Bai2", english: ["surname Bai"] },
  {
    traditional: "白",
    simplified: "白",
    pinyin: "bai2",
    english: ["old variant of 伯[bo2]", "white"],
  },
  { traditional: "裏", simplified: "里", pinyin: "li3", english: ["variant of 裡|里[li3]"] },
  { traditional: "裡", simplified: "里", pinyin: "li3", english: ["inside"] },
  { traditional: "醫", simplified: "医", pinyin: "yi1", english: ["doctor"] },
  ...[
    ["量子", "liang4 zi3"],
    ["平價", "ping2 jia4"],
    ["相機", "xiang4 ji1"],
    ["好玩", "hao4 wan2"],
    ["好玩", "hao3 wan2"],
  ].map(([hanzi, pinyin]) => ({
    traditional: hanzi,
    simplified: hanzi,
    pinyin,
    english: ["gloss"],
  })),
];
const entries = createEntries(LINES);

function findEntry(hanzi: string) {
  return entries.find((entry) => entry.hanzi === hanzi);
}

test("puts surnames and variants after a headword's other senses", () => {
  expect(findEntry("白")?.senses).toEqual(["white", "surname Bai", "old variant of 伯"]);
});

test("gives a variant the senses of the word that it refers to", () => {
  expect(findEntry("裏")?.senses).toEqual(["inside", "variant of 裡"]);
});

test("creates no entry for a simplified character", () => {
  expect(findEntry("医")).toBeUndefined();
});

test("keeps the literary reading as an alternative to a spoken one", () => {
  expect(findEntry("鹿")?.readings.slice(0, 2)).toEqual(["luk2", "luk6"]);
});

test.each([
  ["量子", "loeng6 zi2", "its pinyin selects the reading"],
  ["平價", "peng4 gaa3", "it is an exception"],
  ["相機", "soeng2 gei1", "to-jyutping has the word"],
  ["好玩", "hou2 waan2", "its lines disagree on the pinyin"],
])("reads %s as %s because %s", (hanzi, jyutping) => {
  expect(findEntry(hanzi)?.readings).toEqual([jyutping]);
});

test.each([
  ["drops an alternative reading that no word uses", "包", ["baau1"]],
  ["keeps an alternative reading that a word uses", "量", ["loeng4", "loeng6"]],
  ["keeps the literary form of a colloquial reading", "聽", ["teng1", "ting1"]],
])("%s", (_description, hanzi, expectedReadings) => {
  expect(findEntry(hanzi)?.readings).toEqual(expectedReadings);
});

test("every spoken reading has one valid syllable a character", () => {
  const invalidEntries = Object.entries(SPOKEN_READINGS).filter(
    ([hanzi, jyutping = ""]) =>
      splitSyllables(jyutping).filter(parseSyllable).length !== [...hanzi].length,
  );

  expect(invalidEntries).toEqual([]);
});

test("the same lines give the same bytes", async () => {
  const firstBytes = await serializeDictionary(entries.slice(0, 100));
  const secondBytes = await serializeDictionary(createEntries(LINES).slice(0, 100));

  expect(Buffer.compare(firstBytes, secondBytes)).toBe(0);
});
