import { openBuiltDictionary } from "@/scripts/dictionary/openBuiltDictionary";
import { parsePages, scorePages } from "@/scripts/eval/jyutping/scorePages";

test("removes the spaces between words and accepts CRLF line endings", () => {
  expect(parsePages("1\t搭 𨋢 。\tdaap3 lip1\r\n")).toEqual([
    { text: "搭𨋢。", characters: ["搭", "𨋢"], syllables: ["daap3", "lip1"] },
  ]);
});

test.each([
  ["1\t你好\tnei5", "Line 1: 2 hanzi but 1 syllables."],
  ["\n你好\tnei5 hou2", "Line 2: expected 3 tab-separated columns, got 2."],
  ["", "The file has no syllables."],
])("rejects %j", (tsv, message) => {
  expect(() => parsePages(tsv)).toThrow(message);
});

test("counts the app's and the baseline's errors separately", async () => {
  const pages = parsePages("1\t医 佢\tji1 keoi5\n1\t你 好\tnei5 hou6");

  expect(await scorePages(await openBuiltDictionary(), pages)).toEqual({
    syllableCount: 4,
    errorRate: 0.25,
    baselineErrorRate: 0.5,
  });
});

test("accepts free variants only for 嚟 and 呢", async () => {
  const pages = parsePages("1\t嚟 呢度 黎\tlei4 nei1 dou6 lei4");

  expect(await scorePages(await openBuiltDictionary(), pages)).toMatchObject({ errorRate: 0.25 });
});
