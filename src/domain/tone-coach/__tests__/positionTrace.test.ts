import { positionLine, positionLiveSyllable } from "@/src/domain/tone-coach/positionTrace";

function computePositions(timesMs: number[][], minDurationMs = 0) {
  const polylines = timesMs.map((times) => times.map((timeMs) => ({ timeMs, level: 3 })));
  return positionLine(polylines, minDurationMs).map((points) =>
    points.map(({ position }) => position),
  );
}

test("a line spans the chart, whatever the silence before it", () => {
  expect(computePositions([[2000, 2010, 2020]])).toEqual([[0, 0.5, 1]]);
});

test("a long hesitation is as wide as a short pause", () => {
  expect(
    computePositions([
      [0, 10],
      [3000, 3010],
    ]),
  ).toEqual(
    computePositions([
      [0, 10],
      [200, 210],
    ]),
  );
});

test("a line shorter than minDurationMs ends part of the way across", () => {
  expect(computePositions([[0, 100]], 400)).toEqual([[0, 0.25]]);
});

test("a line without a voice has no positions", () => {
  expect(computePositions([])).toEqual([]);
});

test("a live syllable without a voice has no positions", () => {
  expect(positionLiveSyllable([])).toEqual([]);
});

test.each([
  [150, 0.5],
  [900, 1],
])("a live syllable of %i ms ends at position %d", (timeMs, expectedPosition) => {
  const [point] = positionLiveSyllable([{ timeMs, level: 3, position: 1 }]);

  expect(point.position).toBe(expectedPosition);
});
