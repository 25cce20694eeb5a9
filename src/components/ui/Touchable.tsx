import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { containsHanzi } from "@/src/domain/text/hanzi";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/src/theme/metrics";

export type TouchableProps = Omit<PressableProps, "style" | "children" | "aria-label"> & {
  /** What a screen reader calls the control. */
  label: string;
  /** Looks disabled but still responds, so that a tap can explain why. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** VoiceOver reads hanzi in Mandarin unless their element names another language. */
export function getLabelLanguage(label: string): string | undefined {
  return containsHanzi(label) ? "zh-HK" : undefined;
}

/** The base of every control: a role, a label, a thumb-sized target and a pressed state. */
export function Touchable({
  label,
  isDimmed = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityLanguage={getLabelLanguage(label)}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        (isDimmed || pressableProps.disabled) && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Hidden overflow clips Android's ripple to rounded corners.
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, overflow: "hidden" },
  pressed: { opacity: PRESSED_OPACITY },
  dimmed: { opacity: DISABLED_OPACITY },
});
