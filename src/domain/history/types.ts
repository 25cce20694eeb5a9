import type {
  SpeakingAttempt,
  ToneAttempt,
  ToneCoachAttempt,
  ToneExercise,
} from "@/src/domain/records/types";

export type SpeakingEntry = SpeakingAttempt & { kind: "speaking" };

export type SessionAnswer = Pick<ToneAttempt, "char" | "correctTone" | "chosenTone">;

export type ToneSessionEntry = {
  kind: "toneSession";
  /** The session id. */
  id: string;
  exercise: ToneExercise;
  /** In question order. */
  answers: SessionAnswer[];
  createdAt: string;
};

export type ToneCoachEntry = ToneCoachAttempt & { kind: "toneCoach" };

export type HistoryEntry = SpeakingEntry | ToneSessionEntry | ToneCoachEntry;

/** The sort key of an entry. History lists entries in descending order of it. */
export type HistoryCursor = Pick<HistoryEntry, "createdAt" | "id">;

export type HistoryPage = { entries: HistoryEntry[]; nextCursor: HistoryCursor | null };
