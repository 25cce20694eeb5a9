import { LAST_CODE_POINT } from "@/src/data/dictionary/wordIndex";
import type { ItemFilter, ItemSearchResult } from "@/src/domain/content/types";
import { TITLE_SEGMENT_INDEX } from "@/src/domain/search/searchEntry";
import {
  parseSearchQuery,
  SEARCH_RESULT_LIMIT,
  type SearchQuery,
} from "@/src/domain/search/searchQuery";
import type { SqlReader } from "@/src/platform/database/SqlDatabase";

import {
  createFilterCondition,
  createItemSummary,
  ITEM_SUMMARY_COLUMNS,
  type SqlCondition,
  type SummaryValues,
} from "./itemSql";
import { queryBulkValues } from "./queryBulkValues";
import {
  createHanziConditions,
  createKeywordConditions,
  createLatinConditions,
  type SearchConditions,
} from "./searchConditions";

type ResultValues = [SummaryValues, ItemSearchResult["matchedSegment"]];

const RESULT_COLUMNS = `json_array(${ITEM_SUMMARY_COLUMNS}),
  CASE WHEN segment."index" IS NOT NULL THEN json_object('index', segment."index",
    'hanzi', segment.hanzi, 'jyutping', segment.jyutping, 'english', segment.english) END`;

/** Returns the JSON list of the items that the content build found for `term`, if it stored one. */
async function findShortlist(database: SqlReader, term: string): Promise<string | undefined> {
  const rows = await database
    .queryRows<{ itemOrders: string }>(
      "SELECT item_orders AS itemOrders FROM search_shortlist WHERE term = ?",
      [term],
    )
    // An earlier pack lacks the table. Any other failure recurs in the search itself.
    .catch(() => []);
  return rows.at(0)?.itemOrders;
}

/** Limits the entries to scan to those of the items in `filter`, or else in the query's shortlist. */
async function createScopeCondition(
  database: SqlReader,
  query: SearchQuery,
  filter: ItemFilter,
): Promise<SqlCondition> {
  const { sql, parameters } = createFilterCondition(filter);
  if (parameters.length > 0) {
    const subquery = `SELECT "order" FROM content_item AS item WHERE ${sql}`;
    return { sql: `entry.item_order IN (${subquery})`, parameters };
  }
  const shortlist = await findShortlist(database, query.spacedTerms);
  return shortlist
    ? { sql: "entry.item_order IN (SELECT value FROM json_each(?))", parameters: [shortlist] }
    : { sql: "TRUE", parameters: [] };
}

/** Ranks each item by its best entry. Within a tier, a title ranks above a segment. */
async function queryMatches(
  database: SqlReader,
  { match, tiers }: SearchConditions,
  typedText: string,
  scope: SqlCondition,
): Promise<ItemSearchResult[]> {
  const tierCases = tiers.map((tier, index) => `WHEN ${tier.sql} THEN ${index}`).join(" ");

  // With min(), SQLite takes the bare column segment_index from the row that holds the minimum.
  const rows = await queryBulkValues<ResultValues>(
    database,
    RESULT_COLUMNS,
    `FROM (
       SELECT entry.item_order, entry.segment_index,
         min(2 * CASE ${tierCases} ELSE ${tiers.length} END
           + (entry.segment_index != ${TITLE_SEGMENT_INDEX})) AS rank
       FROM search_entry AS entry
       WHERE ${scope.sql} AND ${match.sql}
       GROUP BY entry.item_order
       ORDER BY rank, entry.item_order
       LIMIT ${SEARCH_RESULT_LIMIT}
     ) AS result
     JOIN content_item AS item ON item."order" = result.item_order
     LEFT JOIN segment ON segment.item_id = item.id AND segment."index" = result.segment_index
     ORDER BY result.rank, ? NOT IN (item.title, replace(item.jyutping, ' ', '')), item."order"`,
    [...[...tiers, scope, match].flatMap(({ parameters }) => parameters), typedText],
  );
  return rows.map(([summary, matchedSegment]) => ({
    ...createItemSummary(summary),
    matchedSegment,
  }));
}

async function hasTopicPrefix(database: SqlReader, prefix: string): Promise<boolean> {
  const rows = await database.queryRows(
    "SELECT 1 FROM content_item WHERE topic >= ? AND topic < ? LIMIT 1",
    [prefix, prefix + LAST_CODE_POINT],
  );
  return rows.length > 0;
}

/** Searches for `queryText` as a phrase and, if that finds nothing, for its English keywords. */
export async function searchItems(
  database: SqlReader,
  queryText: string,
  filter: ItemFilter,
): Promise<ItemSearchResult[]> {
  const query = parseSearchQuery(queryText);
  if (!query) return [];

  const scope = await createScopeCondition(database, query, filter);
  const phraseConditions = query.hasHanzi
    ? createHanziConditions(query)
    : createLatinConditions(query, await hasTopicPrefix(database, query.spacedTerms));
  const phraseResults = await queryMatches(database, phraseConditions, query.typedText, scope);
  if (phraseResults.length > 0) return phraseResults;

  const keywordConditions = createKeywordConditions(query);
  return keywordConditions ? queryMatches(database, keywordConditions, query.typedText, scope) : [];
}
