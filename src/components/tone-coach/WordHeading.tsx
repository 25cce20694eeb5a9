import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Text } from "@/src/components/ui/Text";
import type { Expression } from "@/src/domain/content/types";
import { useIsVoiceMissing } from "@/src/hooks/audio/useVoice";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

/** The word that the learner is asked to say. */
export function WordHeading({ word }: { word: Expression }): ReactNode {
  const isStacked = !useLayout().isShort;
  const caption = [word.jyutping, word.english].filter(Boolean).join(" · ");
  // Otherwise the model voice speaks each new word.
  useAnnouncement(useIsVoiceMissing() ? caption : null);

  return (
    <View style={[styles.heading, !isStacked && styles.row]}>
      <Hanzi testID="coached-word" size={isStacked ? 76 : 40} color="onPlayer">
        {word.hanzi}
      </Hanzi>
      <Text
        variant="heading"
        color="onPlayer"
        numberOfLines={2}
        isCentered={isStacked}
        hasLimitedScale
        style={styles.gloss}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", justifyContent: "center", marginTop: -8 },
  row: { flexDirection: "row", gap: 12 },
  gloss: { flexShrink: 1, fontWeight: "600" },
});
