import type { ItemFilter, ItemSearchResult, ItemSummary } from "@/src/domain/content/types";
import { TITLE_SEGMENT_INDEX } from "@/src/domain/search/searchEntry";
import { parseSearchQuery, SEARCH_RESULT_LIMIT } from "@/src/domain/search/searchQuery";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import { createFilterCondition, ITEM_SUMMARY_COLUMNS, type SqlCondition } from "./itemSql";
import {
  createKeywordConditions,
  createSearchConditions,
  type SearchConditions,
} from "./searchConditions";

type ResultRow = ItemSummary & { matchedSegment: string | null };

/** An empty `filter` adds no subquery: one scan of the entries is faster than a seek per item. */
function createEntryFilter(filter: ItemFilter): SqlCondition {
  const { sql, parameters } = createFilterCondition(filter);
  const subquery = `entry.item_order IN (SELECT "order" FROM content_item AS item WHERE ${sql})`;
  return { sql: parameters.length > 0 ? subquery : sql, parameters };
}

/** Ranks each item by its best entry. Within a tier, a title ranks above a segment. */
async function queryMatches(
  database: SqlReader,
  { match, tiers }: SearchConditions,
  typedText: string,
  filter: ItemFilter,
): Promise<ItemSearchResult[]> {
  const itemFilter = createEntryFilter(filter);
  const tierCases = tiers.map((tier, index) => `WHEN ${tier.sql} THEN ${index}`).join(" ");

  // With min(), SQLite takes the bare column segment_index from the row that holds the minimum.
  const rows = await database.queryRows<ResultRow>(
    `WITH result AS (
       SELECT entry.item_order, entry.segment_index,
         min(2 * CASE ${tierCases} ELSE ${tiers.length} END
           + (entry.segment_index != ${TITLE_SEGMENT_INDEX})) AS rank
       FROM search_entry AS entry
       WHERE ${itemFilter.sql} AND ${match.sql}
       GROUP BY entry.item_order
       ORDER BY rank, entry.item_order
       LIMIT ${SEARCH_RESULT_LIMIT}
     )
     SELECT ${ITEM_SUMMARY_COLUMNS},
       (SELECT json_object('index', "index", 'hanzi', hanzi, 'jyutping', jyutping, 'english', english)
        FROM segment WHERE item_id = item.id AND "index" = result.segment_index) AS matchedSegment
     FROM result JOIN content_item AS item ON item."order" = result.item_order
     ORDER BY result.rank, ? NOT IN (item.title, replace(item.jyutping, ' ', '')), item."order"`,
    [...[...tiers, itemFilter, match].flatMap(({ parameters }) => parameters), typedText],
  );
  return rows.map((row) => ({ ...row, matchedSegment: JSON.parse(row.matchedSegment ?? "null") }));
}

/** Searches for `queryText` as a phrase and, if that finds nothing, for its English keywords. */
export async function searchItems(
  database: SqlReader,
  queryText: string,
  filter: ItemFilter,
): Promise<ItemSearchResult[]> {
  const query = parseSearchQuery(queryText);
  if (!query) return [];

  const phraseResults = await queryMatches(
    database,
    createSearchConditions(query),
    query.typedText,
    filter,
  );
  if (phraseResults.length > 0) return phraseResults;

  const keywordConditions = createKeywordConditions(query);
  return keywordConditions
    ? queryMatches(database, keywordConditions, query.typedText, filter)
    : [];
}
