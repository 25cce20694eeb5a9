import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { IconDisc } from "@/src/components/ui/IconDisc";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { useServices } from "@/src/hooks/useServices";
import { PILL_RADIUS, PRESSED_OPACITY } from "@/src/theme/metrics";

type Props = {
  label: string;
  isRecording: boolean;
  isBusy: boolean;
  /** Starts and stops on a tap, for screen readers, which cannot hold a press. */
  isToggle: boolean;
  onStart(): void;
  onStop(): void;
};

/** A thumb that drifts off the button while the learner speaks must not end the recording. */
const PRESS_RETENTION_OFFSET = 400;
export const HALO_WIDTH = 7;

export function useRecordButtonSize(): number {
  return useLayout().isCompact ? 68 : 92;
}

export function RecordButton({
  label,
  isRecording,
  isBusy,
  isToggle,
  onStart,
  onStop,
}: Props): ReactNode {
  const { colors } = useTheme();
  const size = useRecordButtonSize();
  const { device } = useServices().platform;
  const haloStyle = [
    styles.halo,
    isRecording && !isBusy && { backgroundColor: colors.playerHighlight },
  ];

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
      disabled={isBusy}
      style={[haloStyle, isBusy && styles.busy]}
      {...handlers}
    >
      <View style={haloStyle}>
        <IconDisc icon="microphone" size={size} background="onPlayer" color="player" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  halo: { padding: HALO_WIDTH, borderRadius: PILL_RADIUS },
  busy: { opacity: PRESSED_OPACITY },
});
