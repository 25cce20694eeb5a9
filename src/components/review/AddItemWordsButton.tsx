import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { RowButton } from "@/src/components/ui/RowButton";
import { formatCount } from "@/src/domain/formatCount";
import { useAddWords, useDeleteCards, useUnsavedItemWords } from "@/src/hooks/practice/useReview";
import { useToast } from "@/src/hooks/ui/useToast";

export function AddItemWordsButton({ itemId }: { itemId: string }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const unsavedWords = useUnsavedItemWords(itemId);
  const deleteCards = useDeleteCards();
  const addWords = useAddWords((wordIds) =>
    showToast({
      message: `${formatCount(wordIds.length, "word")} added to review.`,
      action: { label: "Undo", onPress: () => deleteCards(wordIds) },
    }),
  );
  if (!unsavedWords) return null;

  return unsavedWords.length > 0 ? (
    <RowButton
      title="Add its words"
      subtitle={`${formatCount(unsavedWords.length, "new word")} for your review`}
      icon="plus"
      onPress={() => addWords(unsavedWords)}
    />
  ) : (
    <RowButton
      title="Go to review"
      subtitle="All its words are saved"
      icon="layer-group"
      onPress={() => navigation.navigate("Review")}
    />
  );
}
