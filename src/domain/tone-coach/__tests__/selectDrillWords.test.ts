import { createRandom } from "@/scripts/shared/createRandom";
import type { Tone } from "@/src/domain/jyutping/tones";
import { selectDrillWords } from "@/src/domain/tone-coach/selectDrillWords";
import { openBuiltContent } from "@/test/support/builtContent";

async function selectWords(tones: Tone[]) {
  const { pronunciation } = await openBuiltContent();
  return selectDrillWords(await pronunciation.listToneSets(), tones, createRandom(1));
}

test.each<[Tone[], string]>([
  [[1], "111111"],
  [[2], "222222"],
  [[3], "333333"],
  [[4], "444444"],
  [[5], "555555"],
  [[6], "666666"],
  [[2, 5], "252525"],
  [[3, 6], "363636"],
  [[4, 6], "464646"],
  [[1, 2, 3, 4, 5, 6], "123456"],
])(
  "the course fills a drill of tones %j with distinct words in the order %s",
  async (tones, expectedOrder) => {
    const words = await selectWords(tones);

    expect(words.map(({ tone }) => tone).join("")).toBe(expectedOrder);
    expect(new Set(words.map(({ jyutping }) => jyutping)).size).toBe(words.length);
  },
);

test("the two words of a pair share their syllable", async () => {
  const [first, second] = await selectWords([2, 5]);

  expect(second.jyutping).toBe(first.jyutping.replace("2", "5"));
});

test("returns no words when no set has the tones", () => {
  expect(selectDrillWords([{ syllable: "si", words: [] }], [2, 5], createRandom(1))).toEqual([]);
});
