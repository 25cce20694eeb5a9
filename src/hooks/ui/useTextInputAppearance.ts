import type { TextInputProps } from "react-native";

import { MAX_CONTENT_TEXT_SCALE, scaleFont } from "@/src/theme/typography";

import { useTheme } from "./useTheme";

/** The props that give a TextInput the theme's colours and text size. */
export function useTextInputAppearance(
  baseFontSize: number,
  maxScale: number = MAX_CONTENT_TEXT_SCALE,
): TextInputProps {
  const { colors, scheme, textScale } = useTheme();
  const { fontSize, maxFontSizeMultiplier } = scaleFont(baseFontSize, textScale, maxScale);
  return {
    keyboardAppearance: scheme,
    maxFontSizeMultiplier,
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
    style: { color: colors.text, fontSize, outlineStyle: "solid", outlineWidth: 0 },
  };
}
