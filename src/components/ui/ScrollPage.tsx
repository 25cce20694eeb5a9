import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useBottomInset } from "@/src/hooks/ui/useBottomInset";
import { MAX_READING_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

type Props = { maxWidth?: number; children: ReactNode };

/** A scrolling, centred column of cards. */
export function ScrollPage({ maxWidth = MAX_READING_WIDTH, children }: Props): ReactNode {
  const paddingBottom = PAGE_MARGIN + useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { maxWidth, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignSelf: "center", width: "100%", gap: 12, padding: PAGE_MARGIN },
});
