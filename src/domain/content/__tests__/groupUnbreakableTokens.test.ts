import { groupUnbreakableTokens } from "@/src/domain/content/groupUnbreakableTokens";

test.each([
  ["allows a break between words", "我 鍾意 你", ["我", "鍾意", "你"]],
  ["keeps closing punctuation with the previous word", "好 ！ 」 係", ["好！」", "係"]],
  ["keeps opening punctuation with the next word", "話 ： 「 好", ["話：", "「好"]],
  ["accepts text that starts with closing punctuation", "…… 好", ["……", "好"]],
])("%s", (_description, words, expected) => {
  const tokens = words.split(" ").map((text) => ({ text, jyutping: "", headword: null }));

  const groups = groupUnbreakableTokens(tokens);

  expect(groups.map((group) => group.map(({ text }) => text).join(""))).toEqual(expected);
});
