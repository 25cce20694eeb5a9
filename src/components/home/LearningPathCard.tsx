import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { STEP_TITLES } from "@/src/components/labels";
import { Card } from "@/src/components/ui/Card";
import { Grid } from "@/src/components/ui/Grid";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import {
  computeStepPercentage,
  PATH_STEPS,
  type PathStep,
  type ProgressCounts,
} from "@/src/domain/progress/learningPath";
import { useColumnCount, useLayout } from "@/src/hooks/ui/useLayout";
import { CARD_RADIUS, MAX_PAGE_WIDTH } from "@/src/theme/metrics";

const MIN_STEP_WIDTH = 96;

/** Six steps divide evenly into two, three or six columns. */
function useStepColumnCount(): number {
  const pageColumnCount = useColumnCount(MIN_STEP_WIDTH, MAX_PAGE_WIDTH);
  // On a tablet the continue card takes four of the page's columns.
  if (pageColumnCount >= 10) return 6;
  return pageColumnCount >= 3 ? 3 : 2;
}

export function LearningPathCard({ counts }: { counts: ProgressCounts }): ReactNode {
  const navigation = useNavigation();
  const { isCompact } = useLayout();

  function openStep(step: PathStep): void {
    if (step === "jyutping") navigation.navigate("Guide");
    else if (step === "tones") navigation.navigate("TonePractice");
    else navigation.navigate("CategoryList", { step });
  }

  return (
    <Card style={styles.card}>
      <Grid columnCount={useStepColumnCount()} gap={0}>
        {PATH_STEPS.map((step, index) => {
          const percentage = computeStepPercentage(step, counts);
          return (
            <Touchable
              key={step}
              label={`Step ${index + 1}, ${STEP_TITLES[step]}, ${percentage}%`}
              style={styles.step}
              onPress={() => openStep(step)}
            >
              <ProgressRing percentage={percentage} size={isCompact ? 66 : 58}>
                <Text variant="smallStrong" hasLimitedScale>{`${percentage}%`}</Text>
              </ProgressRing>
              <Text variant="smallStrong" isCentered>
                <Text variant="smallStrong" color="textMuted">{`${index + 1} `}</Text>
                {STEP_TITLES[step]}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 4, paddingVertical: 8 },
  step: { alignItems: "center", gap: 4, paddingVertical: 8, borderRadius: CARD_RADIUS },
});
