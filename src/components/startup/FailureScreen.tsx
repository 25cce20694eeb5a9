import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { useTheme } from "@/src/hooks/ui/useTheme";

type Props = { title: string; message: string; onRetry(): void };

/** Needs only a theme, so that it can stand in for the whole app. */
export function FailureScreen({ title, message, onRetry }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <ScrollPage>
        <EmptyState
          art="miniStory"
          title={title}
          message={message}
          action={{ label: "Retry", onPress: onRetry }}
        />
      </ScrollPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
