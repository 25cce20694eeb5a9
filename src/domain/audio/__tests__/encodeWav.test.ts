import { encodeWav } from "@/src/domain/audio/encodeWav";

const readSamples = (bytes) => [...new Int16Array(bytes.buffer, 44)];

test("writes the header of a mono 16-bit PCM file", () => {
  const header = Buffer.from(encodeWav([new Float32Array(2)], 16_000).subarray(0, 44));

  expect(header.toString("hex")).toBe(
    "524946462800000057415645666d74201000000001000100803e0000007d0000020010006461746104000000",
  );
});

test("joins the chunks in order", () => {
  const bytes = encodeWav([Float32Array.of(0, 0.5), Float32Array.of(-0.25)], 48_000);

  expect(readSamples(bytes)).toEqual([0, 16_384, -8192]);
});

test("clips samples beyond full scale instead of wrapping them", () => {
  expect(readSamples(encodeWav([Float32Array.of(1.5, -3)], 16_000))).toEqual([32_767, -32_767]);
});

test("writes only the header for an empty recording", () => {
  expect(encodeWav([], 16_000)).toHaveLength(44);
});
