import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";

import { Text } from "./Text";

type Props = { text: string; color?: "primary" | "success" | "danger" };

export function Badge({ text, color = "primary" }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${color}Soft`] }]}>
      <Text variant="caption" color={color} hasLimitedScale style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 6 },
  text: { fontWeight: "600" },
});
