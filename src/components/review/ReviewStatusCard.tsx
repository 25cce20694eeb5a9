import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "@/src/components/ui/Card";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Text } from "@/src/components/ui/Text";
import { describeReviewStatus } from "@/src/domain/review/formatReview";
import { useReviewStatus } from "@/src/hooks/practice/useReview";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";

/** Shown while the status is loading or has failed. The Review screen reports the failure. */
const FALLBACK_DESCRIPTION = { title: "Your words", detail: "See what’s due" };

/** The first card of the Practice tab. */
export function ReviewStatusCard(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { data: status } = useReviewStatus();
  const { title, detail } = status ? describeReviewStatus(status) : FALLBACK_DESCRIPTION;
  const isComplete = status?.dueCount === 0 && status.savedCount > 0;

  return (
    <TouchableCard
      label={`Review: ${title}. ${detail}`}
      style={[styles.card, { backgroundColor: colors.player }]}
      onPress={() => navigation.navigate("Review")}
    >
      <View style={styles.text}>
        <Text variant="overline" color="onPlayer">
          Review
        </Text>
        <Text variant={isCompact ? "heading" : "title"} color="onPlayer">
          {title}
        </Text>
        <Text variant="small" color="onPlayer">
          {detail}
        </Text>
      </View>
      <IconDisc
        icon={isComplete ? "check" : "play"}
        size={isCompact ? 40 : 52}
        background="onPlayer"
        color="player"
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 18,
  },
  text: { flex: 1, gap: 2 },
});
