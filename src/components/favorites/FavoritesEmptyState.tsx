import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { ScrollPage } from "@/src/components/ui/ScrollPage";

import type { FavoritesFilter } from "./favoritesFilters";

export function FavoritesEmptyState({ filter }: { filter: FavoritesFilter }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollPage>
      <EmptyState
        art="story"
        title={filter.emptyTitle}
        message={filter.emptyMessage}
        action={{
          label: "Browse dialogues",
          onPress: () => navigation.navigate("CategoryList", { category: "dialogue" }),
        }}
      />
    </ScrollPage>
  );
}
