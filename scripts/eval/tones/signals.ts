import { createRandom } from "@/scripts/shared/createRandom";

const SINC_RADIUS = 8;

/** Creates white Gaussian noise by the Box-Muller transform. */
export function createNoise(sampleCount: number, rms: number, seed: number): Float32Array {
  const getRandom = createRandom(seed);
  return new Float32Array(sampleCount).map(
    () => rms * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom()),
  );
}

/** Adds white noise whose power is `snrDb` below the mean power of `samples`. */
export function addNoise(samples: Float32Array, snrDb: number, seed: number): Float32Array {
  const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  const noise = createNoise(samples.length, Math.sqrt(power / 10 ** (snrDb / 10)), seed);
  return samples.map((sample, index) => sample + noise[index]);
}

function computeSinc(value: number): number {
  return value === 0 ? 1 : Math.sin(Math.PI * value) / (Math.PI * value);
}

/** Returns `ratio` times as many samples, by Lanczos interpolation without aliasing. */
export function resampleSignal(samples: Float32Array, ratio: number): Float32Array {
  if (ratio === 1) return samples;

  const bandwidth = Math.min(1, ratio);
  const radius = SINC_RADIUS / bandwidth;
  return new Float32Array(Math.floor(samples.length * ratio)).map((_, outputIndex) => {
    const position = outputIndex / ratio;
    const lastIndex = Math.min(samples.length - 1, position + radius);
    let sum = 0;
    for (let index = Math.max(0, Math.ceil(position - radius)); index <= lastIndex; index++) {
      const distance = (index - position) * bandwidth;
      sum += samples[index] * computeSinc(distance) * computeSinc(distance / SINC_RADIUS);
    }
    return sum * bandwidth;
  });
}
