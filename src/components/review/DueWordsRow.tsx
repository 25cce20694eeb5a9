import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TouchableCard } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { formatCount } from "@/src/domain/formatCount";
import { useReviewStatus } from "@/src/hooks/useReview";

/** Home's link to a session. It is one line tall, so that the continue card stays dominant. */
export function DueWordsRow(): ReactNode {
  const navigation = useNavigation();
  const dueCount = useReviewStatus().data?.dueCount ?? 0;
  if (dueCount === 0) return null;

  const label = `${formatCount(dueCount, "word")} to review`;
  return (
    <TouchableCard
      label={label}
      style={styles.row}
      onPress={() => navigation.navigate("ReviewSession")}
    >
      <Icon name="layer-group" size={16} color="primary" />
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={13} color="textMuted" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginTop: 10,
    paddingHorizontal: 20,
    paddingVertical: 13,
  },
  label: { flex: 1 },
});
