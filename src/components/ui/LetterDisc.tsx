import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import { PILL_RADIUS } from "@/src/theme/metrics";

import { Text } from "./Text";

type Props = {
  /** One letter or digit. */
  text: string;
  /** A solid fill. Without it, the disc is tinted with the primary colour. */
  fillColor?: string;
};

export function LetterDisc({ text, fillColor }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: fillColor ?? colors.primarySoft }]}>
      <Text variant="smallStrong" color={fillColor ? "onPrimary" : "primary"} hasLimitedScale>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 28,
    height: 28,
    borderRadius: PILL_RADIUS,
  },
});
