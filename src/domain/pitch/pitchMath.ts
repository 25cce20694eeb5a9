import clamp from "lodash/clamp";
import mean from "lodash/mean";

export const OCTAVE_SEMITONES = 12;
const REFERENCE_HZ = 100;

/** Returns semitones above 100 Hz, the unit of every pitch after the tracker. */
export function convertToSemitones(frequencyHz: number): number {
  return OCTAVE_SEMITONES * Math.log2(frequencyHz / REFERENCE_HZ);
}

/** Interpolates evenly spaced `values` at `fraction`, from 0 (the first) to 1 (the last). */
export function interpolateValues(values: ArrayLike<number>, fraction: number): number {
  const position = clamp(fraction, 0, 1) * (values.length - 1);
  const lower = values[Math.floor(position)];
  return lower + (values[Math.ceil(position)] - lower) * (position % 1);
}

export function getQuantile(values: readonly number[], fraction: number): number {
  return interpolateValues(new Float64Array(values).sort(), fraction);
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function getStandardDeviation(values: readonly number[]): number {
  const average = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - average) ** 2)));
}

/** Returns the items between two fractions of the length: at least one, unless `items` is empty. */
export function sliceByFraction<Item>(items: readonly Item[], start: number, end: number): Item[] {
  return items.slice(Math.floor(start * items.length), Math.ceil(end * items.length));
}
