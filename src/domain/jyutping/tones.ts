export const TONES = [1, 2, 3, 4, 5, 6] as const;
export type Tone = (typeof TONES)[number];

/** From the top of the voice to its bottom. */
export const PITCH_LEVELS = [5, 4, 3, 2, 1];

/** Start and end pitch on the five-level scale, where 5 is the top of the voice. */
type ToneContour = readonly [start: number, end: number];

export const TONE_CONTOURS: Record<Tone, ToneContour> = {
  1: [5, 5],
  2: [2, 5],
  3: [3, 3],
  4: [2, 1],
  5: [2, 3],
  6: [2, 2],
};

export const TONE_NAMES: Record<Tone, string> = {
  1: "High level",
  2: "High rising",
  3: "Mid level",
  4: "Low falling",
  5: "Low rising",
  6: "Low level",
};
