import type { ItemRepository } from "@/src/data/content/itemRepository";
import { parseSegmentId } from "@/src/domain/content/segmentId";
import type { HistoryCursor, HistoryEntry, HistoryPage } from "@/src/domain/history/types";
import type { HistoryRepository } from "@/src/storage/historyRepository";

export const HISTORY_PAGE_SIZE = 30;

type HistorySources = { history: HistoryRepository; items: ItemRepository };

function getItemId(entry: HistoryEntry): string | undefined {
  return entry.kind === "speaking" ? parseSegmentId(entry.segmentId)?.itemId : undefined;
}

async function omitEntriesOfRemovedItems(
  entries: HistoryEntry[],
  items: ItemRepository,
): Promise<HistoryEntry[]> {
  const summaries = await items.getItemSummaries(
    entries.flatMap((entry) => getItemId(entry) ?? []),
  );
  return entries.filter((entry) => {
    const itemId = getItemId(entry);
    return itemId === undefined || summaries.has(itemId);
  });
}

/** Reads past the attempts at removed lessons, so that only the last page can be short. */
export async function loadHistoryPage(
  { history, items }: HistorySources,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const entries: HistoryEntry[] = [];
  let nextCursor = cursor;
  do {
    const batch = await history.listEntries(nextCursor, HISTORY_PAGE_SIZE);
    entries.push(...(await omitEntriesOfRemovedItems(batch, items)));
    nextCursor = batch.at(HISTORY_PAGE_SIZE - 1) ?? null;
  } while (nextCursor && entries.length < HISTORY_PAGE_SIZE);
  return { entries, nextCursor };
}
