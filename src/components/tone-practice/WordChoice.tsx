import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToneContour } from "@/src/components/art/ToneContour";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { Text } from "@/src/components/ui/Text";
import { useLayout } from "@/src/hooks/ui/useLayout";

import { type ChoiceProps, ChoiceTile } from "./ChoiceTile";

/** The compact layout omits the gloss, so that six choices are visible without scrolling. */
export function WordChoice(props: ChoiceProps): ReactNode {
  const { isCompact } = useLayout();
  const { tone, hanzi, jyutping, english } = props.word;
  return (
    <ChoiceTile {...props} label={`${hanzi}, ${jyutping}, ${english}`}>
      <View style={styles.row}>
        <Hanzi size={30}>{hanzi}</Hanzi>
        <ToneContour tone={tone} width={isCompact ? 30 : 42} height={45} />
      </View>
      <Jyutping variant="bodyStrong" hasLimitedScale={isCompact}>
        {jyutping}
      </Jyutping>
      {!isCompact && (
        <Text variant="caption" color="textMuted" isCentered>
          {english}
        </Text>
      )}
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
});
