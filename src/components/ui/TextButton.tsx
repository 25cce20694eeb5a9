import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/src/theme/colors";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
  icon?: string;
  color?: ColorName;
  hasLimitedScale?: boolean;
};

export function TextButton({
  icon,
  color = "primary",
  hasLimitedScale,
  label,
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable label={label} style={[styles.button, style]} {...touchableProps}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text
        variant="smallStrong"
        color={color}
        hasLimitedScale={hasLimitedScale}
        style={styles.label}
      >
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
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
