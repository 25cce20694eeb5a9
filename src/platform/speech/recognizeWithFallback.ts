import { listSpokenCharacters } from "@/src/domain/scoring/characters";
import { hasAudioSamples } from "@/src/platform/audio/hasAudioSamples";
import { getDocumentFile } from "@/src/platform/files/documentFiles";
import type { Network } from "@/src/platform/network/Network";

import type { FallbackPlan } from "./fallbackPlan";
import { runRecognitionSession, type SessionError, type SessionResult } from "./recognitionSession";
import type { RecognitionOptions, RecognitionOutcome } from "./Recognizer";
import { prepareStartOptions } from "./startOptions";

/** Silence is reported as an error, even after interim results, and so is Android's `stop`. */
function hasEndedNormally(error: SessionError | null, stopSignal: AbortSignal): boolean {
  if (error === "client") return stopSignal.aborted;
  return error === null || error === "no-speech" || error === "speech-timeout";
}

function isUnsupportedError(error: SessionError | null): boolean {
  return error === "language-not-supported" || error === "service-not-allowed";
}

/** Returns null when the recogniser itself failed, so that another one may succeed. */
function getSessionOutcome(
  { transcript, error, hasRecordingUri }: SessionResult,
  { signal, stopSignal, recordingPath }: RecognitionOptions,
): RecognitionOutcome | null {
  if (signal.aborted || error === "interrupted") return { status: "cancelled" };
  if (error === "not-allowed") return { status: "permissionDenied" };
  if (!hasEndedNormally(error, stopSignal)) return null;
  if (listSpokenCharacters(transcript).length === 0) return { status: "noSpeech" };

  const hasRecording = hasRecordingUri && hasAudioSamples(getDocumentFile(recordingPath));
  return { status: "recognized", transcript, hasRecording };
}

/** Tries the plan's candidates in turn, until one works or the learner's speech has been lost. */
export async function recognizeWithFallback(
  plan: FallbackPlan,
  network: Network,
  options: RecognitionOptions,
): Promise<RecognitionOutcome> {
  const candidates = await plan.getCandidates();
  if (options.signal.aborted) return { status: "cancelled" };
  if (candidates.length === 0) return { status: "unavailable" };
  if (options.stopSignal.aborted) return { status: "noSpeech" };

  let unsupportedCount = 0;
  for (const candidate of candidates) {
    const result = await runRecognitionSession(prepareStartOptions(candidate, options), options);
    const outcome = getSessionOutcome(result, options);
    if (outcome) return outcome;

    plan.recordFailure(candidate);
    if (isUnsupportedError(result.error)) unsupportedCount += 1;
    if (result.transcript !== "" || options.stopSignal.aborted) break;
  }

  // No error code identifies a missing connection on both platforms.
  if (!(await network.isOnline())) return { status: "offline" };
  return { status: unsupportedCount === candidates.length ? "unavailable" : "failed" };
}
