import { scoreAttempt } from "@/src/domain/scoring/scoreAttempt";
import { spellCounting } from "@/src/domain/scoring/spellCounting";

test.each([
  ["203040", "二十、三十、四十", "ji6 sap6 saam1 sap6 sei3 sap6"],
  ["8090100", "八十、九十、一百", "baat3 sap6 gau2 sap6 jat1 baak3"],
  ["100020003000", "一千、兩千、三千", "jat1 cin1 loeng5 cin1 saam1 cin1"],
  ["246810", "二、四、六、八、十", "ji6 sei3 luk6 baat3 sap6"],
  ["242526", "廿四、廿五、廿六", "jaa6 sei3 jaa6 ng5 jaa6 luk6"],
  ["1098", "十、九、八", "sap6 gau2 baat3"],
])("the unspaced count %s scores 100 for %s", (transcript, hanzi, jyutping) => {
  expect(scoreAttempt({ hanzi, jyutping }, transcript, new Map()).score).toBe(100);
});

test("digits that are not evenly spaced are no count", () => {
  expect(spellCounting("203050")).toEqual([]);
});
