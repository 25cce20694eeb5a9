/** Returns the output samples that `samples` completes, continuing from the previous call. */
type Resampler = (samples: Float32Array, inputRate: number) => Float32Array;

/**
 * Resamples by averaging the input over each output period. The average has its nulls at multiples
 * of `outputRate`, around the frequencies that would alias into the pitch band.
 */
export function createResampler(outputRate: number): Resampler {
  // Weights are integers, so rounding cannot depend on chunk size: an input sample weighs
  // `outputRate`, and an output sample is complete at a weight of `inputRate`.
  let pending = { sum: 0, weight: 0 };

  return (samples, inputRate) => {
    let { sum, weight } = pending;
    const output = new Float32Array(Math.floor((weight + samples.length * outputRate) / inputRate));
    let outputIndex = 0;
    for (let index = 0; index < samples.length; index++) {
      sum += samples[index] * outputRate;
      weight += outputRate;
      while (weight >= inputRate) {
        weight -= inputRate;
        const remainder = samples[index] * weight;
        output[outputIndex++] = (sum - remainder) / inputRate;
        sum = remainder;
      }
    }
    pending = { sum, weight };
    return output;
  };
}
