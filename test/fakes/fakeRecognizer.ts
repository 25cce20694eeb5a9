import type { PermissionStatus } from "@/src/platform/audio/MicrophonePermission";
import type { FileStore } from "@/src/platform/files/FileStore";
import type {
  ModelDownloadOutcome,
  RecognitionOptions,
  RecognitionOutcome,
  Recognizer,
} from "@/src/platform/speech/Recognizer";

/** A test scripts the recogniser by assigning these fields. */
export type FakeRecognizer = Recognizer & {
  permission: PermissionStatus;
  /** The learner's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  hasCantonese: boolean;
  /** The result of downloading the offline model, or null when the phone offers none. */
  downloadOutcome: ModelDownloadOutcome | null;
  /** One outcome per attempt. An attempt without one hears nothing. */
  queuedOutcomes: RecognitionOutcome[];
  /** Queues a recognised attempt that has a recording. */
  queueTranscript(transcript: string): void;
  requests: RecognitionOptions[];
  isListening: boolean;
};

const RECORDING_BYTES = 3200;

function waitForAnyAbort(signals: AbortSignal[]) {
  return new Promise<void>((resolve) => {
    for (const signal of signals) {
      if (signal.aborted) resolve();
      signal.addEventListener("abort", () => resolve());
    }
  });
}

/**
 * Reports a transcript at once and its outcome on release. A failure other than "noSpeech"
 * resolves without waiting. Recordings are written to `files` when it is given.
 */
export function createFakeRecognizer(files?: FileStore): FakeRecognizer {
  const recognizer: FakeRecognizer = {
    permission: "granted",
    promptAnswer: "granted",
    hasCantonese: true,
    downloadOutcome: null,
    queuedOutcomes: [],
    requests: [],
    isListening: false,

    queueTranscript(transcript) {
      recognizer.queuedOutcomes.push({ status: "recognized", transcript, hasRecording: true });
    },

    getPermission: async () => recognizer.permission,
    async requestPermission() {
      if (recognizer.permission === "undetermined") recognizer.permission = recognizer.promptAnswer;
      return recognizer.permission;
    },

    isAvailable: async () => recognizer.hasCantonese,
    canDownloadOfflineModel: async () => recognizer.downloadOutcome !== null,
    async downloadOfflineModel() {
      const outcome = recognizer.downloadOutcome ?? "failed";
      if (outcome === "installed") recognizer.downloadOutcome = null;
      return outcome;
    },

    async recognizeSpeech(options) {
      recognizer.requests.push(options);
      if (recognizer.permission !== "granted") return { status: "permissionDenied" };
      if (!recognizer.hasCantonese) return { status: "unavailable" };

      await files?.writeBytes(options.recordingPath, new Uint8Array(RECORDING_BYTES));
      const outcome = recognizer.queuedOutcomes.shift() ?? { status: "noSpeech" };
      if (outcome.status === "recognized") {
        options.onLevel(0.5);
        options.onTranscript(outcome.transcript);
      } else if (outcome.status !== "noSpeech") {
        return outcome;
      }

      recognizer.isListening = true;
      await waitForAnyAbort([options.signal, options.stopSignal]);
      recognizer.isListening = false;
      return options.signal.aborted ? { status: "cancelled" } : outcome;
    },
  };
  return recognizer;
}
