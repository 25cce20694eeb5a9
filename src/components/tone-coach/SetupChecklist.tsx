import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { PitchFrame } from "@/src/domain/pitch/createPitchTracker";
import { SETUP_WORDS } from "@/src/domain/tone-coach/setupWords";
import { useTheme } from "@/src/hooks/ui/useTheme";

/** Checks each word whose recording has frames, and outlines the next word to record. */
export function SetupChecklist({ recordings }: { recordings: PitchFrame[][] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {SETUP_WORDS.map((word, index) => {
        const isChecked = Boolean(recordings.at(index)?.length);
        return (
          <View
            key={word.jyutping}
            accessible
            aria-label={`${word.jyutping}, ${isChecked ? "" : "not "}recorded`}
            style={[
              styles.tile,
              { backgroundColor: isChecked ? colors.successSoft : colors.page },
              index === recordings.length && { borderColor: colors.primary },
            ]}
          >
            <Text variant="title" hasLimitedScale>
              {word.hanzi}
            </Text>
            <Icon
              name={isChecked ? "check-circle" : "circle"}
              size={14}
              color={isChecked ? "success" : "textMuted"}
              isOutline={!isChecked}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 5 },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 4,
    paddingTop: 4,
    paddingBottom: 8,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: 8,
  },
});
