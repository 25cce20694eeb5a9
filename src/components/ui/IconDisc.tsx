import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";
import { PILL_RADIUS } from "@/src/theme/metrics";

import { Icon } from "./Icon";

type Props = { icon: string; size?: number; background?: ColorName; color?: ColorName };

export function IconDisc({
  icon,
  size = 52,
  background = "primary",
  color = "onPrimary",
}: Props): ReactNode {
  const { colors } = useTheme();
  // A triangle looks off-centre when its bounding box is centred.
  const paddingLeft = icon === "play" ? size * 0.06 : 0;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, paddingLeft, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.38)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
});
