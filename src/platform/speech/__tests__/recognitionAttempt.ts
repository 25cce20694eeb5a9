import "@/test/native/support/mockAudioModules";

import { Paths } from "expo-file-system";

import { createExpoNetwork } from "@/src/platform/network/expoNetwork";
import { createExpoRecognizer } from "@/src/platform/speech/expoRecognizer";
import { emitInterimResult } from "@/test/native/support/recognitionService";

export const RECORDING_PATH = "recordings/attempt.wav";
export const RECOGNIZED_OUTCOME = { status: "recognized", transcript: "你好", hasRecording: true };
/** Long enough for every candidate to answer `start`. */
const START_WAIT_MS = 500;

beforeEach(() => {
  jest.useFakeTimers();
  Paths.document.list().forEach((entry) => entry.delete());
});

afterEach(() => jest.useRealTimers());

export function createRecognizer() {
  return createExpoRecognizer(createExpoNetwork());
}

/** Presses the record button and holds it for `holdMs`. */
export async function startAttempt({
  recognizer = createRecognizer(),
  holdMs = START_WAIT_MS,
  targetText = "唔該晒",
  recordingPath = RECORDING_PATH,
} = {}) {
  const cancelController = new AbortController();
  const stopController = new AbortController();
  const callbacks = { onTranscript: jest.fn(), onLevel: jest.fn() };
  const outcome = recognizer.recognizeSpeech({
    ...callbacks,
    signal: cancelController.signal,
    stopSignal: stopController.signal,
    targetText,
    recordingPath,
  });
  await jest.advanceTimersByTimeAsync(holdMs);

  async function waitForOutcome(controller?: AbortController) {
    controller?.abort();
    await jest.runAllTimersAsync();
    return outcome;
  }

  return {
    ...callbacks,
    waitForOutcome,
    release: () => waitForOutcome(stopController),
    cancel: () => waitForOutcome(cancelController),
  };
}

/** Presses the record button, says 你好 and releases it. */
export async function completeAttempt(options = {}) {
  const attempt = await startAttempt(options);
  emitInterimResult("你好");
  return attempt.release();
}
