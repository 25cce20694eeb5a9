import { v4 as createUuid } from "uuid";

import type { PronunciationRepository } from "@/src/data/content/pronunciationRepository";
import type { ReaderLine } from "@/src/domain/content/readerLine";
import type { SpeakingAttempt } from "@/src/domain/records/types";
import { type AttemptScore, scoreAttempt } from "@/src/domain/scoring/scoreAttempt";
import type { AppPlatform } from "@/src/platform/AppPlatform";
import type { RecognitionFailure } from "@/src/platform/speech/Recognizer";

import { type RecordingRequest, recordSpeech } from "./recordSpeech";

type AttemptDependencies = Pick<AppPlatform, "recognizer" | "files" | "clock"> & {
  pronunciation: Pick<PronunciationRepository, "getCharacterReadings">;
};

export type AttemptOutcome =
  | { status: "scored"; attempt: SpeakingAttempt; result: AttemptScore }
  | { status: RecognitionFailure };

/** Records and scores one attempt at `line`, without saving it. Never rejects. */
export async function recordAttempt(
  dependencies: AttemptDependencies,
  line: ReaderLine,
  request: Omit<RecordingRequest, "targetText">,
): Promise<AttemptOutcome> {
  const outcome = await recordSpeech(dependencies, { ...request, targetText: line.hanzi });
  if (outcome.status !== "recognized") return outcome;

  // Without readings, only homophones and tone hints are lost, rather than the whole attempt.
  const characterReadings = await dependencies.pronunciation
    .getCharacterReadings(outcome.transcript)
    .catch(() => new Map<string, string[]>());
  const result = scoreAttempt(line, outcome.transcript, characterReadings);

  return {
    status: "scored",
    result,
    attempt: {
      id: createUuid(),
      segmentId: line.id ?? null,
      targetText: line.hanzi,
      recognizedText: outcome.transcript,
      score: result.score,
      audioUri: outcome.recordingPath,
      createdAt: dependencies.clock().toISOString(),
    },
  };
}
