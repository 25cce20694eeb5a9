import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";

type Action = { label: string; onPress(): void };

/** Two buttons side by side, for a PlayerFooter. */
export function ButtonPair({
  secondary,
  primary,
}: Record<"secondary" | "primary", Action>): ReactNode {
  return (
    <View style={styles.row}>
      <Button variant="playerSecondary" style={styles.secondary} {...secondary} />
      <Button variant="playerPrimary" style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});
