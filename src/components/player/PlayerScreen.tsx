import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { BottomControls } from "@/src/components/ui/BottomControls";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { ScreenHeader, type ScreenHeaderProps } from "@/src/components/ui/ScreenHeader";
import { useBottomInset } from "@/src/hooks/ui/useBottomInset";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MAX_PLAYER_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

type Props = Omit<ScreenHeaderProps, "color"> & {
  /** From 0 to 1. Shows a bar below the header. */
  progress?: number;
  /** Usually a PlayerBody, then a PlayerFooter. */
  children: ReactNode;
};

/** A full-colour exercise screen. Text placed directly on it uses the `onPlayer` colour. */
export function PlayerScreen({ progress, children, ...headerProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={["top", "left", "right"]}
      style={[styles.screen, { backgroundColor: colors.player }]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <ScreenHeader color="onPlayer" {...headerProps} />
      {progress !== undefined && (
        <View style={[styles.column, styles.progress]}>
          <ProgressBar
            fraction={progress}
            height={6}
            color="onPlayer"
            trackColor="playerHighlight"
          />
        </View>
      )}
      {children}
    </SafeAreaView>
  );
}

/** The scrolling part of a PlayerScreen. A child with `flexGrow: 1` takes the free height. */
export function PlayerBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return <ScrollView contentContainerStyle={[styles.column, styles.body]} {...props} />;
}

/** Controls that stay at the bottom of a PlayerScreen, clear of the home bar. */
export function PlayerFooter({ children }: { children?: ReactNode }): ReactNode {
  return (
    <BottomControls style={[styles.column, styles.footer, { marginBottom: useBottomInset() }]}>
      {children}
    </BottomControls>
  );
}

/** A PlayerFooter whose buttons replace the one that the learner has just pressed. */
export function GuardedPlayerFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <DoubleTapGuard>
      <PlayerFooter>{children}</PlayerFooter>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_PLAYER_WIDTH,
    paddingHorizontal: PAGE_MARGIN,
  },
  progress: { paddingBottom: 8 },
  body: { flexGrow: 1, gap: 12, paddingVertical: 8 },
  footer: { gap: 8, paddingTop: 8, paddingBottom: PAGE_MARGIN },
});
