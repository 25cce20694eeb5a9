import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToneContour } from "@/src/components/art/ToneContour";
import { Hanzi } from "@/src/components/text/Hanzi";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { SessionAnswer } from "@/src/domain/history/types";
import { TONE_NAMES } from "@/src/domain/jyutping/tones";
import { isCorrectAnswer } from "@/src/domain/tone-practice/accuracy";
import { useLayout } from "@/src/hooks/ui/useLayout";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { PAGE_MARGIN } from "@/src/theme/metrics";

import { RESULT_SIZE } from "./HistoryRow";

export function SessionAnswerRow({ char, correctTone, chosenTone }: SessionAnswer): ReactNode {
  const { toneColors } = useTheme();
  const { isCompact } = useLayout();
  const isCorrect = isCorrectAnswer({ correctTone, chosenTone });
  const mistake = `You chose tone ${chosenTone}`;

  return (
    <View
      accessible
      testID="session-answer"
      aria-label={`${char}, tone ${correctTone}. ${isCorrect ? "Correct" : mistake}`}
      accessibilityLanguage="zh-HK"
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon
          name={isCorrect ? "check" : "times"}
          size={15}
          color={isCorrect ? "success" : "danger"}
        />
      </View>
      <Hanzi size={22}>{char}</Hanzi>
      <View style={styles.text}>
        <Text variant="smallStrong" style={{ color: toneColors[correctTone] }}>
          {`Tone ${correctTone}${isCompact ? "" : ` · ${TONE_NAMES[correctTone]}`}`}
        </Text>
        {!isCorrect && (
          <Text variant="small" color="textMuted">
            {mistake}
          </Text>
        )}
      </View>
      {!isCompact && <ToneContour tone={correctTone} width={48} height={44} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
  },
  icon: { width: RESULT_SIZE, alignItems: "center" },
  text: { flex: 1 },
});
