export type PeriodEstimate = {
  /** In samples, with a fraction. */
  period: number;
  /** 1 for a perfectly periodic frame; near 0 for noise. */
  clarity: number;
};

/** The normalised square difference function, which pitchy evaluates at every lag. */
function measureClarity(frame: Float32Array, lag: number): number {
  let correlation = 0;
  let energy = 0;
  for (let index = lag; index < frame.length; index++) {
    const earlier = frame[index - lag];
    const later = frame[index];
    correlation += earlier * later;
    energy += earlier * earlier + later * later;
  }
  return energy > 0 ? (2 * correlation) / energy : 0;
}

/** The furthest that a peak may lie from the initial period, as a fraction of that period. */
const SEARCH_RADIUS = 0.12;

/** Finds the clarity peak next to `initialPeriod`, or null when there is none nearby. */
export function refinePeriod(frame: Float32Array, initialPeriod: number): PeriodEstimate | null {
  let lag = Math.round(initialPeriod);
  let left = measureClarity(frame, lag - 1);
  let center = measureClarity(frame, lag);
  let right = measureClarity(frame, lag + 1);

  while (left > center || right > center) {
    if (Math.abs(lag - initialPeriod) > initialPeriod * SEARCH_RADIUS) return null;
    if (right > left) {
      lag++;
      left = center;
      center = right;
      right = measureClarity(frame, lag + 1);
    } else {
      lag--;
      right = center;
      center = left;
      left = measureClarity(frame, lag - 1);
    }
  }

  const curvature = 2 * center - left - right;
  if (curvature === 0 || center <= 0) return null;
  const peakOffset = (right - left) / (2 * curvature);
  const clarity = Math.min(1, center + ((right - left) * peakOffset) / 4);
  return { period: lag + peakOffset, clarity };
}
