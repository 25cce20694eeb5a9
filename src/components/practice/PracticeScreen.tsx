import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { TONE_EXERCISE_TITLES } from "@/src/components/labels";
import { ReviewStatusCard } from "@/src/components/review/ReviewStatusCard";
import { ToneAccuracyCard } from "@/src/components/tone-practice/ToneAccuracyCard";
import { IconButton } from "@/src/components/ui/IconButton";
import { RowButton } from "@/src/components/ui/RowButton";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollPage } from "@/src/components/ui/ScrollPage";

export function PracticeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Practice"
      navigationButton="menu"
      actions={
        <IconButton icon="history" label="History" onPress={() => navigation.navigate("History")} />
      }
    >
      <ScrollPage>
        <ReviewStatusCard />
        <RowButton
          title="Jyutping Guide"
          subtitle="Initials, finals and tones"
          icon="font"
          onPress={() => navigation.navigate("Guide")}
        />
        <RowButton
          title={TONE_EXERCISE_TITLES.numbers}
          subtitle="Hear a number, pick its tone"
          icon="assistive-listening-systems"
          onPress={() => navigation.navigate("TonePractice")}
        />
        <RowButton
          title={TONE_EXERCISE_TITLES.words}
          subtitle="Tell real words apart by tone"
          icon="headphones-alt"
          onPress={() => navigation.navigate("EarTraining")}
        />
        <RowButton
          title="Tone Coach"
          subtitle="See the pitch of your own voice"
          icon="chart-line"
          onPress={() => navigation.navigate("ToneCoach")}
        />
        <RowButton
          title="Role-play"
          subtitle="Take one side of a dialogue"
          icon="user-friends"
          onPress={() => navigation.navigate("DialoguePicker")}
        />
        <ToneAccuracyCard />
      </ScrollPage>
    </Screen>
  );
}
