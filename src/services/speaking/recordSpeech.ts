import noop from "lodash/noop";

import type { FileStore } from "@/src/platform/files/FileStore";
import type {
  RecognitionFailure,
  RecognitionOptions,
  Recognizer,
} from "@/src/platform/speech/Recognizer";
import { createRecordingPath } from "@/src/services/files/recordingFiles";

export const MAX_RECORDING_MS = 15_000;

type RecordingDependencies = { recognizer: Recognizer; files: FileStore };

export type RecordingRequest = Omit<RecognitionOptions, "recordingPath"> & {
  /** Called once when `stopSignal` or the time limit stops the recording, before its outcome. */
  onStop(): void;
};

type RecordingOutcome =
  | {
      status: "recognized";
      transcript: string;
      /** A FileStore path that the caller now owns, or null when the phone wrote no audio. */
      recordingPath: string | null;
    }
  | { status: RecognitionFailure };

/** Records one attempt of at most `MAX_RECORDING_MS`. Never rejects. */
export async function recordSpeech(
  { recognizer, files }: RecordingDependencies,
  { stopSignal, onStop, ...options }: RecordingRequest,
): Promise<RecordingOutcome> {
  const stopController = new AbortController();
  stopController.signal.addEventListener("abort", onStop);
  const stopRecording = (): void => stopController.abort();
  const timeoutId = setTimeout(stopRecording, MAX_RECORDING_MS);
  if (stopSignal.aborted) stopRecording();
  stopSignal.addEventListener("abort", stopRecording);

  const recordingPath = createRecordingPath();
  const outcome = await recognizer.recognizeSpeech({
    ...options,
    stopSignal: stopController.signal,
    recordingPath,
  });
  clearTimeout(timeoutId);
  stopSignal.removeEventListener("abort", stopRecording);

  const hasRecording = outcome.status === "recognized" && outcome.hasRecording;
  // A leftover file must not cost the learner the outcome.
  if (!hasRecording) await files.deleteFile(recordingPath).catch(noop);

  if (outcome.status !== "recognized") return outcome;
  return {
    status: "recognized",
    transcript: outcome.transcript,
    recordingPath: hasRecording ? recordingPath : null,
  };
}
