import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";
import {
  HANZI_FONT_FAMILY,
  HANZI_FONT_SIZE,
  HANZI_LINE_HEIGHT_RATIO,
  scaleHanziFont,
} from "@/src/theme/typography";

type Props = TextProps & { size?: number; color?: ColorName; isCentered?: boolean };

export function Hanzi({
  size = HANZI_FONT_SIZE,
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const { fontSize, maxFontSizeMultiplier } = scaleHanziFont(size, textScale);

  return (
    <Text
      accessibilityLanguage="zh-HK"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.hanzi,
        {
          color: colors[color],
          fontSize,
          lineHeight: Math.round(fontSize * HANZI_LINE_HEIGHT_RATIO),
        },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  hanzi: { fontFamily: HANZI_FONT_FAMILY, includeFontPadding: false },
  centered: { textAlign: "center" },
});
