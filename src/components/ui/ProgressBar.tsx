import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";
import { PILL_RADIUS } from "@/src/theme/metrics";

type Props = { fraction: number; height?: number; color?: ColorName; trackColor?: ColorName };

/** Decorative: the text beside a bar states its value. */
export function ProgressBar({
  fraction,
  height = 8,
  color = "primary",
  trackColor = "border",
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.rounded, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[
          styles.rounded,
          { height, width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: PILL_RADIUS, overflow: "hidden" },
});
