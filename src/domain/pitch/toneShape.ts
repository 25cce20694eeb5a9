import { z } from "zod";

import type { Tone } from "@/src/domain/jyutping/tones";

import type { SyllableContour } from "./extractSyllable";
import { getMedian, getQuantile, sliceByFraction } from "./pitchMath";

export const toneShapeSchema = z.object({
  start: z.number().finite(),
  trough: z.number().finite(),
  end: z.number().finite(),
});

/** Three pitches that summarise a contour, whether it turns early or late. */
export type ToneShape = z.infer<typeof toneShapeSchema>;

export const SHAPE_POINTS = toneShapeSchema.keyof().options;

/** The initial consonant perturbs the pitch over this fraction of a syllable. */
export const ONSET_FRACTION = 0.12;

/** Citation tones of a typical voice, in semitones from the middle of tone 3. */
export const TYPICAL_SHAPES: Record<Tone, ToneShape> = {
  1: { start: 3.7, trough: 3.5, end: 3.4 },
  2: { start: -2.1, trough: -2.5, end: 2.6 },
  3: { start: 0.4, trough: -0.2, end: -0.4 },
  4: { start: -2.3, trough: -4.8, end: -5.2 },
  5: { start: -2.2, trough: -2.6, end: -0.3 },
  6: { start: -1.3, trough: -2.2, end: -2.4 },
};

export function createShape(getValue: (point: keyof ToneShape) => number): ToneShape {
  return { start: getValue("start"), trough: getValue("trough"), end: getValue("end") };
}

export function subtractShapes(first: ToneShape, second: ToneShape): ToneShape {
  return createShape((point) => first[point] - second[point]);
}

export function getMeanPitch(shape: ToneShape): number {
  return (shape.start + shape.trough + shape.end) / SHAPE_POINTS.length;
}

export function measureShape({ semitones }: SyllableContour): ToneShape {
  return {
    start: getMedian(sliceByFraction(semitones, ONSET_FRACTION, 0.32)),
    trough: getQuantile(sliceByFraction(semitones, ONSET_FRACTION, 0.8), 0.2),
    end: getMedian(sliceByFraction(semitones, 0.8, 1)),
  };
}
