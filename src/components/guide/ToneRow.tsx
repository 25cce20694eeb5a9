import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToneContour } from "@/src/components/art/ToneContour";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Jyutping } from "@/src/components/text/Jyutping";
import { LetterDisc } from "@/src/components/ui/LetterDisc";
import { Text } from "@/src/components/ui/Text";
import type { Expression } from "@/src/domain/content/types";
import { type Tone, TONE_CONTOURS, TONE_NAMES } from "@/src/domain/jyutping/tones";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";

export function ToneRow({ tone, example }: { tone: Tone; example: Expression }): ReactNode {
  const { toneColors } = useTheme();
  const { isCompact } = useLayout();

  return (
    <View style={[styles.row, isCompact && styles.stacked]}>
      <View style={[styles.group, !isCompact && styles.fill]}>
        <LetterDisc text={String(tone)} fillColor={toneColors[tone]} />
        <View style={styles.fill}>
          <Text variant="bodyStrong">{TONE_NAMES[tone]}</Text>
          <Text variant="small" color="textMuted">
            {TONE_CONTOURS[tone].join(" → ")}
          </Text>
        </View>
      </View>
      <View style={[styles.group, !isCompact && styles.wideFill]}>
        <ToneContour tone={tone} width={80} height={60} showsLevels />
        <View style={[styles.fill, styles.example]}>
          <View style={styles.word}>
            <Hanzi size={26}>{example.hanzi}</Hanzi>
            <Jyutping>{example.jyutping}</Jyutping>
          </View>
          <Text variant="small" color="textMuted" isCentered>
            {example.english}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4, paddingLeft: 12, paddingRight: 8, paddingVertical: 10 },
  stacked: { flexDirection: "column" },
  group: { flexDirection: "row", alignItems: "center", gap: 10 },
  fill: { flex: 1 },
  wideFill: { flex: 1.4 },
  example: { alignItems: "center" },
  word: { flexDirection: "row", alignItems: "baseline", gap: 4 },
});
