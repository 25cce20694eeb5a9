import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RATING_COLORS } from "@/src/components/labels";
import { Card } from "@/src/components/ui/Card";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import type { ToneAttempt } from "@/src/domain/records/types";
import { getRating, type Rating } from "@/src/domain/scoring/scoreAttempt";
import { countCorrectAnswers } from "@/src/domain/tone-practice/accuracy";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

const RATING_MESSAGES: Record<Rating, string> = {
  great: "You’re hearing the tones well.",
  close: "Your ear is getting there.",
  tryAgain: "Tones take time. Keep listening.",
};

export function ScoreCard({ attempts }: { attempts: ToneAttempt[] }): ReactNode {
  const { isCompact } = useLayout();
  const correctCount = countCorrectAnswers(attempts);
  const percentage = (100 * correctCount) / attempts.length;
  const rating = getRating(percentage);
  const title = `${correctCount} of ${attempts.length} correct`;
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      {!isCompact && (
        <ProgressRing percentage={percentage} size={76} color={RATING_COLORS[rating]}>
          <Text aria-hidden variant="title" hasLimitedScale>
            {correctCount}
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
