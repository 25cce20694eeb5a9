import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { IconDisc } from "@/src/components/ui/IconDisc";
import { useLayout } from "@/src/hooks/useLayout";
import { useServices } from "@/src/hooks/useServices";
import { useTheme } from "@/src/hooks/useTheme";
import { PILL_RADIUS } from "@/src/theme/metrics";

type Props = {
  label: string;
  isRecording: boolean;
  /** Starts and stops on a tap, for screen readers, which cannot hold a press. */
  isToggle: boolean;
  onStart(): void;
  onStop(): void;
};

/** A thumb that drifts off the button while the learner speaks must not end the recording. */
const PRESS_RETENTION_OFFSET = 400;

export function RecordButton({ label, isRecording, isToggle, onStart, onStop }: Props): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { device } = useServices().platform;
  const haloStyle = [styles.halo, isRecording && { backgroundColor: colors.playerHighlight }];

  function startRecording(): void {
    device.playHaptic("tap");
    onStart();
  }

  const handlers = isToggle
    ? { onPress: isRecording ? onStop : startRecording }
    : { onPressIn: startRecording, onPressOut: onStop };

  return (
    <Pressable
      role="button"
      aria-label={label}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={haloStyle}
      {...handlers}
    >
      <View style={haloStyle}>
        <IconDisc
          icon="microphone"
          size={isCompact ? 68 : 92}
          background="onPlayer"
          color="player"
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 7, borderRadius: PILL_RADIUS },
});
