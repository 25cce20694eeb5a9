import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottomControls } from "@/src/components/ui/BottomControls";
import { IconButton } from "@/src/components/ui/IconButton";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useVoiceButtonProps } from "@/src/components/voice/useVoiceButtonProps";
import type { LinePlayer } from "@/src/hooks/audio/useLinePlayer";
import { useBottomInset } from "@/src/hooks/ui/useBottomInset";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MAX_READING_WIDTH, PILL_RADIUS } from "@/src/theme/metrics";

import { PlaybackOptions } from "./PlaybackOptions";

/** A missing handler disables its button. */
export type SkipControls = { noun: string; onPrevious?(): void; onNext?(): void };

type Props = {
  player: LinePlayer;
  /** By default, the skip buttons move between lines. */
  skipControls?: SkipControls;
  /** The control at the right end of the bar. */
  children: ReactNode;
};

const PROMPT_HEIGHT = 30;

function createLineSkipControls({ currentIndex, lineCount, selectLine }: LinePlayer): SkipControls {
  return {
    noun: "line",
    onPrevious: currentIndex > 0 ? () => selectLine(currentIndex - 1) : undefined,
    onNext: currentIndex < lineCount - 1 ? () => selectLine(currentIndex + 1) : undefined,
  };
}

export function PlaybackBar({ player, skipControls, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { noun, onPrevious, onNext } = skipControls ?? createLineSkipControls(player);
  const isPlaying = player.mode === "all" || player.mode === "repeat";

  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: useBottomInset() }}>
      <ProgressBar fraction={(player.currentIndex + 1) / player.lineCount} height={2} />
      <BottomControls style={styles.controls}>
        <View style={[styles.side, styles.centered]}>
          <PlaybackOptions />
        </View>
        <IconButton
          icon="step-backward"
          label={`Previous ${noun}`}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <Touchable
          {...useVoiceButtonProps()}
          label={isPlaying ? "Stop playback" : "Play all"}
          style={styles.playButton}
          onPress={isPlaying ? player.stopPlayback : player.playAll}
        >
          <IconDisc icon={isPlaying ? "pause" : "play"} size={56} />
        </Touchable>
        <IconButton
          icon="step-forward"
          label={`Next ${noun}`}
          disabled={!onNext}
          onPress={onNext}
        />
        <View style={styles.side}>{children}</View>
      </BottomControls>
      {player.isPausedAfterLine && (
        <View style={[styles.prompt, { backgroundColor: colors.primarySoft }]}>
          <Text variant="smallStrong" color="primary" isCentered hasLimitedScale>
            Your turn: say it back
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_READING_WIDTH,
    // Fits a caption of two lines, so that the bar keeps its height when the caption changes.
    minHeight: 76,
  },
  side: { width: 80 },
  centered: { alignItems: "center" },
  // Overlays the list, which would otherwise be resized at each pause.
  prompt: {
    position: "absolute",
    top: -PROMPT_HEIGHT,
    width: "100%",
    height: PROMPT_HEIGHT,
    justifyContent: "center",
  },
  playButton: { borderRadius: PILL_RADIUS },
});
