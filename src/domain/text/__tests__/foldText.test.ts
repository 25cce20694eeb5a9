import range from "lodash/range";
import { Converter } from "opencc-js/t2cn";

import { foldText } from "@/src/domain/text/foldText";

test("folds letter case and width", () => {
  expect(foldText("ＮＥＩ５　Hou2")).toBe("nei5 hou2");
});

test.each([
  ["醫護人員", "医护人员"],
  ["裏", "裡"],
  ["衞", "衛"],
  ["綫", "線"],
  ["麪", "麵"],
  ["枱", "檯"],
  ["説", "說"],
  ["著衫", "着衫"],
])("folds %s and %s to the same text", (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test("folds a character the same way inside a phrase that OpenCC leaves unchanged", () => {
  expect(foldText("乾隆")).toBe(foldText("乾") + foldText("隆"));
});

test("keeps Cantonese characters that have no simplified form", () => {
  expect(foldText("佢哋喺𠝹")).toBe("佢哋喺𠝹");
});

test("folds every hanzi but 著 as OpenCC's whole Hong Kong converter does", () => {
  const convert = Converter({ from: "hk", to: "cn" });
  const characters = range(0x2e80, 0x32400)
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => /\p{Script=Han}/u.test(character));

  const differences = characters.filter(
    (character) => foldText(character) !== convert(character.normalize("NFKC")),
  );

  expect(new Set(differences.map((character) => character.normalize("NFKC")))).toEqual(
    new Set(["著"]),
  );
});
