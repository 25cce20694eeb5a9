import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RATING_COLORS, RATING_LABELS } from "@/src/components/labels";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { getRating } from "@/src/domain/scoring/scoreAttempt";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

export function ScoreHeader({ score, detail }: { score: number; detail: string }): ReactNode {
  const rating = getRating(score);
  const title = RATING_LABELS[rating];
  const description = `${title}. Score ${score}. ${detail}`;
  useAnnouncement(description);

  return (
    <View accessible aria-label={description} style={styles.header}>
      <ProgressRing percentage={score} size={76} color={RATING_COLORS[rating]}>
        <Text variant="title" hasLimitedScale>
          {score}
        </Text>
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text variant="small" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 16 },
  text: { flex: 1 },
});
