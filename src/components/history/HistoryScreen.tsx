import type { ReactNode } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { CLEAR_ALL_BUTTON_WIDTH, ClearAllButton } from "@/src/components/ui/ClearAllButton";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { useClearHistory, useHistoryEntries } from "@/src/hooks/records/useHistory";

import { HistoryList } from "./HistoryList";

export function HistoryScreen({ navigation }: RootScreenProps<"History">): ReactNode {
  const entriesQuery = useHistoryEntries();
  const clearHistory = useClearHistory();
  const entries = entriesQuery.data;

  function openPracticeTab(): void {
    navigation.popTo("Main", { screen: "Tabs", params: { screen: "Practice" } });
  }

  if (!entries) {
    return (
      <Screen title="History">
        <QueryFallback query={entriesQuery} />
      </Screen>
    );
  }

  if (entries.length === 0) {
    return (
      <Screen title="History">
        <ScrollPage>
          <EmptyState
            art="dialogue"
            title="No history yet"
            message="Your speaking attempts and tone sessions will appear here."
            action={{ label: "Start practising", onPress: openPracticeTab }}
          />
        </ScrollPage>
      </Screen>
    );
  }

  return (
    <Screen
      title="History"
      actionsWidth={CLEAR_ALL_BUTTON_WIDTH}
      actions={
        <ClearAllButton
          dialogTitle="Clear all history?"
          dialogMessage="This deletes every attempt, recording and tone session. It can’t be undone. Your learning path stays as it is."
          onConfirm={clearHistory}
        />
      }
    >
      <HistoryList entries={entries} query={entriesQuery} />
    </Screen>
  );
}
