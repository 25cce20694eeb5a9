import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";

import { waitForDelay } from "./waitForDelay";

export type PlaybackMode = "single" | "repeat" | "all";

type LinePlayback = {
  mode: PlaybackMode;
  startIndex: number;
  lineCount: number;
  speakLine(index: number): Promise<PlaybackOutcome>;
  /** Called after each line, so that the learner can change the option during playback. */
  shouldPauseAfterLine(): boolean;
  onLineStart(index: number): void;
  onLineComplete(index: number): void;
  onPauseStart(): void;
};

const GAP_MS: Record<Exclude<PlaybackMode, "single">, number> = { all: 250, repeat: 900 };

/** A learner needs a moment to begin, and speaks more slowly than the voice. */
function computePauseMs(speechDurationMs: number): number {
  return 1000 + 1.3 * speechDurationMs;
}

/** Speaks lines one at a time, and stops at the first that is cancelled or fails. */
export async function playLines(playback: LinePlayback, signal: AbortSignal): Promise<void> {
  let index = playback.startIndex;

  while (index < playback.lineCount && !signal.aborted) {
    playback.onLineStart(index);
    const startTime = performance.now();
    if ((await playback.speakLine(index)) !== "completed") return;
    playback.onLineComplete(index);

    if (playback.mode === "single") return;
    if (playback.mode === "all") index++;

    if (playback.shouldPauseAfterLine()) {
      playback.onPauseStart();
      await waitForDelay(computePauseMs(performance.now() - startTime), signal);
    } else if (index < playback.lineCount) {
      await waitForDelay(GAP_MS[playback.mode], signal);
    }
  }
}
