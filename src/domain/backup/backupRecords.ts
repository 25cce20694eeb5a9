import { S_MIN, State } from "ts-fsrs";
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/src/domain/records/types";
import { countCodePoints } from "@/src/domain/text/countCodePoints";

const id = z.string().min(1);
const count = z.number().int().nonnegative().safe();
const flag = z.union([z.literal(0), z.literal(1)]);
const tone = z.number().int().min(1).max(6);
const rfc3339Timestamp = z
  .string()
  .transform((text) => text.replace(" ", "T"))
  .pipe(z.string().datetime({ offset: true }))
  .pipe(z.coerce.date());
/** Yields the form of Date.toISOString, because the database compares timestamps as text. */
export const timestamp = z
  .string()
  .datetime({ precision: 3 })
  .or(rfc3339Timestamp.transform((instant) => instant.toISOString()));

/** Each field is the camelCase name of its column. */
export const RECORD_SCHEMAS = {
  favorites: z.object({ itemId: id, createdAt: timestamp }),
  notes: z.object({
    id,
    itemId: id,
    text: z.string().refine((text) => countCodePoints(text) <= MAX_NOTE_LENGTH),
    updatedAt: timestamp,
  }),
  reviewCards: z.object({
    wordId: id,
    hanzi: z.string().min(1),
    jyutping: z.string(),
    english: z.string(),
    state: z.nativeEnum(State),
    stability: z.number().nonnegative().finite(),
    difficulty: z.number().min(0).max(10),
    reviewCount: count,
    lapseCount: count,
    dueDate: z.string().date(),
    lastReviewDate: z.string().date().nullable(),
    lastReviewedAt: timestamp.nullable(),
    createdAt: timestamp,
  }),
  progress: z.object({
    itemId: id,
    opened: flag,
    studied: flag,
    lastOpenedAt: timestamp,
    lastSegmentIndex: count,
  }),
  playedSegments: z.object({ itemId: id, segmentIndex: count }),
  heardUnits: z.object({ unitId: id }),
  identifiedNumbers: z.object({ char: z.string().min(1) }),
  speakingAttempts: z.object({
    id,
    segmentId: id.nullable(),
    targetText: z.string(),
    recognizedText: z.string(),
    score: z.number().int().min(0).max(100),
    createdAt: timestamp,
  }),
  toneAttempts: z.object({
    id,
    sessionId: id,
    exercise: z.enum(["numbers", "words"]),
    questionIndex: count,
    char: z.string(),
    correctTone: tone,
    chosenTone: tone,
    createdAt: timestamp,
  }),
  toneCoachAttempts: z.object({
    id,
    hanzi: z.string(),
    jyutping: z.string(),
    targetTone: tone,
    heardTone: tone.nullable(),
    secondHeardTone: tone.nullable(),
    createdAt: timestamp,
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
