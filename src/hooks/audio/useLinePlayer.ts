import { useEffect, useState } from "react";

import type { Speakable } from "@/src/domain/content/speechText";
import { useAppStore } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import { type PlaybackMode, playLines } from "@/src/services/audio/playLines";
import { selectIsVoiceMissing } from "@/src/state/store";

import { useAudioActivity } from "./useAudioActivity";
import { useSpeakExpression } from "./useSpeakExpression";

type LinePlayerOptions = {
  lines: Speakable[];
  initialIndex?: number;
  /** Called for each line that was spoken to its end. */
  onLineComplete?(index: number): void;
};

export type LinePlayer = {
  lineCount: number;
  currentIndex: number;
  /** Null while stopped. */
  mode: PlaybackMode | null;
  /** True during the pause in which the learner says the line back. */
  isPausedAfterLine: boolean;
  startPlayback(mode: PlaybackMode, index: number): void;
  stopPlayback(): void;
  /** Plays from the current line to the end, or from the start if the last line is current. */
  playAll(): void;
  /** Makes `index` the current line and speaks it, if there is a voice. Play all continues from it. */
  selectLine(index: number): void;
  /** Stops playback and makes `index` the current line. */
  stopAtLine(index: number): void;
};

export function useLinePlayer({
  lines,
  initialIndex = 0,
  onLineComplete,
}: LinePlayerOptions): LinePlayer {
  const { device } = useServices().platform;
  const store = useAppStore();
  const speakExpression = useSpeakExpression();
  const { activeKey: mode, startActivity, cancelActivity } = useAudioActivity<PlaybackMode>();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isPaused, setIsPaused] = useState(false);

  const isPlaying = mode !== null;
  useEffect(() => (isPlaying ? device.keepScreenAwake() : undefined), [device, isPlaying]);

  function startPlayback(playbackMode: PlaybackMode, startIndex: number): void {
    void startActivity(playbackMode, (signal) =>
      playLines(
        {
          mode: playbackMode,
          startIndex,
          lineCount: lines.length,
          speakLine: (index) => speakExpression(lines[index], signal),
          shouldPauseAfterLine: () => store.getState().settings.pausesAfterLine,
          onLineStart: (index) => {
            setSelectedIndex(index);
            setIsPaused(false);
          },
          onLineComplete: (index) => onLineComplete?.(index),
          onPauseStart: () => setIsPaused(true),
        },
        signal,
      ),
    );
  }

  function selectLine(index: number): void {
    if (selectIsVoiceMissing(store.getState())) setSelectedIndex(index);
    else startPlayback(mode === "all" ? "all" : "single", index);
  }

  function stopAtLine(index: number): void {
    cancelActivity();
    setSelectedIndex(index);
  }

  // A content update can shorten the item that is open.
  const lastIndex = lines.length - 1;
  const currentIndex = Math.min(selectedIndex, lastIndex);

  return {
    lineCount: lines.length,
    currentIndex,
    mode,
    isPausedAfterLine: isPlaying && isPaused,
    startPlayback,
    stopPlayback: cancelActivity,
    playAll: () => startPlayback("all", currentIndex === lastIndex ? 0 : currentIndex),
    selectLine,
    stopAtLine,
  };
}
