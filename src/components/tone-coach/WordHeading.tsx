import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Hanzi } from "@/src/components/text/Hanzi";
import { Text } from "@/src/components/ui/Text";
import type { Expression } from "@/src/domain/content/types";
import { useIsVoiceMissing } from "@/src/hooks/audio/useIsVoiceMissing";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useLayout } from "@/src/hooks/ui/useLayout";

/** The word that the learner is asked to say. */
export function WordHeading({ word }: { word: Expression }): ReactNode {
  const { isShort } = useLayout();
  const caption = [word.jyutping, word.english].filter(Boolean).join(" · ");
  // Otherwise the model voice speaks each new word.
  useAnnouncement(useIsVoiceMissing() ? caption : null);

  return (
    <View style={[styles.heading, isShort && styles.row]}>
      <Hanzi testID="coached-word" size={isShort ? 36 : 76} color="onPlayer">
        {word.hanzi}
      </Hanzi>
      <View style={styles.caption}>
        <Text
          variant="heading"
          color="onPlayer"
          numberOfLines={2}
          isCentered={!isShort}
          hasLimitedScale
        >
          {isShort ? word.jyutping : caption}
        </Text>
        {isShort && word.english ? (
          <Text variant="small" color="onPlayer" numberOfLines={2} hasLimitedScale>
            {word.english}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", justifyContent: "center", marginTop: -8 },
  row: { flexDirection: "row", gap: 12 },
  caption: { flexShrink: 1 },
});
