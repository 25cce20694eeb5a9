import { CATEGORY_LABELS } from "@/src/components/labels";
import type { SkipControls } from "@/src/components/reader/PlaybackBar";
import type { ItemFilter, ItemSummary } from "@/src/domain/content/types";
import { useItemList } from "@/src/hooks/content/useItems";

/** Steps through the items that match `filter`, or through the whole category without one. */
export function useItemSkipControls(
  { id, category }: ItemSummary,
  filter: ItemFilter | undefined,
  onOpenItem: (itemId: string) => void,
): SkipControls {
  const { data: items = [] } = useItemList(filter ?? { category });
  const index = items.findIndex((item) => item.id === id);
  return {
    noun: CATEGORY_LABELS[category].itemNoun,
    onPrevious: index > 0 ? () => onOpenItem(items[index - 1].id) : undefined,
    onNext: index < items.length - 1 ? () => onOpenItem(items[index + 1].id) : undefined,
  };
}
