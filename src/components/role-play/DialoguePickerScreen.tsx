import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type CategoryFilter, FilterChips } from "@/src/components/item-list/FilterChips";
import { ItemList } from "@/src/components/item-list/ItemList";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { Divider } from "@/src/components/ui/Divider";
import { Screen } from "@/src/components/ui/Screen";
import { SearchField } from "@/src/components/ui/SearchField";
import { MAX_READING_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

const ALL_DIALOGUES: CategoryFilter = { category: "dialogue" };

export function DialoguePickerScreen({ navigation }: RootScreenProps<"DialoguePicker">): ReactNode {
  const [filter, setFilter] = useState(ALL_DIALOGUES);
  const [query, setQuery] = useState("");

  return (
    <CategoryTheme category="dialogue">
      <Screen title="Choose a dialogue" background="surface">
        <View style={styles.column}>
          <View style={styles.search}>
            <SearchField label="Search dialogues" onSearch={setQuery} />
          </View>
          <FilterChips categories={["dialogue"]} filter={filter} onChange={setFilter} />
          <Divider />
          <ItemList
            filter={filter}
            query={query}
            selectedItemId={undefined}
            onOpenItem={(item) => navigation.navigate("RolePlay", { itemId: item.id })}
            onClearFilters={() => setFilter(ALL_DIALOGUES)}
          />
        </View>
      </Screen>
    </CategoryTheme>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_READING_WIDTH },
  search: { paddingHorizontal: PAGE_MARGIN, paddingTop: 10 },
});
