import { createPitchTracker, type PitchFrame } from "@/src/domain/pitch/createPitchTracker";
import type { Microphone } from "@/src/platform/audio/Microphone";

/**
 * Learners release as the syllable ends, and its end separates tone 2 from tone 5. The microphone
 * drops its last partial buffer, so this keeps 150 to 250 ms.
 */
export const RELEASE_DELAY_MS = 250;
/** A shorter capture came from a tap, and holds at most the start of a syllable. */
const MIN_CAPTURE_MS = 500;
/** Tracing takes time in proportion to the frame count, so the report interval grows with it. */
const MIN_REPORT_GROWTH_RATIO = 1.05;

export type CapturedAudio = { chunks: Float32Array[]; sampleRate: number };

export type VoiceCaptureFailure = "tooShort" | "cancelled" | "permissionDenied" | "failed";

type VoiceCaptureOutcome =
  | { status: "captured"; audio: CapturedAudio; frames: PitchFrame[] }
  | { status: VoiceCaptureFailure };

type VoiceCaptureRequest = {
  /** Discards the capture. */
  signal: AbortSignal;
  /** Ends the capture after `RELEASE_DELAY_MS`. */
  stopSignal: AbortSignal;
  maxDurationMs: number;
  /** Receives all frames so far, starting when the microphone delivers its first buffer. */
  onFrames(frames: PitchFrame[]): void;
};

/** Captures audio into memory and tracks its pitch. Never rejects. */
export async function captureVoice(
  microphone: Microphone,
  { signal, stopSignal, maxDurationMs, onFrames }: VoiceCaptureRequest,
): Promise<VoiceCaptureOutcome> {
  if (signal.aborted) return { status: "cancelled" };
  if (stopSignal.aborted) return { status: "tooShort" };

  const controller = new AbortController();
  const endCapture = (): void => controller.abort();
  const timers = [setTimeout(endCapture, maxDurationMs)];
  const scheduleEnd = (): void => void timers.push(setTimeout(endCapture, RELEASE_DELAY_MS));
  signal.addEventListener("abort", endCapture);
  stopSignal.addEventListener("abort", scheduleEnd);

  const tracker = createPitchTracker();
  const audio: CapturedAudio = { chunks: [], sampleRate: 0 };
  const frames: PitchFrame[] = [];
  let durationMs = 0;
  let reportedFrameCount = 0;

  const outcome = await microphone.captureAudio({
    signal: controller.signal,
    onSamples(samples, sampleRate) {
      audio.chunks.push(samples);
      audio.sampleRate = sampleRate;
      durationMs += (1000 * samples.length) / sampleRate;
      frames.push(...tracker.addSamples(samples, sampleRate));
      if (frames.length < reportedFrameCount * MIN_REPORT_GROWTH_RATIO) return;
      reportedFrameCount = frames.length;
      onFrames([...frames]);
    },
  });
  stopSignal.removeEventListener("abort", scheduleEnd);
  timers.forEach((timer) => clearTimeout(timer));

  if (signal.aborted) return { status: "cancelled" };
  if (outcome !== "stopped") return { status: outcome };
  if (durationMs >= MIN_CAPTURE_MS) return { status: "captured", audio, frames };
  return { status: stopSignal.aborted ? "tooShort" : "failed" };
}
