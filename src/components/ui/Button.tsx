import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";
import { CARD_RADIUS } from "@/src/theme/metrics";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "primarySoft", foreground: "primary" },
  neutral: { background: "page", foreground: "text" },
  danger: { background: "danger", foreground: "onPrimary" },
  playerPrimary: { background: "onPlayer", foreground: "player" },
  playerSecondary: { background: "playerShade", foreground: "onPlayer" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = Omit<TouchableProps, "children"> & {
  variant?: keyof typeof VARIANTS;
  icon?: string;
};

export function Button({
  variant = "primary",
  icon,
  label,
  style,
  ...touchableProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={16} color={foreground} /> : null}
      <Text variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
  },
  label: { flexShrink: 1 },
});
