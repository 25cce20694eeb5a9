import { useRef, useState } from "react";

import type { PitchFrame } from "@/src/domain/pitch/createPitchTracker";
import { useAudioActivity } from "@/src/hooks/audio/useAudioActivity";
import { useToast } from "@/src/hooks/ui/useToast";
import { useServices } from "@/src/hooks/useServices";
import {
  type CapturedAudio,
  captureVoice,
  type VoiceCaptureFailure,
} from "@/src/services/audio/captureVoice";
import { playCapturedAudio } from "@/src/services/audio/playCapturedAudio";

export type RejectionReason = VoiceCaptureFailure | "noVoice";

export type CaptureState<Analysis> =
  | { status: "idle" }
  /** `frames` is empty until the microphone has started. */
  | { status: "recording"; frames: PitchFrame[] }
  | { status: "analyzed"; analysis: Analysis; audio: CapturedAudio }
  | { status: "rejected"; reason: RejectionReason };

type VoiceCaptureOptions<Analysis> = {
  maxDurationMs: number;
  /** Returns null when `frames` have no voice. */
  analyzeFrames(frames: PitchFrame[]): Analysis | null;
};

export type VoiceCapture<Analysis> = {
  state: CaptureState<Analysis>;
  /** True from the release until the capture ends. */
  isStopping: boolean;
  /** True once a capture has been analysed or rejected. */
  hasEnded: boolean;
  isPlaying: boolean;
  /** Resolves with the state in which the capture ended. */
  startCapture(): Promise<CaptureState<Analysis>>;
  stopCapture(): void;
  /** Discards the finished capture and stops any playback. */
  clearCapture(): void;
  playAudio(audio: CapturedAudio): Promise<void>;
};

/** Records the learner's voice into memory, without the recogniser. */
export function useVoiceCapture<Analysis>({
  maxDurationMs,
  analyzeFrames,
}: VoiceCaptureOptions<Analysis>): VoiceCapture<Analysis> {
  const { platform, audio: audioCoordinator } = useServices();
  const { activeKey, startActivity } = useAudioActivity<"capture" | "playback">();
  const showToast = useToast();
  const [state, setState] = useState<CaptureState<Analysis>>({ status: "idle" });
  const [isReleased, setIsReleased] = useState(false);
  const stopControllerRef = useRef<AbortController | null>(null);

  async function captureAndAnalyze(stopSignal: AbortSignal): Promise<CaptureState<Analysis>> {
    const outcome = await startActivity("capture", (signal) =>
      captureVoice(platform.microphone, {
        signal,
        stopSignal,
        maxDurationMs,
        onFrames: (frames) => setState({ status: "recording", frames }),
      }),
    );
    if (outcome.status !== "captured") return { status: "rejected", reason: outcome.status };

    const analysis = analyzeFrames(outcome.frames);
    if (analysis === null) return { status: "rejected", reason: "noVoice" };
    return { status: "analyzed", analysis, audio: outcome.audio };
  }

  async function startCapture(): Promise<CaptureState<Analysis>> {
    const stopController = new AbortController();
    stopControllerRef.current = stopController;
    setIsReleased(false);
    setState({ status: "recording", frames: [] });
    const finalState = await captureAndAnalyze(stopController.signal);
    if (stopControllerRef.current === stopController) setState(finalState);
    return finalState;
  }

  function stopCapture(): void {
    stopControllerRef.current?.abort();
    setIsReleased(true);
  }

  function clearCapture(): void {
    audioCoordinator.cancelCurrentActivity();
    setState({ status: "idle" });
  }

  async function playAudio(audio: CapturedAudio): Promise<void> {
    const outcome = await startActivity("playback", (signal) =>
      playCapturedAudio(platform, audio, signal),
    );
    if (outcome === "failed") showToast({ message: "Your recording couldn’t be played." });
  }

  return {
    state,
    isStopping: state.status === "recording" && isReleased,
    hasEnded: state.status === "analyzed" || state.status === "rejected",
    isPlaying: activeKey === "playback",
    startCapture,
    stopCapture,
    clearCapture,
    playAudio,
  };
}
