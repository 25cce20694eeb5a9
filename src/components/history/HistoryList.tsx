import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import xor from "lodash/xor";
import { type ReactElement, type ReactNode, useState } from "react";

import { ListCaption } from "@/src/components/ui/ListCaption";
import { PagedList } from "@/src/components/ui/PagedList";
import { insertDayHeadings } from "@/src/domain/history/formatHistory";
import type { HistoryEntry } from "@/src/domain/history/types";
import { useToday } from "@/src/hooks/device/useToday";
import { useDeleteHistoryEntry } from "@/src/hooks/records/useHistory";

import { SpeakingRow } from "./SpeakingRow";
import { ToneCoachRow } from "./ToneCoachRow";
import { ToneSessionRow } from "./ToneSessionRow";

type Props = { entries: HistoryEntry[]; query: UseInfiniteQueryResult };

export function HistoryList({ entries, query }: Props): ReactNode {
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
    <PagedList
      testID="history-list"
      query={query}
      pageErrorTitle="Older entries didn’t load"
      data={insertDayHeadings(entries, today)}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => (typeof row === "string" ? "heading" : row.kind)}
      renderItem={({ item: row }) => renderRow(row)}
    />
  );
}
