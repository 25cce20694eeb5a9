import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToneContour } from "@/src/components/art/ToneContour";
import { PlayerBody, PlayerScreen } from "@/src/components/player/PlayerScreen";
import { TouchableCard } from "@/src/components/ui/Card";
import { Grid } from "@/src/components/ui/Grid";
import { Text } from "@/src/components/ui/Text";
import { VoiceBanner } from "@/src/components/voice/VoiceBanner";
import { type Tone, TONE_NAMES, TONES } from "@/src/domain/jyutping/tones";
import { useBottomInset } from "@/src/hooks/ui/useBottomInset";
import { useDoubleTapFilter } from "@/src/hooks/ui/useDoubleTapFilter";
import { useLayout } from "@/src/hooks/ui/useLayout";

import { RepeatSetupButton } from "./RepeatSetupButton";

type Drill = { tones: readonly Tone[]; title: string; detail: string };

const SINGLE_TONE_DRILLS: Drill[] = TONES.map((tone) => ({
  tones: [tone],
  title: `Tone ${tone}`,
  detail: TONE_NAMES[tone],
}));

const PAIR_DRILLS: Drill[] = [
  { tones: [2, 5], title: "2 and 5", detail: "Both rising" },
  { tones: [3, 6], title: "3 and 6", detail: "Both level" },
  { tones: [4, 6], title: "4 and 6", detail: "Both low" },
];

const MIXED_DRILL: Drill = {
  tones: TONES,
  title: "All six tones",
  detail: "One syllable, six words",
};

function DrillTile({ tones, title, detail }: Drill): ReactNode {
  const navigation = useNavigation();
  const openDrill = useDoubleTapFilter(() =>
    navigation.dispatch(StackActions.push("ToneCoach", { tones })),
  );
  return (
    <TouchableCard label={`${title}, ${detail}`} style={styles.tile} onPress={() => openDrill()}>
      <View aria-hidden style={styles.contours}>
        {tones.map((tone) => (
          <ToneContour key={tone} tone={tone} width={tones.length === 1 ? 80 : 40} height={48} />
        ))}
      </View>
      <Text variant="bodyStrong" isCentered>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {detail}
      </Text>
    </TouchableCard>
  );
}

function DrillSection({ title, drills }: { title: string; drills: Drill[] }): ReactNode {
  const columnCount = Math.min(drills.length, useLayout().isCompact ? 2 : 3);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="onPlayer">
        {title}
      </Text>
      <Grid columnCount={columnCount} gap={8}>
        {drills.map((drill) => (
          <DrillTile key={drill.title} {...drill} />
        ))}
      </Grid>
    </View>
  );
}

export function DrillMenu(): ReactNode {
  return (
    <PlayerScreen title="Tone Coach">
      <PlayerBody>
        <VoiceBanner isOnPlayer />
        <DrillSection title="Practise one tone" drills={SINGLE_TONE_DRILLS} />
        <DrillSection title="Tell two apart" drills={PAIR_DRILLS} />
        <DrillSection title="Put them together" drills={[MIXED_DRILL]} />
        <RepeatSetupButton color="onPlayer" style={{ marginBottom: useBottomInset() }} />
      </PlayerBody>
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginBottom: 8 },
  tile: { flexGrow: 1, alignItems: "center", paddingHorizontal: 4, paddingVertical: 12 },
  contours: { flexDirection: "row", marginBottom: 6 },
});
