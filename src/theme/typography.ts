export const HANZI_FONT_FAMILY = "NotoSansHK";
export const HANZI_FONT_SIZE = 27;
/** Android clips Noto CJK glyphs in tighter lines. */
export const HANZI_LINE_HEIGHT_RATIO = 1.45;
export const LINE_HEIGHT_RATIO = 1.35;

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, fontWeight: "400" },
  overline: { fontSize: 12, fontWeight: "600", letterSpacing: 0.6, textTransform: "uppercase" },
  small: { fontSize: 14, fontWeight: "400" },
  smallStrong: { fontSize: 14, fontWeight: "600" },
  body: { fontSize: 16, fontWeight: "400" },
  bodyStrong: { fontSize: 16, fontWeight: "600" },
  barTitle: { fontSize: 17, fontWeight: "700" },
  heading: { fontSize: 19, fontWeight: "700" },
  title: { fontSize: 23, fontWeight: "700" },
  display: { fontSize: 32, fontWeight: "700" },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limits on the app's text size setting multiplied by the system's. */
export const MAX_CONTENT_TEXT_SCALE = 2;
export const MAX_CONTROL_TEXT_SCALE = 1.15;
const MAX_DISPLAY_TEXT_SCALE = 1.3;

export type ScaledFont = { fontSize: number; maxFontSizeMultiplier: number };

/** Applies `textScale`, and leaves the system's text size the remainder of `maxScale`. */
export function scaleFont(baseSize: number, textScale: number, maxScale: number): ScaledFont {
  const appliedScale = Math.min(textScale, maxScale);
  return { fontSize: baseSize * appliedScale, maxFontSizeMultiplier: maxScale / appliedScale };
}

/** Display-sized hanzi are already large, and would leave the screen at the full text scale. */
export function scaleHanziFont(baseSize: number, textScale: number): ScaledFont {
  const maxScale = baseSize > HANZI_FONT_SIZE ? MAX_DISPLAY_TEXT_SCALE : MAX_CONTENT_TEXT_SCALE;
  return scaleFont(baseSize, textScale, maxScale);
}

/** The largest size at which a headword of `characterCount` reads well on a phone-width card. */
export function getHeadwordFontSize(characterCount: number): number {
  if (characterCount <= 2) return 72;
  if (characterCount <= 4) return 46;
  return characterCount <= 16 ? 32 : HANZI_FONT_SIZE;
}

/** The largest font size at which `characterCount` square characters fit in the area. */
export function fitHanziFontSize(characterCount: number, width: number, height: number): number {
  // One or two characters a line would read as a column.
  const minColumnCount = Math.min(characterCount, 3);
  for (
    let fontSize = Math.floor(width / minColumnCount) - 1;
    fontSize > HANZI_FONT_SIZE;
    fontSize--
  ) {
    const columnCount = Math.floor(width / (fontSize + 1));
    const rowCount = Math.ceil(characterCount / columnCount);
    if (rowCount * fontSize * HANZI_LINE_HEIGHT_RATIO <= height) return fontSize;
  }
  return HANZI_FONT_SIZE;
}
