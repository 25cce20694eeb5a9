import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { CATEGORY_LABELS } from "@/src/components/labels";
import { ShortcutRow } from "@/src/components/ui/ShortcutRow";
import type { ItemSummary } from "@/src/domain/content/types";
import { useSettings } from "@/src/hooks/useSettings";

export function NextItemRow({ item }: { item: ItemSummary }): ReactNode {
  const navigation = useNavigation();
  const title = useSettings().showsEnglish ? item.english : item.title;
  return (
    <ShortcutRow
      icon="step-forward"
      label={`Next ${CATEGORY_LABELS[item.category].itemNoun}: ${title}`}
      onPress={() => navigation.navigate("ItemDetail", { itemId: item.id })}
    />
  );
}
