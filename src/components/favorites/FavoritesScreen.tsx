import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { ItemDetail } from "@/src/components/item-detail/ItemDetail";
import { QueryFallback } from "@/src/components/ui/QueryFallback";
import { Screen } from "@/src/components/ui/Screen";
import type { ItemSummary } from "@/src/domain/content/types";
import { useFavoriteList } from "@/src/hooks/records/useFavorites";
import { useNoteList } from "@/src/hooks/records/useNotes";
import { useLayout } from "@/src/hooks/ui/useLayout";

import { FavoritesEmptyState } from "./FavoritesEmptyState";
import { ALL_RECORDS_FILTER } from "./favoritesFilters";
import { FavoritesSplitView } from "./FavoritesSplitView";

export function FavoritesScreen(): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const favoritesQuery = useFavoriteList();
  const notesQuery = useNoteList();
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);

  const favorites = favoritesQuery.data;
  const notes = notesQuery.data;
  if (!favorites || !notes) {
    const combinedQuery = {
      isError: favoritesQuery.isError || notesQuery.isError,
      refetch: () => Promise.all([favoritesQuery.refetch(), notesQuery.refetch()]),
    };
    return (
      <Screen title="Favourites" navigationButton="menu">
        <QueryFallback query={combinedQuery} />
      </Screen>
    );
  }

  // On a tablet, the open lesson stays open when its star was the last saved record.
  const openItemId = isWide ? selectedItemId : null;
  if (favorites.length + notes.length === 0 && !openItemId) {
    return (
      <Screen title="Favourites" navigationButton="menu">
        <FavoritesEmptyState filter={ALL_RECORDS_FILTER} />
      </Screen>
    );
  }

  function openItem(item: ItemSummary): void {
    if (isWide) setSelectedItemId(item.id);
    else navigation.navigate("ItemDetail", { itemId: item.id });
  }

  return (
    <FavoritesSplitView
      favorites={favorites}
      notes={notes}
      selectedItemId={openItemId}
      detail={
        openItemId ? (
          <ItemDetail itemId={openItemId} navigationButton="none" onOpenItem={setSelectedItemId} />
        ) : null
      }
      onOpenItem={openItem}
    />
  );
}
