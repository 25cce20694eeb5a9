import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import type { Token } from "@/src/domain/content/types";
import { alignReading } from "@/src/domain/jyutping/alignReading";
import { useTheme } from "@/src/hooks/ui/useTheme";
import { PRESSED_OPACITY } from "@/src/theme/metrics";
import { LINE_HEIGHT_RATIO, scaleHanziFont } from "@/src/theme/typography";

import { Hanzi } from "./Hanzi";
import { Syllables } from "./Syllables";

type Props = {
  token: Token;
  showsJyutping: boolean;
  hanziSize: number;
  isCentered: boolean;
  isSelected: boolean;
  onPress?(token: Token): void;
};

/** 13 points above 27-point hanzi, and proportionally less above larger ones. */
function computeJyutpingSize(hanziSize: number): number {
  return 5 + 0.3 * hanziSize;
}

export function RubyWord({
  token,
  showsJyutping,
  hanziSize,
  isCentered,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const hanziFont = scaleHanziFont(hanziSize, textScale);
  const fontSize = computeJyutpingSize(hanziFont.fontSize);
  const jyutpingStyle = [
    styles.jyutping,
    {
      fontSize,
      lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
      paddingHorizontal: fontSize / 9,
      // Cancels part of the hanzi's leading, so that a reading is nearest to its own character.
      marginBottom: -Math.round(hanziFont.fontSize / 9),
    },
  ];
  const wordStyle = [
    styles.word,
    isCentered && styles.centered,
    isSelected && { borderBottomColor: colors.primary },
  ];

  const cells = alignReading(token.text, token.jyutping).map(({ text, syllables }, index) => (
    <View key={index} style={styles.cell}>
      {showsJyutping && syllables.length > 0 && (
        <Text maxFontSizeMultiplier={hanziFont.maxFontSizeMultiplier} style={jyutpingStyle}>
          <Syllables syllables={syllables} />
        </Text>
      )}
      <Hanzi size={hanziSize}>{text}</Hanzi>
    </View>
  ));

  if (!onPress) return <View style={wordStyle}>{cells}</View>;
  return (
    // Screen readers reach words through the actions of the line.
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={`word-${token.text}`}
      style={({ pressed }) => [wordStyle, pressed && styles.pressed]}
      onPress={() => onPress(token)}
    >
      {cells}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // A word wraps within itself only when it is wider than the line.
  word: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "flex-end",
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  centered: { justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
  cell: { alignItems: "center", maxWidth: "100%" },
  jyutping: { fontWeight: "600" },
});
