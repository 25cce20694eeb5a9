import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RATING_COLORS } from "@/src/components/labels";
import { Card } from "@/src/components/ui/Card";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { getRating, type Rating } from "@/src/domain/scoring/scoreAttempt";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

const RATING_MESSAGES: Record<Rating, string> = {
  great: "You know your tones.",
  close: "You’re getting there.",
  tryAgain: "Tones take time. Keep at it.",
};

type Props = { correctCount: number; totalCount: number };

export function ScoreCard({ correctCount, totalCount }: Props): ReactNode {
  const { isCompact } = useLayout();
  const percentage = (100 * correctCount) / totalCount;
  const rating = getRating(percentage);
  const title = `${correctCount} of ${totalCount} correct`;
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      {!isCompact && (
        <ProgressRing percentage={percentage} size={76} color={RATING_COLORS[rating]}>
          <Text aria-hidden variant="bodyStrong" hasLimitedScale>
            {`${Math.round(percentage)}%`}
          </Text>
        </ProgressRing>
      )}
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? "heading" : "title"}>
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {RATING_MESSAGES[rating]}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 16, padding: 16 },
  text: { flex: 1 },
});
