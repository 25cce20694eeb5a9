import type { PronunciationRepository } from "@/src/data/content/pronunciationRepository";
import {
  extendFixtureLexicon,
  openFixtureRepositories,
  parseFixtureCourse,
} from "@/test/fixtures/fixtureCourse";

let pronunciation: PronunciationRepository;

beforeAll(async () => {
  const lexicon = extendFixtureLexicon(
    "嗰陣時-go2zan6si2\t嗰陣時\tgo2 zan6 si2\tat that time",
    "王-wong6\t王\twong6\tto rule\tliterary",
  );
  ({ pronunciation } = await openFixtureRepositories(parseFixtureCourse({ lexicon })));
});

test("lists the guide's initials, finals and tones in order", async () => {
  expect(await pronunciation.listUnits()).toMatchObject([
    { id: "initial-s", kind: "initial", symbol: "s", toneNumber: null },
    {
      id: "final-m",
      examples: [{ hanzi: "唔", jyutping: "m4", english: "not", speechText: null }],
    },
    { id: "tone-2", kind: "tone", symbol: "2", toneNumber: 2 },
  ]);
});

test("lists a tone set's words in tone order", async () => {
  expect(await pronunciation.listToneSets()).toMatchObject([
    {
      syllable: "maai",
      words: [
        { hanzi: "買", tone: 5 },
        { hanzi: "賣", tone: 6 },
      ],
    },
  ]);
});

test.each([
  ["俾", "that of 畀", ["bei2"]],
  ["師", "that of 詩", ["si1"]],
  ["师", "that of its traditional form", ["si1"]],
  ["事", "not that of 史", ["si6"]],
  ["係", "not that of 喺", ["hai6"]],
  ["系", "not that of 喺", ["hai6"]],
  ["行", "each reading that the lexicon gives it alone", ["haang4", "hong4"]],
  ["樂", "also its other syllable in a compound", ["lok6", "ngok6"]],
  ["無", "also that of 冇, which it spells informally", ["mou4", "mou5"]],
  ["d", "that of 啲, which it spells informally", ["di1"]],
  ["時", "not its changed tone in a compound", ["si4"]],
  ["王", "not its literary reading", ["wong4"]],
  ["𨋢", "found outside the Basic Multilingual Plane", ["lip1"]],
])("the usual reading of %s is %s", async (character, _description, expectedReadings) => {
  const readings = await pronunciation.getCharacterReadings(`"${character}, OK?`);

  expect(readings).toEqual(new Map([[character, expectedReadings]]));
});
