import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, RefAttributes } from "react";

import { useBottomInset } from "@/src/hooks/ui/useBottomInset";

import { Divider } from "./Divider";

/** A virtualised list of full-width rows that fills the rest of its screen. */
export function List<Row>(
  props: FlashListProps<Row> & RefAttributes<FlashListRef<Row>>,
): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingBottom: useBottomInset() }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, a row that is added or restored at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
