import {
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule as nativeModule,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from "expo-speech-recognition";
import clamp from "lodash/clamp";

import type { RecognitionOptions } from "./Recognizer";
import { applyResult, EMPTY_TRANSCRIPT, finalizeSegment, formatTranscript } from "./transcript";

export type SessionError = ExpoSpeechRecognitionErrorCode | "start-timeout";

export type SessionResult = {
  transcript: string;
  /** The first error, unless the session had already delivered its last result. */
  error: SessionError | null;
  /** True when an `audioend` event confirmed that the recording was written. */
  hasRecordingUri: boolean;
};

/**
 * "pending" has received no event yet; "starting" has Android's `audiostart` but no `start`;
 * "stopping" awaits the last result; "ending" awaits only `end`.
 */
type SessionState = "pending" | "starting" | "listening" | "stopping" | "ending";

const START_TIMEOUT_MS = 5000;
const FINAL_RESULT_TIMEOUT_MS = 4000;
const END_TIMEOUT_MS = 1000;
/** Volume runs from about -2 to 10, and is inaudible below 0. */
const MAX_VOLUME = 10;

/** One native session, from `start` to `end`. */
class RecognitionSession {
  private state: SessionState = "pending";
  private transcript = EMPTY_TRANSCRIPT;
  private error: SessionError | null = null;
  private hasLastResult = false;
  private hasRecordingUri = false;
  private timer?: ReturnType<typeof setTimeout>;
  private subscriptions: { remove(): void }[] = [];

  constructor(
    private readonly options: RecognitionOptions,
    private readonly onSettled: (result: SessionResult) => void,
  ) {}

  start(startOptions: ExpoSpeechRecognitionOptions): void {
    // Events are delivered asynchronously, so none is missed, and a throw leaves no listener.
    nativeModule.start(startOptions);
    this.subscriptions = [
      nativeModule.addListener("audiostart", this.handleAudioStart),
      nativeModule.addListener("start", this.handleStart),
      nativeModule.addListener("result", this.handleResult),
      nativeModule.addListener("error", this.handleError),
      nativeModule.addListener("end", this.handleEnd),
      nativeModule.addListener("nomatch", () => {
        this.transcript = finalizeSegment(this.transcript);
      }),
      nativeModule.addListener("audioend", ({ uri }) => {
        if (uri) this.hasRecordingUri = true;
      }),
      nativeModule.addListener("volumechange", ({ value }) => {
        this.options.onLevel(clamp(value / MAX_VOLUME, 0, 1));
      }),
    ];
    this.options.signal.addEventListener("abort", this.applySignals);
    this.options.stopSignal.addEventListener("abort", this.applySignals);
    this.replaceTimer(START_TIMEOUT_MS, () => {
      this.error = "start-timeout";
      this.abort();
    });
  }

  /** Does nothing while pending: on iOS, `stop` or `abort` could overtake `start` and be lost. */
  private readonly applySignals = (): void => {
    if (this.state === "pending" || this.state === "ending") return;

    if (this.options.signal.aborted) {
      this.abort();
    } else if (this.options.stopSignal.aborted && this.state === "listening") {
      this.state = "stopping";
      this.replaceTimer(FINAL_RESULT_TIMEOUT_MS, () => this.abort());
      nativeModule.stop();
    }
  };

  private readonly handleAudioStart = (): void => {
    if (this.state !== "pending") return;
    this.state = "starting";
    this.applySignals();
  };

  private readonly handleStart = (): void => {
    if (this.state !== "pending" && this.state !== "starting") return;
    this.state = "listening";
    clearTimeout(this.timer);
    this.applySignals();
  };

  private readonly handleResult = (event: ExpoSpeechRecognitionResultEvent): void => {
    if (this.options.signal.aborted) return;
    if (event.isFinal && this.state === "stopping") this.hasLastResult = true;
    this.transcript = applyResult(this.transcript, event);
    this.options.onTranscript(formatTranscript(this.transcript));
  };

  private readonly handleError = ({ error }: ExpoSpeechRecognitionErrorEvent): void => {
    // "aborted" only acknowledges a call of `abort`, possibly by the previous session.
    if (error === "aborted" || this.state === "ending") return;
    if (!this.hasLastResult) this.error = error;
    this.waitForEnd();
  };

  private readonly handleEnd = (): void => {
    // Android can tear down twice, so an `end` before any other event is the previous session's.
    if (this.state !== "pending") this.settle();
  };

  private abort(): void {
    this.waitForEnd();
    nativeModule.abort();
  }

  /** iOS omits `end` when it cannot construct its recogniser, hence the timeout. */
  private waitForEnd(): void {
    this.state = "ending";
    this.replaceTimer(END_TIMEOUT_MS, () => this.settle());
  }

  private replaceTimer(timeoutMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, timeoutMs);
  }

  private settle(): void {
    clearTimeout(this.timer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.options.signal.removeEventListener("abort", this.applySignals);
    this.options.stopSignal.removeEventListener("abort", this.applySignals);
    this.onSettled({
      transcript: formatTranscript(this.transcript),
      error: this.error,
      hasRecordingUri: this.hasRecordingUri,
    });
  }
}

/** The native events carry no session id, so the caller must run one session at a time. */
export function runRecognitionSession(
  startOptions: ExpoSpeechRecognitionOptions,
  options: RecognitionOptions,
): Promise<SessionResult> {
  return new Promise((resolve) => new RecognitionSession(options, resolve).start(startOptions));
}
