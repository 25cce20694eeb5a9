import type { ReactNode } from "react";

import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { useItem } from "@/src/hooks/useContent";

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

  return (
    <Screen title="" navigationButton={readerProps.navigationButton}>
      {item === null ? (
        <ScrollPage>
          <EmptyState
            art="miniStory"
            title="This lesson has been removed"
            message="It isn’t in the latest content. If it returns, so will your notes and progress."
          />
        </ScrollPage>
      ) : (
        <QueryFallback query={itemQuery} />
      )}
    </Screen>
  );
}
