import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToneContour } from "@/src/components/art/ToneContour";
import { Jyutping } from "@/src/components/text/Jyutping";
import { Text } from "@/src/components/ui/Text";
import { getSyllableTone } from "@/src/domain/jyutping/syllable";
import { TONE_NAMES } from "@/src/domain/jyutping/tones";
import type { ToneHint } from "@/src/domain/scoring/scoreAttempt";
import { useLayout } from "@/src/hooks/ui/useLayout";

export function ToneHintRow({ hint }: { hint: ToneHint }): ReactNode {
  const { isCompact } = useLayout();
  const targetTone = getSyllableTone(hint.targetSyllable);
  if (targetTone === null) return null;

  const contour = <ToneContour tone={targetTone} width={64} height={46} />;
  return (
    <View accessible accessibilityLanguage="zh-HK" style={styles.row}>
      {!isCompact && contour}
      <View style={styles.fill}>
        <View style={styles.row}>
          {isCompact && contour}
          <Text variant="smallStrong" style={styles.fill}>
            Right sound, different&nbsp;tone
          </Text>
        </View>
        <Text variant="small">
          Aim for {hint.targetCharacter}&nbsp;<Jyutping>{hint.targetSyllable}</Jyutping>,{" "}
          {TONE_NAMES[targetTone].toLowerCase()}. We heard {hint.heardCharacter}&nbsp;
          <Jyutping>{hint.heardSyllable}</Jyutping>.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  fill: { flex: 1 },
});
