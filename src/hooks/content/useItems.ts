import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type {
  Category,
  ContentItem,
  ItemFilter,
  ItemSearchResult,
  ItemSummary,
} from "@/src/domain/content/types";
import { useServices } from "@/src/hooks/useServices";

export type ListedItem = ItemSummary & Partial<ItemSearchResult>;

/** Lists every item that matches `filter`, or searches them when `query` is not empty. */
export function useItemList(filter: ItemFilter, query: string = ""): UseQueryResult<ListedItem[]> {
  const { items } = useServices().content;
  return useQuery({
    queryKey: ["content", "itemList", filter, query],
    queryFn: () => (query ? items.searchItems(query, filter) : items.listItems(filter)),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** Keeps the previous item until the next has loaded, so that stepping through items does not flash. */
export function useItem(itemId: string): UseQueryResult<ContentItem | null> {
  const { items } = useServices().content;
  return useQuery({
    queryKey: ["content", "item", itemId],
    queryFn: () => items.getItem(itemId),
    placeholderData: keepPreviousData,
  });
}

export function useTopics(category: Category): string[] {
  const { items } = useServices().content;
  const { data: topics = [] } = useQuery({
    queryKey: ["content", "topics", category],
    queryFn: () => items.listTopics(category),
  });
  return topics;
}
