import { z } from "zod";

import {
  DIALOGUE_ROLES,
  type Level,
  LEVELS,
  REDUPLICATION_PATTERNS,
  REGISTERS,
} from "@/src/domain/content/types";

import { englishSchema, textSchema } from "./parseFormats";

const segmentSchema = z
  .object({
    speaker: z.enum(DIALOGUE_ROLES).optional(),
    words: textSchema,
    english: englishSchema.optional(),
    speechText: textSchema.optional(),
  })
  .strict();
export type SegmentSource = z.infer<typeof segmentSchema>;

function isLevel(value: number): value is Level {
  return LEVELS.some((level) => level === value);
}

/** The fields of every category. `validateItem` checks which of them one category takes. */
export const itemSchema = z
  .object({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)+$/, "must be lower-case kebab-case ASCII"),
    title: textSchema,
    english: englishSchema.optional(),
    level: z.coerce
      .number()
      .catch(0)
      .refine(isLevel, `must be one of ${LEVELS.join(", ")}`),
    topic: textSchema.regex(/^[^A-Z]*$/, "must be lower case").optional(),
    note: englishSchema.optional(),
    literal: englishSchema.optional(),
    register: z.enum(REGISTERS).optional(),
    keyChar: z
      .string()
      .regex(/^\p{Script=Han}$/u, "must be one hanzi")
      .optional(),
    pattern: z.enum(REDUPLICATION_PATTERNS).optional(),
    speechText: textSchema.optional(),
    segments: z.array(segmentSchema).min(1).optional(),
    examples: z.array(segmentSchema).optional(),
  })
  .strict();
export type ItemSource = z.infer<typeof itemSchema>;
