import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/src/components/art/Logo";
import { useTheme } from "@/src/hooks/ui/useTheme";

/** Matches the native splash screen, which is no longer showing when start-up is retried. */
export function LaunchScreen(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Starting Hoi Hau"
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      <Logo size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
});
