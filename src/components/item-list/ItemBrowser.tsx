import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/src/components/ui/Divider";
import { SearchField } from "@/src/components/ui/SearchField";
import type { Category } from "@/src/domain/content/types";
import type { ListedItem } from "@/src/hooks/content/useItems";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import { type CategoryFilter, FilterChips } from "./FilterChips";
import { ItemList } from "./ItemList";

type Props = {
  searchLabel: string;
  categories: Category[];
  filter: CategoryFilter;
  selectedItemId?: string;
  onChangeFilter(filter: CategoryFilter): void;
  onOpenItem(item: ListedItem): void;
};

export function ItemBrowser({
  searchLabel,
  categories,
  filter,
  selectedItemId,
  onChangeFilter,
  onOpenItem,
}: Props): ReactNode {
  const [query, setQuery] = useState("");
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // On a small phone, the chips would leave no room for a result above the keyboard.
  const hidesFilters = useLayout().isCompact && isSearchFocused && query !== "";

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} onSearch={setQuery} onFocusChange={setIsSearchFocused} />
      </View>
      <ItemList
        header={
          <>
            {!hidesFilters && (
              <FilterChips categories={categories} filter={filter} onChange={onChangeFilter} />
            )}
            <Divider />
          </>
        }
        filter={filter}
        query={query}
        selectedItemId={selectedItemId}
        onOpenItem={onOpenItem}
        onClearFilters={() => onChangeFilter({ category: filter.category })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingTop: 10, paddingBottom: 6 },
});
