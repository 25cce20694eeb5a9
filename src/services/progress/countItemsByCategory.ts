import { createCategoryCounts } from "@/src/data/content/itemRepository";
import type { Category, CategoryCounts, PackInfo } from "@/src/domain/content/types";
import type { ContentLibrary } from "@/src/services/content/contentLibrary";

/** Each item id that has been looked up in a pack. The category is null if the pack lacks it. */
const categoryCaches = new WeakMap<PackInfo, Map<string, Category | null>>();

/**
 * Counts `itemIds` per category, ignoring those that the active pack lacks. Home counts every
 * studied item after each lesson, so only new ids are looked up.
 */
export async function countItemsByCategory(
  content: Pick<ContentLibrary, "items" | "getPackInfo">,
  itemIds: string[],
): Promise<CategoryCounts> {
  const packInfo = content.getPackInfo();
  const categories = categoryCaches.get(packInfo) ?? new Map<string, Category | null>();
  categoryCaches.set(packInfo, categories);

  const newItemIds = itemIds.filter((itemId) => !categories.has(itemId));
  const newCategories = await content.items.listItemCategories(newItemIds);
  newItemIds.forEach((itemId, index) => categories.set(itemId, newCategories[index]));

  const counts = createCategoryCounts([]);
  for (const itemId of new Set(itemIds)) {
    const category = categories.get(itemId);
    if (category) counts[category] += 1;
  }
  return counts;
}
