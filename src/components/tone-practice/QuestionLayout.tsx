import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PlayerFooter } from "@/src/components/player/PlayerScreen";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MAX_PLAYER_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

type Props = {
  /** Drawn on the player colour, centred in the free height. */
  prompt: ReactNode;
  /** Stays visible while the rest scrolls. */
  footer: ReactNode;
  /** Drawn on a panel at the bottom. */
  children: ReactNode;
};

export function QuestionLayout({ prompt, footer, children }: Props): ReactNode {
  const surfaceStyle = { backgroundColor: useTheme().colors.surface };
  return (
    <>
      {/* A bounce would open a gap between the panel and the footer. */}
      <ScrollView bounces={false} contentContainerStyle={[styles.column, styles.content]}>
        <View style={styles.prompt}>{prompt}</View>
        <View style={[styles.panel, surfaceStyle]}>{children}</View>
      </ScrollView>
      <View style={[styles.column, surfaceStyle]}>
        <PlayerFooter>{footer}</PlayerFooter>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", width: "100%", maxWidth: MAX_PLAYER_WIDTH },
  content: { flexGrow: 1 },
  prompt: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 8,
  },
  panel: {
    gap: 12,
    padding: PAGE_MARGIN,
    paddingBottom: 8,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
});
