import { openBuiltDictionary } from "@/scripts/dictionary/openBuiltDictionary";
import type { Dictionary } from "@/src/services/dictionary/dictionary";
import { loadReaderLines } from "@/src/services/dictionary/loadReaderLines";

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBuiltDictionary();
});

test.each([
  ["a zero-width space inside a word", "銀\u200B行", "銀行"],
  ["a line of one zero-width space", "你好\n\u200B\n再見", "你好\n再見"],
  ["a line of one blank Braille pattern", "你好\n\u2800\n再見", "你好\n再見"],
  ["direction marks", "\u200E\u202A你好\u202C\n\u200E", "你好"],
])("text with %s gives the same lines as clean text", async (_description, text, cleanText) => {
  expect(await loadReaderLines(dictionary, text)).toEqual(
    await loadReaderLines(dictionary, cleanText),
  );
});

test("keeps the joiners of an emoji sequence", async () => {
  expect(await loadReaderLines(dictionary, "👨‍👩‍👧")).toMatchObject([{ hanzi: "👨‍👩‍👧" }]);
});

test("text without a visible character gives one line", async () => {
  expect(await loadReaderLines(dictionary, "\u200B")).toHaveLength(1);
});
