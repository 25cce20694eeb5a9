import fc from "fast-check";

import { splitSentences } from "@/src/domain/annotation/splitSentences";
import { splitTextUnits } from "@/src/domain/annotation/textUnits";
import { appendPastedText, createReaderLine } from "@/src/domain/listen/freeText";

function createLines(text: string) {
  const tokens = splitTextUnits(text, new Map()).map((unit) => ({
    text: unit.text,
    jyutping: "",
    headword: null,
  }));
  return splitSentences(tokens).map(createReaderLine);
}

test.each([
  ["a joined emoji sequence", "好👨‍👩‍👧", "好"],
  ["a skin tone modifier", "👍🏽好", "好"],
  ["a flag", "香港🇭🇰", "香港"],
  ["a variation selector", "❤️", ""],
  ["the keycap around a digit", "1️⃣蛋撻", "1 蛋撻"],
  ["a URL without a scheme", "睇www.example.com/a?b=1啦", "睇 啦"],
  ["a URL between hanzi", "睇https://example.com/a?b=1啦", "睇 啦"],
])("speechText omits %s", (_description, text, expectedSpeechText) => {
  expect(createLines(text)).toMatchObject([{ hanzi: text, speechText: expectedSpeechText }]);
});

test("speechText keeps digits, symbols, Latin text and supplementary hanzi", () => {
  expect(createLines("#3 𨋢 $25 OK？")[0].speechText).toBe("#3 𨋢 $25 OK？");
});

test("whitespace tokens are dropped only at the ends of a line", () => {
  const [{ tokens }] = createLines("\nthank you \r\n");

  expect(tokens.map((token) => token.text)).toEqual(["thank", " ", "you"]);
});

test("the tokens of the lines keep every character except whitespace", () => {
  const fragment = fc.oneof(
    fc.constantFrom("https://a.hk/", "?", "。", "\n", " ", "𨋢", "😀"),
    fc.string({ unit: "grapheme", maxLength: 2 }),
  );

  fc.assert(
    fc.property(fc.string({ unit: fragment }), (text) => {
      const tokenTexts = createLines(text).flatMap((line) =>
        line.tokens.map((token) => token.text),
      );
      expect(tokenTexts.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
    { seed: 1 },
  );
});

test.each([
  ["", "乙"],
  [" \n", "乙"],
  ["甲", "甲\n乙"],
  ["甲\n", "甲\n乙"],
])("pasting after %j gives %j", (text, expectedText) => {
  expect(appendPastedText(text, "乙")).toBe(expectedText);
});
