import { S_MIN, State } from "ts-fsrs";
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/src/domain/records/types";
import { countCodePoints } from "@/src/domain/text/countCodePoints";

const idSchema = z.string().min(1);
const countSchema = z.number().int().nonnegative().safe();
const flagSchema = z.union([z.literal(0), z.literal(1)]);
const toneSchema = z.number().int().min(1).max(6);
const rfc3339TimestampSchema = z
  .string()
  .transform((text) => text.replace(" ", "T"))
  .pipe(z.string().datetime({ offset: true }))
  .pipe(z.coerce.date());
/** Yields the form of Date.toISOString, because the database compares timestamps as text. */
export const timestampSchema = z
  .string()
  .datetime({ precision: 3 })
  .or(rfc3339TimestampSchema.transform((instant) => instant.toISOString()));

/** Each field is the camelCase name of its column. */
export const RECORD_SCHEMAS = {
  favorites: z.object({ itemId: idSchema, createdAt: timestampSchema }),
  notes: z.object({
    id: idSchema,
    itemId: idSchema,
    text: z.string().refine((text) => countCodePoints(text) <= MAX_NOTE_LENGTH),
    updatedAt: timestampSchema,
  }),
  reviewCards: z.object({
    wordId: idSchema,
    hanzi: z.string().min(1),
    jyutping: z.string(),
    english: z.string(),
    state: z.nativeEnum(State),
    stability: z.number().nonnegative().finite(),
    difficulty: z.number().min(0).max(10),
    reviewCount: countSchema,
    lapseCount: countSchema,
    dueDate: z.string().date(),
    lastReviewDate: z.string().date().nullable(),
    lastReviewedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  }),
  progress: z.object({
    itemId: idSchema,
    opened: flagSchema,
    studied: flagSchema,
    lastOpenedAt: timestampSchema,
    lastSegmentIndex: countSchema,
  }),
  playedSegments: z.object({ itemId: idSchema, segmentIndex: countSchema }),
  heardUnits: z.object({ unitId: idSchema }),
  identifiedNumbers: z.object({ char: z.string().min(1) }),
  speakingAttempts: z.object({
    id: idSchema,
    segmentId: idSchema.nullable(),
    targetText: z.string(),
    recognizedText: z.string(),
    score: z.number().int().min(0).max(100),
    createdAt: timestampSchema,
  }),
  toneAttempts: z.object({
    id: idSchema,
    sessionId: idSchema,
    exercise: z.enum(["numbers", "words"]),
    questionIndex: countSchema,
    char: z.string(),
    correctTone: toneSchema,
    chosenTone: toneSchema,
    createdAt: timestampSchema,
  }),
  toneCoachAttempts: z.object({
    id: idSchema,
    hanzi: z.string(),
    jyutping: z.string(),
    targetTone: toneSchema,
    heardTone: toneSchema.nullable(),
    secondHeardTone: toneSchema.nullable(),
    createdAt: timestampSchema,
  }),
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type BackupRecords = { [Name in CollectionName]: z.infer<(typeof RECORD_SCHEMAS)[Name]>[] };
export type RecordCounts = Record<CollectionName, number>;

/** ts-fsrs throws on any other memory state, which would block every later session. */
export function hasValidMemoryState({
  stability,
  difficulty,
}: BackupRecords["reviewCards"][number]): boolean {
  return (stability === 0 && difficulty === 0) || (stability >= S_MIN && difficulty >= 1);
}
