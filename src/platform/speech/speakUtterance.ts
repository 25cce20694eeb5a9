import * as Speech from "expo-speech";
import once from "lodash/once";

import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";

import { SPEECH_LANGUAGE, type SpeechOptions } from "./Speaker";

/** iOS never reports an error, and an Android engine can accept an utterance and stay silent. */
const START_TIMEOUT_MS = 5000;
/** About four times the duration of a syllable at rate 1. */
const TIMEOUT_PER_CHARACTER_MS = 1000;

/** Empties the engine's queue. Never rejects. */
export function stopSpeech(): Promise<void> {
  return Speech.stop().catch(() => undefined);
}

/** Submits one utterance. `signal` must not have aborted yet. */
export function speakUtterance(
  text: string,
  voice: Speech.Voice,
  { rate, signal }: SpeechOptions,
): Promise<PlaybackOutcome> {
  return new Promise((resolve) => {
    const settleUtterance = once((outcome: PlaybackOutcome) => {
      clearTimeout(startTimer);
      clearTimeout(completionTimer);
      signal.removeEventListener("abort", handleAbort);
      resolve(outcome);
    });

    function stopUtterance(outcome: PlaybackOutcome): void {
      // Settles first, because iOS can report a stopped utterance as done.
      settleUtterance(outcome);
      void stopSpeech();
    }
    const handleAbort = (): void => stopUtterance("cancelled");
    const handleTimeout = (): void => stopUtterance("failed");

    const startTimer = setTimeout(handleTimeout, START_TIMEOUT_MS);
    // Neither platform reports an utterance that a call or an alarm interrupts.
    const completionTimer = setTimeout(
      handleTimeout,
      START_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate,
    );
    signal.addEventListener("abort", handleAbort);

    Speech.speak(text, {
      language: SPEECH_LANGUAGE,
      // Android does not resolve the tag zh-HK, and without a voice would speak Mandarin.
      voice: voice.identifier,
      rate,
      onStart: () => clearTimeout(startTimer),
      onDone: () => settleUtterance("completed"),
      onStopped: () => settleUtterance("cancelled"),
      onError: () => settleUtterance("failed"),
    });
  });
}
