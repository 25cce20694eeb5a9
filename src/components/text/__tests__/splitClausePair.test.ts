import { splitClausePair } from "@/src/components/text/splitClausePair";
import { containsHanzi } from "@/src/domain/text/hanzi";

test.each([
  ["splits a verse at its comma", "人 之 初 ， 性 本善 。", 4, ["人之初，", "性本善。"]],
  ["does not split when a clause is too long", "你好 ！ 你 叫 咩 名 ？", 4, ["你好！你叫咩名？"]],
  ["does not split a single clause", "早晨 。", 4, ["早晨。"]],
  ["splits at the punctuation that fits", "好 ， 係 。 多謝 你 ！", 4, ["好，係。", "多謝你！"]],
  ["keeps a closing quotation mark with its clause", "「 好 ！ 」", 4, ["「好！」"]],
  ["counts a supplementary character once", "好 ， 搭 𨋢 啦 。", 4, ["好，", "搭𨋢啦。"]],
])("%s", (_description, words, maxClauseLength, expected) => {
  const tokens = words
    .split(" ")
    .map((text) => ({ text, jyutping: "", headword: containsHanzi(text) ? text : null }));

  const clauses = splitClausePair(tokens, maxClauseLength);

  expect(clauses.map((clause) => clause.map(({ text }) => text).join(""))).toEqual(expected);
});
