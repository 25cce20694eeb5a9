import clamp from "lodash/clamp";
import { z } from "zod";

import { type Tone, TONES } from "@/src/domain/jyutping/tones";

import { createShape, type ToneShape, toneShapeSchema, TYPICAL_SHAPES } from "./toneShape";

/** Validates a stored profile, which is plain JSON. */
export const voiceProfileSchema = z.object({
  /** The middle of the range, where tone 3 lies. */
  centerSemitones: z.number().finite(),
  /** The width of the range; 1 is the width of `TYPICAL_SHAPES`. */
  scale: z.number().positive().finite(),
  /** This speaker's tones, in normalised pitch. */
  shapes: z.object({
    1: toneShapeSchema,
    2: toneShapeSchema,
    3: toneShapeSchema,
    4: toneShapeSchema,
    5: toneShapeSchema,
    6: toneShapeSchema,
  }),
  /** The tones heard last, oldest first. */
  recentTones: z.array(z.custom<Tone>((value) => TONES.includes(value))),
});

export type VoiceProfile = z.infer<typeof voiceProfileSchema>;

const MAX_SHAPE_DEVIATION = 1.5;
const MAX_OVERSHOOT = 1;

export function createTypicalProfile(centerSemitones: number, scale: number): VoiceProfile {
  return { centerSemitones, scale, shapes: TYPICAL_SHAPES, recentTones: [] };
}

/** Converts to normalised pitch: the semitones from tone 3 that a typical voice would use. */
export function normalizePitch(semitones: number, profile: VoiceProfile): number {
  return (semitones - profile.centerSemitones) / profile.scale;
}

/** Also clamps to the range, because above tone 1 is still high and below tone 4 is still low. */
export function normalizeShape(shape: ToneShape, profile: VoiceProfile): ToneShape {
  const minimum = profile.shapes[4].end - MAX_OVERSHOOT;
  const maximum = profile.shapes[1].start + MAX_OVERSHOOT;
  return createShape((point) => clamp(normalizePitch(shape[point], profile), minimum, maximum));
}

/** Moves the speaker's `tone` by `gain` times `error`, but never far from the typical shape. */
export function adaptShape(
  profile: VoiceProfile,
  tone: Tone,
  error: ToneShape,
  gain: number,
): VoiceProfile {
  const shape = createShape((point) =>
    clamp(
      profile.shapes[tone][point] + gain * error[point],
      TYPICAL_SHAPES[tone][point] - MAX_SHAPE_DEVIATION,
      TYPICAL_SHAPES[tone][point] + MAX_SHAPE_DEVIATION,
    ),
  );
  return { ...profile, shapes: { ...profile.shapes, [tone]: shape } };
}
