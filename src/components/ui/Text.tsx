import { Children, type ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { useTheme } from "@/src/hooks/ui/useTheme";
import type { ColorName } from "@/src/theme/colors";
import {
  HANZI_FONT_FAMILY,
  LINE_HEIGHT_RATIO,
  MAX_CONTENT_TEXT_SCALE,
  MAX_CONTROL_TEXT_SCALE,
  scaleFont,
  TEXT_VARIANTS,
  type TextVariant,
} from "@/src/theme/typography";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For labels in bars and fixed-size controls, which cannot grow as far as content does. */
  hasLimitedScale?: boolean;
};

const HANZI_RUN = /(\p{Script=Han}+)/u;

/** The system font lacks some Cantonese characters, and Android draws mainland forms of others. */
function applyHanziFont(child: ReactNode): ReactNode {
  if (typeof child !== "string" || !HANZI_RUN.test(child)) return child;
  return child.split(HANZI_RUN).map((run, index) =>
    HANZI_RUN.test(run) ? (
      <NativeText key={index} style={styles.hanzi}>
        {run}
      </NativeText>
    ) : (
      run
    ),
  );
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  hasLimitedScale = false,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const maxScale = hasLimitedScale ? MAX_CONTROL_TEXT_SCALE : MAX_CONTENT_TEXT_SCALE;
  const { fontSize, maxFontSizeMultiplier } = scaleFont(variantStyle.fontSize, textScale, maxScale);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        variantStyle,
        { color: colors[color], fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, applyHanziFont)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  // The font has one weight; asking for another makes Android fall back to the system font.
  hanzi: { fontFamily: HANZI_FONT_FAMILY, fontWeight: "400" },
});
