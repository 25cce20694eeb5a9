import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { CARD_RADIUS } from "@/src/theme/metrics";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "style"> & {
  icon: string;
  color?: ColorName;
  isOutline?: boolean;
  isLarge?: boolean;
};

/** An icon above its label. */
export function CaptionedButton({
  icon,
  color = "textMuted",
  isOutline,
  isLarge = false,
  label,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable label={label} style={[styles.button, isLarge && styles.large]} {...touchableProps}>
      <Icon name={icon} size={isLarge ? 26 : 20} color={color} isOutline={isOutline} />
      <Text variant={isLarge ? "smallStrong" : "caption"} color={color} isCentered hasLimitedScale>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", gap: 2, borderRadius: CARD_RADIUS },
  large: { gap: 8, paddingVertical: 8 },
});
