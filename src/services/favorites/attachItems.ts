import type { ItemRepository } from "@/src/data/content/itemRepository";
import type { ItemSummary } from "@/src/domain/content/types";

export type RecordWithItem<UserRecord> = { record: UserRecord; item: ItemSummary };

/** Omits the records whose item the active pack lacks. */
export async function attachItems<UserRecord extends { itemId: string }>(
  records: UserRecord[],
  items: ItemRepository,
): Promise<RecordWithItem<UserRecord>[]> {
  const summaries = await items.getItemSummaries(records.map(({ itemId }) => itemId));
  return records.flatMap((record) => {
    const item = summaries.get(record.itemId);
    return item ? [{ record, item }] : [];
  });
}
