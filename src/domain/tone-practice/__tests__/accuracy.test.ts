import { computeToneAccuracies } from "@/src/domain/tone-practice/accuracy";

test("a mistake counts against the played tone, not the chosen tone", () => {
  const accuracies = computeToneAccuracies([
    { correctTone: 2, chosenTone: 2 },
    { correctTone: 2, chosenTone: 2 },
    { correctTone: 2, chosenTone: 5 },
    { correctTone: 5, chosenTone: 5 },
  ]);

  expect(accuracies).toContainEqual({ tone: 2, percentage: 67 });
  expect(accuracies).toContainEqual({ tone: 5, percentage: 100 });
});

test("a tone without answers has a null percentage instead of 0", () => {
  const accuracies = computeToneAccuracies([{ correctTone: 1, chosenTone: 3 }]);

  expect(accuracies.map(({ percentage }) => percentage)).toEqual([0, null, null, null, null, null]);
});
