import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";
import { PILL_RADIUS } from "@/src/theme/metrics";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipColors = { background: ColorName; border: ColorName; foreground: ColorName };

const PLAIN_COLORS: ChipColors = { background: "surface", border: "border", foreground: "text" };
const CHECKED_COLORS = {
  button: PLAIN_COLORS,
  radio: { background: "primary", border: "primary", foreground: "onPrimary" },
  switch: { background: "primarySoft", border: "primarySoft", foreground: "primary" },
} satisfies Record<string, ChipColors>;

type Props = {
  text: string;
  /** For screen readers, where `text` alone is unclear. */
  label?: string;
  /** "radio" picks one of several; "switch" turns one thing on or off. */
  role?: keyof typeof CHECKED_COLORS;
  isChecked?: boolean;
  icon?: string;
  onPress(): void;
};

export function Chip({ text, label, role = "button", isChecked, icon, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { background, border, foreground } = isChecked ? CHECKED_COLORS[role] : PLAIN_COLORS;
  const iconName = role === "switch" && isChecked ? "check" : icon;

  return (
    <Touchable
      role={role}
      label={label ?? text}
      aria-checked={isChecked}
      android_ripple={null}
      style={styles.target}
      onPress={onPress}
    >
      <View
        style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {iconName ? <Icon name={iconName} size={12} color={foreground} /> : null}
        <Text variant="smallStrong" color={foreground} hasLimitedScale>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
});
