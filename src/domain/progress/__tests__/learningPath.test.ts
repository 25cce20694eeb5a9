import { CATEGORIES } from "@/src/domain/content/types";
import { computePercentage, computeStepPercentage } from "@/src/domain/progress/learningPath";

const createCounts = (count: number) =>
  Object.fromEntries(CATEGORIES.map((category) => [category, count]));

test.each([
  ["shows no progress as 0", 0, 1000, 0],
  ["shows any progress as at least 1", 1, 1000, 1],
  ["rounds down", 999, 1000, 99],
  ["reaches 100 when complete", 78, 78, 100],
  ["shows an empty step as 0", 0, 0, 0],
])("computePercentage %s", (_description, completedCount, totalCount, expected) => {
  expect(computePercentage(completedCount, totalCount)).toBe(expected);
});

test.each([
  ["jyutping", 50],
  ["tones", 25],
  ["vocabulary", 40],
  ["reading", 0],
  ["culture", 10],
])("the %s step counts only its own records", (step, expected) => {
  const counts = {
    heardUnitCount: 39,
    identifiedNumberCount: 3,
    itemCounts: createCounts(10),
    studiedCounts: { ...createCounts(0), mostUsed: 10, phrase: 2, hkSlang: 4 },
  };

  expect(computeStepPercentage(step, counts)).toBe(expected);
});
