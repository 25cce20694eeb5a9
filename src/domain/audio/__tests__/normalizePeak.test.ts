import { normalizePeak } from "@/src/domain/audio/normalizePeak";

test("applies one gain to all chunks, set by the largest magnitude", () => {
  const chunks = normalizePeak([Float32Array.of(0.05), Float32Array.of(-0.1)]);

  expect(chunks.map(([sample]) => sample)).toEqual([expect.closeTo(0.45), expect.closeTo(-0.9)]);
});

test("limits the gain of a nearly silent recording", () => {
  expect(normalizePeak([Float32Array.of(0.001)])[0][0]).toBeCloseTo(0.02);
});

test("leaves digital silence silent", () => {
  expect(normalizePeak([new Float32Array(2)])).toEqual([new Float32Array(2)]);
});
