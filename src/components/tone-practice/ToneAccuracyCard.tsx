import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Notice } from "@/src/components/ui/Notice";
import { DelayedSpinner } from "@/src/components/ui/QueryFallback";
import { Text } from "@/src/components/ui/Text";
import type { ToneAccuracy } from "@/src/domain/tone-practice/accuracy";
import { useToneAccuracies } from "@/src/hooks/practice/useToneAccuracies";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { TONE_STROKES } from "@/src/theme/colors";

const MAX_BAR_HEIGHTS = { regular: 64, wide: 160 };
/** Keeps a bar of 0% visible. */
const MIN_BAR_HEIGHT = 4;

function AccuracyBar({ tone, percentage }: ToneAccuracy): ReactNode {
  const { colors } = useTheme();
  const maxHeight = MAX_BAR_HEIGHTS[useLayout().isWide ? "wide" : "regular"];
  const hasData = percentage !== null;
  const barStyle = hasData
    ? {
        height: Math.max(MIN_BAR_HEIGHT, (maxHeight * percentage) / 100),
        backgroundColor: TONE_STROKES[tone],
      }
    : [styles.emptyBar, { height: maxHeight, borderColor: colors.border }];

  return (
    <View
      accessible
      role="img"
      aria-label={`Tone ${tone}: ${hasData ? `${percentage}% correct` : "no answers yet"}`}
      style={styles.column}
    >
      <Text variant="caption" color="textMuted" isCentered hasLimitedScale>
        {hasData ? `${percentage}%` : "–"}
      </Text>
      <View style={[styles.bar, barStyle]} />
      <Text variant="smallStrong" isCentered hasLimitedScale>
        {tone}
      </Text>
    </View>
  );
}

function describeCoverage(accuracies: ToneAccuracy[]): string {
  const emptyCount = accuracies.filter(({ percentage }) => percentage === null).length;
  if (emptyCount === 0) return "From your recent sessions.";
  return emptyCount < accuracies.length
    ? "From your recent sessions. Some tones haven’t come up yet."
    : "Finish Tone Practice or Ear training to see your score for each tone.";
}

export function ToneAccuracyCard(): ReactNode {
  const { data: accuracies, isError, refetch } = useToneAccuracies();
  const { isWide } = useLayout();

  if (isError) {
    return (
      <Notice
        icon="exclamation-circle"
        color="danger"
        title="Your tone chart didn’t load"
        message="Nothing has been lost."
        action={{ label: "Retry", onPress: () => refetch() }}
      />
    );
  }

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <View>
        <Text role="heading" variant="bodyStrong">
          Tones you hear correctly
        </Text>
        {accuracies && (
          <Text variant="small" color="textMuted">
            {describeCoverage(accuracies)}
          </Text>
        )}
      </View>
      {accuracies ? (
        <View style={styles.chart}>
          {accuracies.map((accuracy) => (
            <AccuracyBar key={accuracy.tone} {...accuracy} />
          ))}
        </View>
      ) : (
        <DelayedSpinner color="primary" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 20, paddingVertical: 14 },
  wideCard: { flexGrow: 1, justifyContent: "space-between" },
  chart: { flexDirection: "row", alignItems: "flex-end", marginHorizontal: -5 },
  column: { flex: 1, gap: 2 },
  bar: { marginHorizontal: 5, borderRadius: 6 },
  emptyBar: { borderWidth: 2, borderStyle: "dashed" },
});
