import { useRef, useState } from "react";

import type { ReaderLine } from "@/src/domain/content/readerLine";
import type { Rating } from "@/src/domain/scoring/scoreAttempt";
import { useAudioActivity } from "@/src/hooks/audio/useAudioActivity";
import { useServices } from "@/src/hooks/useServices";
import type { HapticKind } from "@/src/platform/device/Device";
import {
  createLiveSpeechStore,
  type LiveSpeechStore,
} from "@/src/services/speaking/liveSpeechStore";
import { type AttemptOutcome, recordAttempt } from "@/src/services/speaking/recordAttempt";

import { type AttemptSaving, useAttemptSaving } from "./useAttemptSaving";
import { type BlockingFailure, useRecognizerStatus } from "./useRecognizerStatus";

/** A shorter press that yields no text was a tap rather than a hold. */
const MIN_HOLD_MS = 500;

const RATING_HAPTICS: Record<Rating, HapticKind> = {
  great: "success",
  close: "tap",
  tryAgain: "error",
};

export type RetryableFailure = "noSpeech" | "tooShort" | "cancelled" | "failed";

export type DisplayedOutcome =
  Extract<AttemptOutcome, { status: "scored" }> | { status: RetryableFailure };

export type AttemptRecorder = {
  /** Set from the press on the record button until the outcome. */
  liveSpeech: LiveSpeechStore | null;
  /** True from the release or the time limit until the outcome. */
  isChecking: boolean;
  outcome: DisplayedOutcome | null;
  hasRecognizer: boolean;
  blockingFailure: BlockingFailure | null;
  saving: AttemptSaving;
  /** Records, scores and saves an attempt at `line`. */
  startRecording(line: ReaderLine): Promise<AttemptOutcome>;
  stopRecording(): void;
  clearOutcome(): void;
  clearBlockingFailure(): void;
};

export function useAttemptRecorder(): AttemptRecorder {
  const { platform, content } = useServices();
  const { activeKey: liveSpeech, startActivity } = useAudioActivity<LiveSpeechStore>();
  const { hasRecognizer, blockingFailure, setBlockingFailure } = useRecognizerStatus();
  const saving = useAttemptSaving();
  const [hasStopped, setHasStopped] = useState(false);
  const [outcome, setOutcome] = useState<DisplayedOutcome | null>(null);
  const stopControllerRef = useRef<AbortController | null>(null);

  function applyOutcome(newOutcome: AttemptOutcome, isTap: boolean): void {
    switch (newOutcome.status) {
      case "scored":
        saving.saveAttempt(newOutcome.attempt);
        platform.device.playHaptic(RATING_HAPTICS[newOutcome.result.rating]);
        return setOutcome(newOutcome);
      case "noSpeech":
      case "failed":
        return setOutcome({ status: isTap ? "tooShort" : newOutcome.status });
      case "cancelled":
        return setOutcome({ status: "cancelled" });
      default:
        return setBlockingFailure(newOutcome.status);
    }
  }

  async function startRecording(line: ReaderLine): Promise<AttemptOutcome> {
    const stopController = new AbortController();
    const store = createLiveSpeechStore();
    const press = { startTimeMs: platform.clock().getTime(), isTap: false };
    stopControllerRef.current = stopController;
    setOutcome(null);
    setHasStopped(false);

    const newOutcome = await startActivity(store, (signal) =>
      recordAttempt({ ...platform, pronunciation: content.pronunciation }, line, {
        signal,
        stopSignal: stopController.signal,
        onTranscript: store.setTranscript,
        onLevel: store.appendLevel,
        onStop() {
          press.isTap = platform.clock().getTime() - press.startTimeMs < MIN_HOLD_MS;
          setHasStopped(true);
        },
      }),
    );
    // A rapid second press cancels this recording, which is no interruption to report.
    const isSuperseded =
      newOutcome.status === "cancelled" && stopControllerRef.current !== stopController;
    if (!isSuperseded) applyOutcome(newOutcome, press.isTap);
    return newOutcome;
  }

  return {
    liveSpeech,
    isChecking: liveSpeech !== null && hasStopped,
    outcome,
    hasRecognizer,
    blockingFailure,
    saving,
    startRecording,
    stopRecording: () => stopControllerRef.current?.abort(),
    clearOutcome: () => setOutcome(null),
    clearBlockingFailure: () => setBlockingFailure(null),
  };
}
