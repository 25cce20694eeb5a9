import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";

type Action = { label: string; onPress(): void };

export function ButtonPair({
  secondary,
  primary,
}: Record<"secondary" | "primary", Action>): ReactNode {
  return (
    <DoubleTapGuard contentKey={primary.label} style={styles.row}>
      <Button variant="playerSecondary" style={styles.secondary} {...secondary} />
      <Button variant="playerPrimary" style={styles.primary} {...primary} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});
