import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ShortcutRow } from "@/src/components/ui/ShortcutRow";
import { formatCount } from "@/src/domain/formatCount";
import { useReviewStatus } from "@/src/hooks/practice/useReview";

export function DueWordsRow(): ReactNode {
  const navigation = useNavigation();
  const dueCount = useReviewStatus().data?.dueCount ?? 0;
  if (dueCount === 0) return null;

  return (
    <ShortcutRow
      icon="layer-group"
      label={`${formatCount(dueCount, "word")} to review`}
      onPress={() => navigation.navigate("ReviewSession")}
    />
  );
}
