import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { describeResultCount } from "@/src/components/labels";
import { Hanzi } from "@/src/components/text/Hanzi";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { List } from "@/src/components/ui/List";
import { ListCaption } from "@/src/components/ui/ListCaption";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Text } from "@/src/components/ui/Text";
import { insertKeyCharHeadings } from "@/src/domain/content/insertKeyCharHeadings";
import { formatNumber } from "@/src/domain/formatCount";
import { type ListedItem, useItemList } from "@/src/hooks/content/useItems";
import { useFavoriteItemIds, useSetFavorite } from "@/src/hooks/records/useFavorites";
import { useStudiedItemIds } from "@/src/hooks/records/useProgress";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import type { CategoryFilter } from "./FilterChips";
import { ItemRow } from "./ItemRow";
import { StarButton } from "./StarButton";

export const NO_MATCHES_MESSAGE = "Check the spelling or try fewer words.";

type Props = {
  /** Scrolls with the rows, which leaves them the whole height of a small phone. */
  header: ReactNode;
  filter: CategoryFilter;
  query: string;
  selectedItemId: string | undefined;
  onOpenItem(item: ListedItem): void;
  onClearFilters(): void;
};

function KeyCharHeading({ keyChar }: { keyChar: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="heading"
      aria-label={`Phrases with ${keyChar}`}
      accessibilityLanguage="zh-HK"
      style={[styles.heading, { backgroundColor: colors.primarySoft }]}
    >
      <Text variant="overline" color="primary">
        Phrases with
      </Text>
      <Hanzi size={22} color="primary">
        {keyChar}
      </Hanzi>
    </View>
  );
}

export function ItemList({
  header,
  filter,
  query,
  selectedItemId,
  onOpenItem,
  onClearFilters,
}: Props): ReactNode {
  const itemsQuery = useItemList(filter, query);
  const studiedItemIds = useStudiedItemIds();
  const favoriteItemIds = useFavoriteItemIds();
  const setFavorite = useSetFavorite();

  const listRef = useRef<FlashListRef<ListedItem | string>>(null);

  // Remounting the list would also reset the horizontal scroll offsets inside `header`.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  const items = itemsQuery.data;
  useAnnouncement(
    query && items && !itemsQuery.isPlaceholderData ? describeResultCount(items.length) : null,
  );
  if (!items) return <QueryFallback query={itemsQuery} />;

  const hasFilters = Boolean(filter.level ?? filter.pattern ?? filter.topic);
  const studiedCount = items.filter((item) => studiedItemIds?.has(item.id)).length;
  const caption = query
    ? describeResultCount(items.length)
    : `${formatNumber(studiedCount)} of ${formatNumber(items.length)} studied`;

  return (
    <List
      ref={listRef}
      testID="item-list"
      data={query ? items : insertKeyCharHeadings(items)}
      // With item ids, new results would reuse views out of order, which changes the focus order.
      keyExtractor={(_row, index) => String(index)}
      getItemType={(row) => typeof row}
      ListHeaderComponent={
        <>
          {header}
          {items.length > 0 && <ListCaption>{caption}</ListCaption>}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          art={filter.category}
          title="No matches"
          message={query ? NO_MATCHES_MESSAGE : "Nothing here fits these filters."}
          action={hasFilters ? { label: "Clear filters", onPress: onClearFilters } : undefined}
        />
      }
      renderItem={({ item: row }) =>
        typeof row === "string" ? (
          <KeyCharHeading keyChar={row} />
        ) : (
          <ItemRow
            item={row}
            isStudied={studiedItemIds?.has(row.id)}
            isSelected={row.id === selectedItemId}
            action={
              <StarButton
                item={row}
                isFavorite={favoriteItemIds?.has(row.id)}
                onChange={setFavorite}
              />
            }
            onPress={onOpenItem}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 4,
  },
});
