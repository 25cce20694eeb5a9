import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { PILL_RADIUS } from "@/src/theme/metrics";

import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
  icon: string;
  size?: number;
  color?: ColorName;
  isOutline?: boolean;
};

export function IconButton({
  icon,
  size,
  color,
  isOutline,
  style,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} isOutline={isOutline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
});
