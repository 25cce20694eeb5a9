import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useHasElapsed } from "@/src/hooks/ui/useHasElapsed";
import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";

import { EmptyState } from "./EmptyState";
import { ScrollPage } from "./ScrollPage";

/** Local reads usually finish within a frame, when a spinner would only flicker. */
const SPINNER_DELAY_MS = 200;

export const LOAD_FAILURE_MESSAGE = {
  title: "This didn’t load",
  message: "Nothing has been lost. Try again, or close and reopen the app.",
};

type Props = { query: Pick<UseQueryResult, "isError"> & { refetch(): unknown } };

export function DelayedSpinner({ color }: { color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const isVisible = useHasElapsed(SPINNER_DELAY_MS);

  return (
    <View style={styles.spinner}>
      {isVisible && (
        <View accessible aria-label="Loading">
          <ActivityIndicator size="large" color={colors[color]} />
        </View>
      )}
    </View>
  );
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: Props): ReactNode {
  useAnnouncement(query.isError ? LOAD_FAILURE_MESSAGE.title : null);
  if (!query.isError) return <DelayedSpinner color="primary" />;
  return (
    <ScrollPage>
      <EmptyState
        art="miniStory"
        {...LOAD_FAILURE_MESSAGE}
        action={{ label: "Retry", onPress: () => query.refetch() }}
      />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: "center", minHeight: 120 },
});
