import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { RecordingTimer } from "@/src/components/player/RecordingTimer";
import { Hanzi } from "@/src/components/text/Hanzi";
import { useColumnCount } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import type { LiveSpeechStore } from "@/src/services/speaking/liveSpeechStore";
import { MAX_PLAYER_WIDTH, PAGE_MARGIN, PILL_RADIUS } from "@/src/theme/metrics";

const MIN_BAR_HEIGHT = 6;

type StoreProps = { store: LiveSpeechStore };

/** Shows the end of the transcript, so that a long one cannot push the target out of view. */
function Transcript({ store, size }: StoreProps & { size: number }): ReactNode {
  const characters = [...useSyncExternalStore(store.subscribe, store.getTranscript)];
  // The ellipsis takes one column.
  const visibleCount = useColumnCount(size, MAX_PLAYER_WIDTH) - 1;
  const visibleText = characters.slice(-visibleCount).join("");

  return (
    <Hanzi testID="live-transcript" size={size} color="onPlayer" numberOfLines={1} isCentered>
      {characters.length > visibleCount ? `…${visibleText}` : `${visibleText}…`}
    </Hanzi>
  );
}

function LevelMeter({ store, height }: StoreProps & { height: number }): ReactNode {
  const { colors } = useTheme();
  const recentLevels = useSyncExternalStore(store.subscribe, store.getLevels);
  const latestLevel = recentLevels[recentLevels.length - 1];
  // With reduced motion, the bars do not scroll.
  const levels = useReducedMotion()
    ? [latestLevel / 2, latestLevel, latestLevel / 2]
    : recentLevels;

  return (
    <View style={[styles.meter, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          testID="level-bar"
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, level * height), backgroundColor: colors.onPlayer },
          ]}
        />
      ))}
    </View>
  );
}

type Props = StoreProps & { isChecking: boolean; isSmall: boolean };

/** The live transcript, level meter and timer. Each re-renders on its own. */
export function LiveSpeech({ store, isChecking, isSmall }: Props): ReactNode {
  return (
    <View style={[styles.panel, !isSmall && styles.largePanel]}>
      <Transcript store={store} size={isSmall ? 20 : 34} />
      <View style={[styles.indicators, isSmall && styles.row]}>
        <LevelMeter store={store} height={isSmall ? 22 : 52} />
        <RecordingTimer isRunning={!isChecking} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", justifyContent: "center", paddingHorizontal: PAGE_MARGIN },
  // Outweighs the scroll view above, so that the panel is centred in all of the free height.
  largePanel: { flexGrow: 1000, gap: 12, paddingVertical: 8 },
  indicators: { alignItems: "center", gap: 14 },
  row: { flexDirection: "row" },
  meter: { flexDirection: "row", alignItems: "center", gap: 4 },
  bar: { width: 4, borderRadius: PILL_RADIUS },
});
