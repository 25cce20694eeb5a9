import type { ReactNode } from "react";

import { ItemRow } from "@/src/components/item-list/ItemRow";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { List } from "@/src/components/ui/List";
import type { ListedItem } from "@/src/hooks/content/useItems";
import { useStudiedItemIds } from "@/src/hooks/records/useProgress";

type Props = {
  items: ListedItem[];
  selectedKey: string | undefined;
  onOpenItem(item: ListedItem): void;
};

export function LessonResults({ items, selectedKey, onOpenItem }: Props): ReactNode {
  const studiedItemIds = useStudiedItemIds();
  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <CategoryTheme category={item.category}>
          <ItemRow
            item={item}
            showsCategory
            isStudied={studiedItemIds?.has(item.id)}
            isSelected={item.id === selectedKey}
            onPress={onOpenItem}
          />
        </CategoryTheme>
      )}
    />
  );
}
