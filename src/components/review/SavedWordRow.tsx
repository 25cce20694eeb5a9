import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { Badge } from "@/src/components/ui/Badge";
import { DeleteButton } from "@/src/components/ui/DeleteButton";
import { ListRow } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";
import type { CalendarDate } from "@/src/domain/calendarDate";
import type { Word } from "@/src/domain/content/types";
import { formatDueDate } from "@/src/domain/review/formatReview";
import type { ReviewCard, SavedWord } from "@/src/domain/review/types";
import { useLayout } from "@/src/hooks/ui/useLayout";

type Props = SavedWord & {
  today: CalendarDate;
  onOpen(word: Word): void;
  onRemove(card: ReviewCard): void;
};

export function SavedWordRow({ card, word, today, onOpen, onRemove }: Props): ReactNode {
  const { isCompact } = useLayout();
  const dueText = formatDueDate(card, today);
  const dueLabel =
    card.dueDate <= today ? (
      <Badge text={dueText} />
    ) : (
      <Text variant="caption" color="textMuted" hasLimitedScale>
        {dueText}
      </Text>
    );

  return (
    <ListRow
      testID="saved-word-row"
      label={`${word.hanzi}, ${word.jyutping}, ${word.english}. ${dueText}`}
      action={<DeleteButton label={`Remove ${word.hanzi}`} onPress={() => onRemove(card)} />}
      onPress={() => onOpen(word)}
    >
      <View style={styles.text}>
        <View style={styles.word}>
          <Hanzi size={21}>{word.hanzi}</Hanzi>
          <Jyutping style={styles.jyutping}>{word.jyutping}</Jyutping>
        </View>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {word.english}
        </Text>
        {isCompact && <View style={styles.stackedLabel}>{dueLabel}</View>}
      </View>
      {!isCompact && dueLabel}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  word: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10 },
  jyutping: { flexShrink: 1 },
  stackedLabel: { alignSelf: "flex-start", marginTop: 4 },
});
