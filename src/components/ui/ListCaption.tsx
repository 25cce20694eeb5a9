import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import { Text } from "./Text";

/** A grey strip above a group of full-width rows. */
export function ListCaption({ children }: { children: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      role="heading"
      variant="overline"
      color="textMuted"
      style={[styles.caption, { backgroundColor: colors.page }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
});
