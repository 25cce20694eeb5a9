import snakeCase from "lodash/snakeCase";

import type { ItemFilter, ItemSummary } from "@/src/domain/content/types";
import type { SqlValue } from "@/src/platform/database/SqlDatabase";

export type SqlCondition = { sql: string; parameters: SqlValue[] };

export const ITEM_SUMMARY_FIELDS: (keyof ItemSummary)[] = [
  "id",
  "category",
  "title",
  "jyutping",
  "english",
  "level",
  "keyChar",
];

/** Selects an ItemSummary from `content_item AS item`. */
export const ITEM_SUMMARY_COLUMNS = ITEM_SUMMARY_FIELDS.map(
  (field) => `item.${snakeCase(field)} AS ${field}`,
).join(", ");

const FILTER_COLUMNS = ["category", "level", "pattern", "topic"] as const;

/** Returns a condition on `content_item AS item`. */
export function createFilterCondition(filter: ItemFilter): SqlCondition {
  const columns = FILTER_COLUMNS.filter((column) => filter[column] !== undefined);
  return {
    sql: columns.map((column) => `item.${column} = ?`).join(" AND ") || "TRUE",
    parameters: columns.flatMap((column) => filter[column] ?? []),
  };
}
