import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { CategoryFilter } from "@/src/components/item-list/FilterChips";
import { ItemBrowser } from "@/src/components/item-list/ItemBrowser";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { Screen } from "@/src/components/ui/Screen";
import { MAX_READING_WIDTH } from "@/src/theme/metrics";

const ALL_DIALOGUES: CategoryFilter = { category: "dialogue" };

export function DialoguePickerScreen({ navigation }: RootScreenProps<"DialoguePicker">): ReactNode {
  const [filter, setFilter] = useState(ALL_DIALOGUES);

  return (
    <CategoryTheme category="dialogue">
      <Screen title="Choose a dialogue" background="surface">
        <View style={styles.column}>
          <ItemBrowser
            searchLabel="Search dialogues"
            categories={["dialogue"]}
            filter={filter}
            onChangeFilter={setFilter}
            onOpenItem={(item) => navigation.navigate("RolePlay", { itemId: item.id })}
          />
        </View>
      </Screen>
    </CategoryTheme>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_READING_WIDTH },
});
