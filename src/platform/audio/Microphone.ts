import type { MicrophonePermission } from "./MicrophonePermission";

/** "stopped" means that the signal aborted; "failed", that the microphone could not be used. */
export type CaptureOutcome = "stopped" | "permissionDenied" | "failed";

export type CaptureRequest = {
  signal: AbortSignal;
  /**
   * Receives mono samples from -1 to 1, about ten times a second, and may retain `samples`.
   * The device chooses `sampleRate`, which is constant within one capture.
   */
  onSamples(samples: Float32Array, sampleRate: number): void;
};

export type Microphone = MicrophonePermission & {
  /**
   * Streams audio until `signal` aborts or capture fails, and resolves once playback is possible
   * again. Never prompts for permission and never rejects.
   */
  captureAudio(request: CaptureRequest): Promise<CaptureOutcome>;
};
