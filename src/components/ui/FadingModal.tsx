import type { ReactNode } from "react";
import { Modal, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";

type Props = {
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Dims the whole window behind `children`. It is open while it is mounted. */
export function FadingModal({ onClose, style, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }, style]}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
});
