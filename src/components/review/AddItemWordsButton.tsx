import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { RowButton } from "@/src/components/ui/RowButton";
import { Text } from "@/src/components/ui/Text";
import { TextButton } from "@/src/components/ui/TextButton";
import { formatCount } from "@/src/domain/formatCount";
import { useAddWords, useDeleteCards, useUnsavedItemWords } from "@/src/hooks/practice/useReview";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

type ConfirmationProps = { wordIds: string[]; onOpenReview(): void };

/** Replaces the button, because a toast would cover the end of the lesson on a short screen. */
function AdditionConfirmation({ wordIds, onOpenReview }: ConfirmationProps): ReactNode {
  const deleteCards = useDeleteCards();
  const title = `${formatCount(wordIds.length, "word")} added`;
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <Text variant="heading">{title}</Text>
      <View style={styles.actions}>
        <TextButton label="Go to review" onPress={onOpenReview} />
        <TextButton label="Undo" color="textMuted" onPress={() => deleteCards(wordIds)} />
      </View>
    </Card>
  );
}

export function AddItemWordsButton({ itemId }: { itemId: string }): ReactNode {
  const navigation = useNavigation();
  const unsavedWords = useUnsavedItemWords(itemId);
  const addWords = useAddWords();
  const [addedWordIds, setAddedWordIds] = useState<string[] | null>(null);
  // After a review on another screen, Undo would delete the words' schedules.
  useFocusEffect(useCallback(() => () => setAddedWordIds(null), []));
  const openReview = (): void => navigation.navigate("Review");
  if (!unsavedWords) return null;

  if (unsavedWords.length > 0) {
    return (
      <RowButton
        title="Add its words"
        subtitle={`${formatCount(unsavedWords.length, "new word")} for your review`}
        icon="plus"
        onPress={() => {
          setAddedWordIds(unsavedWords.map((word) => word.id));
          addWords(unsavedWords);
        }}
      />
    );
  }

  return addedWordIds ? (
    <DoubleTapGuard>
      <AdditionConfirmation wordIds={addedWordIds} onOpenReview={openReview} />
    </DoubleTapGuard>
  ) : (
    <RowButton
      title="Go to review"
      subtitle="All its words are saved"
      icon="layer-group"
      onPress={openReview}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingTop: 14, paddingBottom: 2 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -8,
  },
});
