import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RATING_COLORS, RATING_LABELS } from "@/src/components/labels";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { getRating } from "@/src/domain/scoring/scoreAttempt";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

export function ScoreHeader({ score, detail }: { score: number; detail: string }): ReactNode {
  const { isCompact } = useLayout();
  const titleVariant = isCompact ? "heading" : "title";
  const rating = getRating(score);
  const title = RATING_LABELS[rating];
  const description = `${title}. Score ${score}. ${detail}`;
  useAnnouncement(description);

  return (
    <View accessible aria-label={description} style={styles.header}>
      <ProgressRing percentage={score} size={isCompact ? 56 : 76} color={RATING_COLORS[rating]}>
        <Text variant={titleVariant} hasLimitedScale>
          {score}
        </Text>
      </ProgressRing>
      <View style={styles.text}>
        <Text variant={titleVariant}>{title}</Text>
        <Text variant="small" color="textMuted" hasLimitedScale={isCompact}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1 },
});
