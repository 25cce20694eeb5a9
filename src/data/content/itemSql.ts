import type { Category, ItemFilter, ItemSummary, Level } from "@/src/domain/content/types";
import type { SqlValue } from "@/src/platform/database/SqlDatabase";

export type SqlCondition = { sql: string; parameters: SqlValue[] };

/** Selects SummaryValues from `content_item AS item`. */
export const ITEM_SUMMARY_COLUMNS = `item.id, item.category, item.title, item.jyutping,
  item.english, item.level, item.key_char`;

export type SummaryValues = [string, Category, string, string, string, Level, string | null];

export function createItemSummary(values: SummaryValues): ItemSummary {
  const [id, category, title, jyutping, english, level, keyChar] = values;
  return { id, category, title, jyutping, english, level, keyChar };
}

const FILTER_COLUMNS = ["category", "level", "pattern", "topic"] as const;

/** Returns a condition on `content_item AS item`. */
export function createFilterCondition(filter: ItemFilter): SqlCondition {
  const columns = FILTER_COLUMNS.filter((column) => filter[column] !== undefined);
  return {
    sql: columns.map((column) => `item.${column} = ?`).join(" AND ") || "TRUE",
    parameters: columns.flatMap((column) => filter[column] ?? []),
  };
}
