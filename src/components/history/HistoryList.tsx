import xor from "lodash/xor";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { List } from "@/src/components/ui/List";
import { ListCaption } from "@/src/components/ui/ListCaption";
import { Notice } from "@/src/components/ui/Notice";
import { insertDayHeadings } from "@/src/domain/history/formatHistory";
import type { HistoryEntry } from "@/src/domain/history/types";
import { useToday } from "@/src/hooks/device/useToday";
import { useDeleteHistoryEntry } from "@/src/hooks/records/useHistory";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { MAX_READING_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

import { SpeakingRow } from "./SpeakingRow";
import { ToneCoachRow } from "./ToneCoachRow";
import { ToneSessionRow } from "./ToneSessionRow";

type Props = { entries: HistoryEntry[]; hasNextPageFailed: boolean; onLoadNextPage(): void };

export function HistoryList({ entries, hasNextPageFailed, onLoadNextPage }: Props): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const deleteEntry = useDeleteHistoryEntry();
  // Rows are recycled, so they cannot hold this state themselves.
  const [expandedSessionIds, setExpandedSessionIds] = useState<string[]>([]);

  function toggleSession(sessionId: string): void {
    setExpandedSessionIds((sessionIds) => xor(sessionIds, [sessionId]));
  }

  function renderRow(row: string | HistoryEntry): ReactElement {
    if (typeof row === "string") return <ListCaption>{row}</ListCaption>;
    if (row.kind === "speaking") return <SpeakingRow entry={row} onDelete={deleteEntry} />;
    if (row.kind === "toneCoach") return <ToneCoachRow entry={row} onDelete={deleteEntry} />;
    return (
      <ToneSessionRow
        entry={row}
        isExpanded={expandedSessionIds.includes(row.id)}
        onToggle={toggleSession}
        onDelete={deleteEntry}
      />
    );
  }

  return (
    <View style={[styles.column, { backgroundColor: colors.surface }]}>
      <List
        testID="history-list"
        data={insertDayHeadings(entries, today)}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => (typeof row === "string" ? "heading" : row.kind)}
        renderItem={({ item: row }) => renderRow(row)}
        ListFooterComponent={
          hasNextPageFailed ? (
            <View style={styles.footer}>
              <Notice
                icon="exclamation-circle"
                color="danger"
                title="Older entries didn’t load"
                message="Nothing has been lost."
                action={{ label: "Retry", onPress: onLoadNextPage }}
              />
            </View>
          ) : null
        }
        onEndReachedThreshold={1}
        onEndReached={onLoadNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_READING_WIDTH },
  footer: { padding: PAGE_MARGIN },
});
