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

  return (
    <View style={[styles.hint, !isCompact && styles.row]}>
      <ToneContour tone={targetTone} width={64} height={46} />
      <View accessible accessibilityLanguage="zh-HK" style={!isCompact && styles.fill}>
        <Text variant="smallStrong">Right sound, different tone</Text>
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
  hint: { columnGap: 12, rowGap: 4 },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
