import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerFooter } from "@/src/components/player/PlayerScreen";
import { RecordControls, type RecordControlsProps } from "@/src/components/player/RecordControls";
import { RecordingTimer } from "@/src/components/player/RecordingTimer";
import { Text } from "@/src/components/ui/Text";
import type { VoiceCapture } from "@/src/hooks/recording/useVoiceCapture";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

type Props = Pick<RecordControlsProps, "stopVerb" | "offersPlayback" | "onStart" | "onListen"> & {
  capture: VoiceCapture<unknown>;
  showsTimer?: boolean;
  /** Pill buttons, shown above the controls between recordings. */
  children: ReactNode;
};

export function CaptureFooter({
  capture,
  showsTimer = false,
  children,
  ...controlProps
}: Props): ReactNode {
  const { state, isStopping, stopCapture, playAudio } = capture;

  return (
    <PlayerFooter>
      <View style={styles.row}>
        {state.status === "recording" ? (
          <>
            <Text variant="bodyStrong" color="onPlayer" hasLimitedScale>
              {state.frames.length > 0 ? "Listening…" : "Get ready…"}
            </Text>
            {showsTimer && <RecordingTimer isRunning={!isStopping} />}
          </>
        ) : (
          children
        )}
      </View>
      <RecordControls
        {...controlProps}
        isRecording={state.status === "recording"}
        isChecking={isStopping}
        startVerb={state.status === "idle" ? "record" : "try again"}
        onStop={stopCapture}
        onPlayRecording={state.status === "analyzed" ? () => playAudio(state.audio) : undefined}
      />
    </PlayerFooter>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
});
