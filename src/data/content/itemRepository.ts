import {
  CATEGORIES,
  type Category,
  type CategoryCounts,
  type ContentItem,
  type ItemFilter,
  type ItemSearchResult,
  type ItemSummary,
} from "@/src/domain/content/types";
import type { SqlReader, SqlValue } from "@/src/platform/database/SqlDatabase";

import {
  createFilterCondition,
  createItemSummary,
  ITEM_SUMMARY_COLUMNS,
  type SummaryValues,
} from "./itemSql";
import { queryBulkValues } from "./queryBulkValues";
import { searchItems } from "./searchItems";
import { parseSegmentRow, SEGMENT_COLUMNS, type SegmentRow } from "./segmentRows";

export type ItemRepository = {
  getCategoryCounts(): Promise<CategoryCounts>;
  /** Returns the category of each of `itemIds` in order, and null for an id that the pack lacks. */
  listItemCategories(itemIds: string[]): Promise<(Category | null)[]>;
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

/** A category without a row has a count of 0. */
export function createCategoryCounts(rows: CountRow[]): CategoryCounts {
  const counts = new Map(rows.map((row) => [row.category, row.itemCount]));
  const entries = CATEGORIES.map((category) => [category, counts.get(category) ?? 0]);
  return Object.fromEntries(entries);
}

export function createItemRepository(database: SqlReader): ItemRepository {
  async function querySummaries(clauses: string, parameters: SqlValue[]): Promise<ItemSummary[]> {
    const rows = await queryBulkValues<SummaryValues>(
      database,
      ITEM_SUMMARY_COLUMNS,
      clauses,
      parameters,
    );
    return rows.map(createItemSummary);
  }

  return {
    async getCategoryCounts() {
      const rows = await database.queryRows<CountRow>(
        "SELECT category, item_count AS itemCount FROM category_count",
      );
      return createCategoryCounts(rows);
    },

    async listItemCategories(itemIds) {
      const [{ categories }] = await database.queryRows<{ categories: string }>(
        `SELECT json_group_array(item.category) AS categories FROM json_each(?)
         LEFT JOIN content_item AS item ON item.id = value`,
        [JSON.stringify(itemIds)],
      );
      return JSON.parse(categories);
    },

    listItems(filter) {
      const { sql, parameters } = createFilterCondition(filter);
      return querySummaries(
        `FROM content_item AS item WHERE ${sql} ORDER BY item."order"`,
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
      const summaries = await querySummaries(
        "FROM json_each(?) CROSS JOIN content_item AS item ON item.id = value",
        [JSON.stringify(itemIds)],
      );
      return new Map(summaries.map((summary) => [summary.id, summary]));
    },

    async getNextItem(itemId) {
      const [nextItem] = await querySummaries(
        `FROM content_item AS previous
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
          `SELECT id, category, title, jyutping, english, level, key_char AS keyChar, pattern,
             topic, register, literal_meaning AS literalMeaning, note
           FROM content_item WHERE id = ?`,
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
