import type { SyllablePoint, TracePoint } from "@/src/domain/pitch/tracePitch";

export type ChartPoint = Pick<SyllablePoint, "level" | "position">;

export const TYPICAL_SYLLABLE_MS = 300;
/** About the length of a voiceless consonant. */
const MAX_DRAWN_PAUSE_MS = 120;

/** Narrows a syllable in progress, so that it grows across the chart instead of filling it. */
export function positionLiveSyllable(points: SyllablePoint[]): ChartPoint[] {
  const widthFraction = Math.min(1, (points.at(-1)?.timeMs ?? 0) / TYPICAL_SYLLABLE_MS);
  return points.map(({ level, position }) => ({ level, position: position * widthFraction }));
}

/**
 * Spreads `polylines` from position 0 to 1, with each pause shortened so that a hesitation does
 * not displace the syllables after it. Speech shorter than `minDurationMs` ends before 1.
 */
export function positionLine(polylines: TracePoint[][], minDurationMs: number): ChartPoint[][] {
  let elapsedMs = 0;
  let previousTimeMs = polylines.at(0)?.[0].timeMs ?? 0;
  const shortenedPolylines = polylines.map((points) =>
    points.map(({ timeMs, level }) => {
      elapsedMs += Math.min(timeMs - previousTimeMs, MAX_DRAWN_PAUSE_MS);
      previousTimeMs = timeMs;
      return { timeMs: elapsedMs, level };
    }),
  );

  const durationMs = Math.max(elapsedMs, minDurationMs);
  return shortenedPolylines.map((points) =>
    points.map(({ timeMs, level }) => ({ level, position: timeMs / durationMs })),
  );
}
