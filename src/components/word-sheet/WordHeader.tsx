import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RubyText } from "@/src/components/text/RubyText";
import { IconDisc } from "@/src/components/ui/IconDisc";
import { Touchable } from "@/src/components/ui/Touchable";
import { useVoiceButtonProps } from "@/src/components/voice/useVoiceButtonProps";
import type { Expression } from "@/src/domain/content/types";
import { createWordToken } from "@/src/domain/content/wordReading";
import { countCodePoints } from "@/src/domain/text/countCodePoints";
import { useSpeech } from "@/src/hooks/audio/useSpeech";
import { PILL_RADIUS } from "@/src/theme/metrics";
import { getHeadwordFontSize } from "@/src/theme/typography";

const MAX_HANZI_SIZE = 52;

export function WordHeader({ expression }: { expression: Expression }): ReactNode {
  const { startSpeech } = useSpeech();
  const { hanzi, jyutping } = expression;

  return (
    <View style={styles.header}>
      <View
        accessible
        role="heading"
        aria-label={`${hanzi}, ${jyutping}`}
        accessibilityLanguage="zh-HK"
        style={styles.word}
      >
        <RubyText
          tokens={[createWordToken(expression)]}
          hanziSize={Math.min(MAX_HANZI_SIZE, getHeadwordFontSize(countCodePoints(hanzi)))}
        />
      </View>
      <Touchable
        {...useVoiceButtonProps()}
        label={`Listen to ${hanzi}`}
        style={styles.listenButton}
        onPress={() => startSpeech(expression)}
      >
        <IconDisc icon="volume-up" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: -10 },
  word: { flex: 1 },
  listenButton: { borderRadius: PILL_RADIUS },
});
