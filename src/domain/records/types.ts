import type { Tone } from "@/src/domain/jyutping/tones";

export const MAX_NOTE_LENGTH = 500;

export type Favorite = { itemId: string; createdAt: string };

export type Note = { id: string; itemId: string; text: string; updatedAt: string };

export const SAVED_RECORD_KINDS = ["favorite", "note"] as const;
export type SavedRecordKind = (typeof SAVED_RECORD_KINDS)[number];

export type ReadingPosition = { itemId: string; segmentIndex: number };

export type SpeakingAttempt = {
  id: string;
  segmentId: string | null;
  targetText: string;
  recognizedText: string;
  score: number;
  /** A FileStore path, or null when there is no recording. */
  audioUri: string | null;
  createdAt: string;
};

export type ToneExercise = "numbers" | "words";

export type ToneAttempt = {
  id: string;
  sessionId: string;
  char: string;
  correctTone: Tone;
  chosenTone: Tone;
  correct: boolean;
  createdAt: string;
};

export type ToneCoachAttempt = {
  id: string;
  hanzi: string;
  jyutping: string;
  targetTone: Tone;
  /** Null when the pitch was unlike any tone. */
  heardTone: Tone | null;
  /** Set when the verdict was between two tones. */
  secondHeardTone: Tone | null;
  createdAt: string;
};
