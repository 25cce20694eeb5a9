import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/src/components/ui/ChipGroup";
import { CLEAR_ALL_BUTTON_WIDTH, ClearAllButton } from "@/src/components/ui/ClearAllButton";
import { Divider } from "@/src/components/ui/Divider";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen } from "@/src/components/ui/Screen";
import { SplitView } from "@/src/components/ui/SplitView";
import { useClearSavedRecords } from "@/src/hooks/records/useClearSavedRecords";

import { FavoritesEmptyState } from "./FavoritesEmptyState";
import { ALL_RECORDS_FILTER, FAVORITES_FILTERS } from "./favoritesFilters";
import { SavedList, type SavedListProps } from "./SavedList";

const FILTER_CHOICES = FAVORITES_FILTERS.map((filter) => ({ value: filter, label: filter.label }));

const DETAIL_PLACEHOLDER = (
  <EmptyState
    art="story"
    title="Your saved lessons"
    message="Choose one to read and hear it here."
  />
);

type Props = SavedListProps & { detail: ReactNode };

/** "Clear all" deletes the kinds of record that the selected filter shows. */
export function FavoritesSplitView({ favorites, notes, detail, ...listProps }: Props): ReactNode {
  const [filter, setFilter] = useState(ALL_RECORDS_FILTER);
  const clearSavedRecords = useClearSavedRecords();
  const visibleFavorites = filter.kinds.includes("favorite") ? favorites : [];
  const visibleNotes = filter.kinds.includes("note") ? notes : [];
  const isEmpty = visibleFavorites.length + visibleNotes.length === 0;

  return (
    <SplitView detail={detail ?? (!isEmpty && DETAIL_PLACEHOLDER)}>
      <Screen
        title="Favourites"
        navigationButton="menu"
        background="surface"
        actionsWidth={CLEAR_ALL_BUTTON_WIDTH}
        actions={
          !isEmpty && (
            <ClearAllButton
              dialogTitle={filter.clearTitle}
              dialogMessage={filter.clearMessage}
              onConfirm={() => clearSavedRecords(filter.kinds)}
            />
          )
        }
      >
        <View style={styles.filters}>
          <ChipGroup choices={FILTER_CHOICES} selectedValue={filter} onSelect={setFilter} />
        </View>
        <Divider />
        {isEmpty ? (
          <FavoritesEmptyState filter={filter} />
        ) : (
          <SavedList
            key={filter.label}
            favorites={visibleFavorites}
            notes={visibleNotes}
            {...listProps}
          />
        )}
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: 6 },
});
