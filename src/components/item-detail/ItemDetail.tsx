import type { ReactNode } from "react";

import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { useItem } from "@/src/hooks/content/useItems";

import { ItemFallback } from "./ItemFallback";
import { ItemReader, type ItemReaderProps } from "./ItemReader";

type Props = Omit<ItemReaderProps, "item"> & { itemId: string };

/** A whole screen on a phone, and the right-hand pane on a tablet. */
export function ItemDetail({ itemId, ...readerProps }: Props): ReactNode {
  const itemQuery = useItem(itemId);
  const item = itemQuery.data;

  if (item) {
    return (
      <CategoryTheme category={item.category}>
        <ItemReader key={`${item.id}:${readerProps.segmentIndex}`} item={item} {...readerProps} />
      </CategoryTheme>
    );
  }

  return <ItemFallback query={itemQuery} navigationButton={readerProps.navigationButton} />;
}
