/** Filters `samples` in place, continuing from the previous call. */
type Filter = (samples: Float32Array) => void;

/** Creates a second-order Butterworth filter. */
export function createBiquadFilter(
  kind: "lowPass" | "highPass",
  cutoffHz: number,
  sampleRate: number,
): Filter {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const denominator = 1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2;
  const b0 = (kind === "lowPass" ? warpedCutoff ** 2 : 1) / denominator;
  const b1 = (kind === "lowPass" ? 2 : -2) * b0;
  const a1 = (2 * (warpedCutoff ** 2 - 1)) / denominator;
  const a2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) / denominator;
  let state = { delay1: 0, delay2: 0 };

  return (samples) => {
    let { delay1, delay2 } = state;
    for (let index = 0; index < samples.length; index++) {
      const input = samples[index];
      const output = b0 * input + delay1;
      delay1 = b1 * input - a1 * output + delay2;
      delay2 = b0 * input - a2 * output;
      samples[index] = output;
    }
    state = { delay1, delay2 };
  };
}
