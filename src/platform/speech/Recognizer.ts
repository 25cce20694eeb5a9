import type { MicrophonePermission } from "@/src/platform/audio/MicrophonePermission";

/**
 * "unavailable" means that the phone has no Cantonese recogniser; "offline", that its recogniser
 * failed without a connection.
 */
export type RecognitionFailure =
  "noSpeech" | "permissionDenied" | "unavailable" | "offline" | "cancelled" | "failed";

export type RecognitionOutcome =
  | {
      status: "recognized";
      transcript: string;
      /** False when no file was written at `recordingPath`, as always below Android 13. */
      hasRecording: boolean;
    }
  | { status: RecognitionFailure };

export type RecognitionOptions = {
  /** Discards the attempt. */
  signal: AbortSignal;
  /** Stops listening and delivers the result. */
  stopSignal: AbortSignal;
  /** What the learner is asked to say. Only its length may influence a real recogniser. */
  targetText: string;
  /** The FileStore path of the WAV file to write. The caller deletes the file if it discards it. */
  recordingPath: string;
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
  /** Receives the input level, from 0 to 1. Some recognisers never report it. */
  onLevel(level: number): void;
};

/** "pending" means that the system has scheduled the download or opened its own dialog. */
export type ModelDownloadOutcome = "installed" | "pending" | "failed";

export type Recognizer = MicrophonePermission & {
  /**
   * False when the phone certainly has no Cantonese recogniser. True is no guarantee:
   * `recognizeSpeech` can still resolve with "unavailable". Never rejects.
   */
  isAvailable(): Promise<boolean>;
  /**
   * Listens until a signal aborts or the recogniser ends, and resolves once playback is possible
   * again. Calls must not overlap. Never prompts for permission and never rejects.
   */
  recognizeSpeech(options: RecognitionOptions): Promise<RecognitionOutcome>;
  /** True when the phone lists an offline Cantonese model that is not installed. Never rejects. */
  canDownloadOfflineModel(): Promise<boolean>;
  /** Never rejects. */
  downloadOfflineModel(): Promise<ModelDownloadOutcome>;
};
