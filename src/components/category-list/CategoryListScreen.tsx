import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { ItemDetail } from "@/src/components/item-detail/ItemDetail";
import type { CategoryFilter } from "@/src/components/item-list/FilterChips";
import { ItemBrowser } from "@/src/components/item-list/ItemBrowser";
import { CATEGORY_LABELS, STEP_TITLES } from "@/src/components/labels";
import type { RootScreenProps, RootStackParamList } from "@/src/components/navigation/routes";
import { CategoryTheme } from "@/src/components/ui/CategoryTheme";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen } from "@/src/components/ui/Screen";
import { SplitView } from "@/src/components/ui/SplitView";
import { getStepCategories } from "@/src/domain/progress/learningPath";
import type { ListedItem } from "@/src/hooks/content/useItems";
import { useLayout } from "@/src/hooks/ui/useLayout";

export function CategoryListScreen({
  route: { params },
  navigation,
}: RootScreenProps<"CategoryList">): ReactNode {
  const { isWide } = useLayout();
  const categories = "step" in params ? getStepCategories(params.step) : [params.category];
  const title =
    "step" in params ? STEP_TITLES[params.step] : CATEGORY_LABELS[params.category].title;
  const [filter, setFilter] = useState<CategoryFilter>({ category: categories[0] });
  const [selection, setSelection] = useState<RootStackParamList["ItemDetail"] | null>(null);

  function openItem(item: ListedItem): void {
    Keyboard.dismiss();
    const detailParams = { itemId: item.id, segmentIndex: item.matchedSegment?.index, filter };
    if (isWide) setSelection(detailParams);
    else navigation.navigate("ItemDetail", detailParams);
  }

  const detail = selection ? (
    <ItemDetail
      {...selection}
      navigationButton="none"
      onOpenItem={(itemId) => setSelection({ itemId, filter: selection.filter })}
    />
  ) : (
    <EmptyState
      art={filter.category}
      title={CATEGORY_LABELS[filter.category].title}
      message="Choose one to read and hear it here."
    />
  );

  return (
    <CategoryTheme category={filter.category}>
      <SplitView detail={detail}>
        <Screen title={title} background="surface">
          <ItemBrowser
            searchLabel={`Search ${title}`}
            categories={categories}
            filter={filter}
            selectedItemId={isWide ? selection?.itemId : undefined}
            onChangeFilter={setFilter}
            onOpenItem={openItem}
          />
        </Screen>
      </SplitView>
    </CategoryTheme>
  );
}
