import {
  getEnglishMatchCost,
  listEnglishTerms,
  parseGloss,
} from "@/src/domain/dictionary/englishTerms";

test.each([
  ["to go to the Café", ["go", "cafe"]],
  ["to be", ["to", "be"]],
  ["don’t have", ["not", "have"]],
  ["dont have", ["not", "have"]],
  ["can't", ["cannot"]],
])("the terms of %j are %j", (text, expectedTerms) => {
  expect(listEnglishTerms(text)).toEqual(expectedTerms);
});

test("a semicolon inside parentheses does not end a sense", () => {
  expect(parseGloss("try (briefly; once); taste")).toEqual([
    { terms: ["try"], noteTerms: ["briefly", "once"] },
    { terms: ["taste"], noteTerms: [] },
  ]);
});

test("cost rises from a first sense to a later sense, a longer sense and a note", () => {
  const costs = ["to eat", "to use; to eat", "to eat out", "tasty (to eat)"].map((gloss) =>
    getEnglishMatchCost(parseGloss(gloss), 1, [["eat"]]),
  );

  expect(costs).toEqual([...new Set(costs)].sort((first, second) => first - second));
});
