import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import type { CourseItem } from "@/scripts/content/source/Course";
import { searchItems } from "@/src/data/content/searchItems";
import { parseSearchQuery } from "@/src/domain/search/searchQuery";
import { splitTerms } from "@/src/domain/search/searchTerms";
import { containsHanzi } from "@/src/domain/text/hanzi";
import type { SqlExecutor } from "@/src/platform/database/SqlDatabase";

/** Each shortlist adds about 0.7 kB to the pack and one search to the build. */
const MAX_SHORTLIST_COUNT = 600;

function listPrefixes(term: string): string[] {
  const characters = [...term];
  return characters.map((_, index) => characters.slice(0, index + 1).join(""));
}

/** Returns each hanzi of `item`, and each prefix of its syllables and English words, once. */
function listItemQueries(item: CourseItem): string[] {
  const terms = item.segments.flatMap(({ hanzi, jyutping, english }) =>
    splitTerms(`${hanzi} ${jyutping} ${english}`),
  );
  return uniq(terms.flatMap((term) => (containsHanzi(term) ? [...term] : listPrefixes(term))));
}

/** Stores the results of the queries that match most items, which are the slowest to rank. */
export async function insertSearchShortlists(
  pack: SqlExecutor,
  items: CourseItem[],
): Promise<void> {
  const itemOrders = new Map(items.map((item, order) => [item.id, order]));
  const itemCounts = countBy(items.flatMap(listItemQueries));
  const queryTexts = sortBy(Object.keys(itemCounts), (text) => -itemCounts[text]);

  for (const text of queryTexts.slice(0, MAX_SHORTLIST_COUNT)) {
    // Search rewrites a few texts, such as "dont", and never looks them up.
    if (parseSearchQuery(text)?.spacedTerms !== text) continue;
    const results = await searchItems(pack, text, {});
    await pack.runStatement("INSERT INTO search_shortlist (term, item_orders) VALUES (?, ?)", [
      text,
      JSON.stringify(results.map(({ id }) => itemOrders.get(id))),
    ]);
  }
}
