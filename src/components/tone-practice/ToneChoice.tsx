import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToneContour } from "@/src/components/art/ToneContour";
import { Text } from "@/src/components/ui/Text";
import { TONE_NAMES } from "@/src/domain/jyutping/tones";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";

import { type ChoiceProps, ChoiceTile } from "./ChoiceTile";

/** A tone's contour and name. While its comparison word plays, that word replaces the name. */
export function ToneChoice(props: ChoiceProps): ReactNode {
  const { toneColors } = useTheme();
  const { isCompact } = useLayout();
  const { tone, hanzi, jyutping } = props.word;

  return (
    <ChoiceTile {...props} label={`Tone ${tone}, ${TONE_NAMES[tone]}`}>
      <View style={!isCompact && styles.contour}>
        <ToneContour tone={tone} width={isCompact ? 68 : 80} height={isCompact ? 45 : 50} />
      </View>
      <Text variant="small" isCentered hasLimitedScale>
        {props.isSpoken && `${hanzi} `}
        <Text variant="smallStrong" hasLimitedScale style={{ color: toneColors[tone] }}>
          {props.isSpoken ? jyutping : tone}
        </Text>
        {!props.isSpoken && !isCompact && ` ${TONE_NAMES[tone]}`}
      </Text>
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  contour: { paddingVertical: 4 },
});
