import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { useHasElapsed } from "@/src/hooks/useHasElapsed";

export const DOUBLE_TAP_INTERVAL_MS = 400;

type Action = { label: string; onPress(): void };

/** Footer buttons that ignore the second press of a double tap on the button that they replace. */
export function ButtonPair({
  secondary,
  primary,
}: Record<"secondary" | "primary", Action>): ReactNode {
  const acceptsPresses = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return (
    <View style={[styles.row, !acceptsPresses && styles.inert]}>
      <Button variant="playerSecondary" style={styles.secondary} {...secondary} />
      <Button variant="playerPrimary" style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  inert: { pointerEvents: "none" },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});
