import {
  CATEGORIES,
  type Category,
  type CategoryCounts,
  type ContentItem,
  type ItemFilter,
  type ItemSearchResult,
  type ItemSummary,
} from "@/src/domain/content/types";
import { queryBulkRows } from "@/src/platform/database/queryBulkRows";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import { createFilterCondition, ITEM_SUMMARY_COLUMNS, ITEM_SUMMARY_FIELDS } from "./itemSql";
import { searchItems } from "./searchItems";
import { parseSegmentRow, SEGMENT_COLUMNS, type SegmentRow } from "./segmentRows";

export type ItemRepository = {
  getCategoryCounts(): Promise<CategoryCounts>;
  /** Counts `itemIds` per category. Ids that the pack lacks are ignored. */
  countItemsByCategory(itemIds: string[]): Promise<CategoryCounts>;
  /** Returns every matching item, in course order. */
  listItems(filter: ItemFilter): Promise<ItemSummary[]>;
  /** Returns at most SEARCH_RESULT_LIMIT items, exact matches first. */
  searchItems(query: string, filter: ItemFilter): Promise<ItemSearchResult[]>;
  /** Returns the topics of `category` in order of first use. */
  listTopics(category: Category): Promise<string[]>;
  /** Ids that the pack lacks have no entry in the result. */
  getItemSummaries(itemIds: string[]): Promise<Map<string, ItemSummary>>;
  getItem(itemId: string): Promise<ContentItem | null>;
  /** Returns the item that follows `itemId` in its category, or null after the last. */
  getNextItem(itemId: string): Promise<ItemSummary | null>;
};

type CountRow = { category: Category; itemCount: number };

function createCategoryCounts(rows: CountRow[]): CategoryCounts {
  const counts = new Map(rows.map((row) => [row.category, row.itemCount]));
  const entries = CATEGORIES.map((category) => [category, counts.get(category) ?? 0]);
  return Object.fromEntries(entries);
}

export function createItemRepository(database: SqlReader): ItemRepository {
  return {
    async getCategoryCounts() {
      const rows = await database.queryRows<CountRow>(
        "SELECT category, item_count AS itemCount FROM category_count",
      );
      return createCategoryCounts(rows);
    },

    async countItemsByCategory(itemIds) {
      const rows = await database.queryRows<CountRow>(
        `SELECT category, count(*) AS itemCount FROM content_item
         WHERE id IN (SELECT value FROM json_each(?)) GROUP BY category`,
        [JSON.stringify(itemIds)],
      );
      return createCategoryCounts(rows);
    },

    listItems(filter) {
      const { sql, parameters } = createFilterCondition(filter);
      return queryBulkRows<ItemSummary>(
        database,
        ITEM_SUMMARY_FIELDS,
        `SELECT ${ITEM_SUMMARY_COLUMNS} FROM content_item AS item WHERE ${sql} ORDER BY item."order"`,
        parameters,
      );
    },

    searchItems: (query, filter) => searchItems(database, query, filter),

    async listTopics(category) {
      const rows = await database.queryRows<{ topic: string }>(
        `SELECT topic FROM content_item WHERE category = ? AND topic IS NOT NULL
         GROUP BY topic ORDER BY min("order")`,
        [category],
      );
      return rows.map((row) => row.topic);
    },

    async getItemSummaries(itemIds) {
      const summaries = await queryBulkRows<ItemSummary>(
        database,
        ITEM_SUMMARY_FIELDS,
        `SELECT ${ITEM_SUMMARY_COLUMNS} FROM content_item AS item
         WHERE item.id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(itemIds)],
      );
      return new Map(summaries.map((summary) => [summary.id, summary]));
    },

    async getNextItem(itemId) {
      const [nextItem] = await database.queryRows<ItemSummary>(
        `SELECT ${ITEM_SUMMARY_COLUMNS} FROM content_item AS previous
         JOIN content_item AS item
           ON item.category = previous.category AND item."order" > previous."order"
         WHERE previous.id = ? ORDER BY item."order" LIMIT 1`,
        [itemId],
      );
      return nextItem ?? null;
    },

    async getItem(itemId) {
      const [[item], segmentRows] = await Promise.all([
        database.queryRows<Omit<ContentItem, "segments">>(
          `SELECT ${ITEM_SUMMARY_COLUMNS}, item.pattern, item.topic, item.register,
             item.literal_meaning AS literalMeaning, item.note
           FROM content_item AS item WHERE item.id = ?`,
          [itemId],
        ),
        database.queryRows<SegmentRow>(
          `SELECT ${SEGMENT_COLUMNS} FROM segment WHERE item_id = ? ORDER BY "index"`,
          [itemId],
        ),
      ]);
      return item ? { ...item, segments: segmentRows.map(parseSegmentRow) } : null;
    },
  };
}
