import { CATEGORY_PALETTES, type PaletteName } from "./categoryPalettes";
import {
  type Colors,
  DARK_COLORS,
  DARK_TONE_COLORS,
  LIGHT_COLORS,
  LIGHT_TONE_COLORS,
  type ToneColors,
} from "./colors";

export type ColorScheme = "light" | "dark";

export type Theme = {
  scheme: ColorScheme;
  textScale: number;
  colors: Colors;
  toneColors: ToneColors;
};

function getPaletteColors(scheme: ColorScheme, paletteName: PaletteName): Partial<Colors> {
  const { accent, background } = CATEGORY_PALETTES[paletteName][scheme];
  return {
    primary: accent,
    primarySoft: background,
    player: scheme === "light" ? accent : background,
  };
}

/** With `paletteName`, that category's colours replace the app's primary ones. */
export function createTheme(
  scheme: ColorScheme,
  textScale: number,
  paletteName?: PaletteName,
): Theme {
  const baseColors = scheme === "light" ? LIGHT_COLORS : DARK_COLORS;
  return {
    scheme,
    textScale,
    colors: paletteName ? { ...baseColors, ...getPaletteColors(scheme, paletteName) } : baseColors,
    toneColors: scheme === "light" ? LIGHT_TONE_COLORS : DARK_TONE_COLORS,
  };
}
