import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TONE_EXERCISE_TITLES } from "@/src/components/labels";
import { ReviewStatusCard } from "@/src/components/review/ReviewStatusCard";
import { ToneAccuracyCard } from "@/src/components/tone-practice/ToneAccuracyCard";
import { Grid } from "@/src/components/ui/Grid";
import { IconButton } from "@/src/components/ui/IconButton";
import { RowButton } from "@/src/components/ui/RowButton";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { MAX_PAGE_WIDTH, PAGE_MARGIN } from "@/src/theme/metrics";

const EXERCISES = [
  { route: "Guide", title: "Jyutping Guide", subtitle: "Initials, finals and tones", icon: "font" },
  {
    route: "TonePractice",
    title: TONE_EXERCISE_TITLES.numbers,
    subtitle: "Hear a number, pick its tone",
    icon: "assistive-listening-systems",
  },
  {
    route: "EarTraining",
    title: TONE_EXERCISE_TITLES.words,
    subtitle: "Tell real words apart by tone",
    icon: "headphones-alt",
  },
  {
    route: "ToneCoach",
    title: "Tone Coach",
    subtitle: "See the pitch of your own voice",
    icon: "chart-line",
  },
  {
    route: "DialoguePicker",
    title: "Role-play",
    subtitle: "Take one side of a dialogue",
    icon: "user-friends",
  },
] as const;

export function PracticeScreen(): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const exerciseButtons = EXERCISES.map(({ route, ...buttonProps }) => (
    <RowButton key={route} {...buttonProps} onPress={() => navigation.navigate(route)} />
  ));

  return (
    <Screen
      title="Practice"
      navigationButton="menu"
      actions={
        <IconButton icon="history" label="History" onPress={() => navigation.navigate("History")} />
      }
    >
      {isWide ? (
        <ScrollPage maxWidth={MAX_PAGE_WIDTH}>
          <Grid columnCount={2} gap={PAGE_MARGIN}>
            <View style={styles.column}>
              <ReviewStatusCard />
              <ToneAccuracyCard />
            </View>
            <View style={styles.column}>{exerciseButtons}</View>
          </Grid>
        </ScrollPage>
      ) : (
        <ScrollPage>
          <ReviewStatusCard />
          {exerciseButtons}
          <ToneAccuracyCard />
        </ScrollPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: 12 },
});
