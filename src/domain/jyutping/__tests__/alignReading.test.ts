import fc from "fast-check";

import { alignReading } from "@/src/domain/jyutping/alignReading";

test.each([
  ["one syllable to each hanzi", "你好", "nei5 hou2", "你(nei5)好(hou2)"],
  ["two syllables to 卅", "卅蚊", "saa1 aa6 man1", "卅(saa1 aa6)蚊(man1)"],
  ["one syllable to a contracted 卅", "卅蚊", "saa1 man1", "卅(saa1)蚊(man1)"],
  ["one syllable to an astral character", "搭𨋢", "daap3 lip1", "搭(daap3)𨋢(lip1)"],
  [
    "the surplus to a trailing Latin run",
    "卡拉OK",
    "kaa1 laa1 ou1 kei1",
    "卡(kaa1)拉(laa1)OK(ou1 kei1)",
  ],
  ["the surplus to a leading Latin run", "T恤", "ti1 seot1", "T(ti1)恤(seot1)"],
  ["a share to each Latin run", "A餐B餐", "ei1 caan1 bi1 caan1", "A(ei1)餐(caan1)B(bi1)餐(caan1)"],
  [
    "no syllable to a Latin word without a reading",
    "好chur呀",
    "hou2 aa3",
    "好(hou2)chur()呀(aa3)",
  ],
  ["no syllable to punctuation", "喂，你！」", "wai2 nei5", "喂(wai2)，()你(nei5)！」()"],
  ["the surplus to the last hanzi of a text without Latin", "瓩", "cin1 ngaa5", "瓩(cin1 ngaa5)"],
  ["no syllable to hanzi after the reading ends", "你好", "nei5", "你(nei5)好()"],
])("assigns %s", (_description, text, jyutping, expected) => {
  const cells = alignReading(text, jyutping);

  expect(cells.map((cell) => `${cell.text}(${cell.syllables.join(" ")})`).join("")).toBe(expected);
});

test("the cells of any text concatenate to that text", () => {
  const character = fc.oneof(
    fc.constantFrom("好", "卅", "𨋢", "K", "，"),
    fc.string({ unit: "binary" }),
  );
  fc.assert(
    fc.property(fc.string({ unit: character }), fc.nat(12), (text, syllableCount) => {
      const cells = alignReading(text, "si1 ".repeat(syllableCount));

      expect(cells.map((cell) => cell.text).join("")).toBe(text);
    }),
    { seed: 1 },
  );
});
