export const LIGHT_COLORS = {
  page: "#F1F1F3",
  surface: "#FFFFFF",
  border: "#E0E0E5",
  text: "#16161A",
  textMuted: "#5C5C66",
  primary: "#0B6B5D",
  primarySoft: "#D6EBE6",
  onPrimary: "#FFFFFF",
  success: "#1B7A3A",
  successSoft: "#E4F3E8",
  danger: "#C62828",
  dangerSoft: "#FBE6E6",
  star: "#B87A00",
  /** The ground of a full-colour screen. */
  player: "#0B6B5D",
  onPlayer: "#FFFFFF",
  /** Translucent fills over `player`: the shade keeps text readable; the highlight carries none. */
  playerShade: "#00000033",
  playerHighlight: "#FFFFFF38",
  backdrop: "#00000073",
  ripple: "#0000001F",
  shadow: "#00000014",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: "#111214",
  surface: "#1D1F23",
  border: "#32353B",
  text: "#F3F3F5",
  textMuted: "#A9ACB4",
  primary: "#5FD0BC",
  primarySoft: "#16332E",
  onPrimary: "#06231E",
  success: "#63D187",
  successSoft: "#183323",
  danger: "#FF8580",
  dangerSoft: "#3D1F1F",
  star: "#F5C04A",
  player: "#17322D",
  onPlayer: "#F3F3F5",
  playerShade: "#FFFFFF1F",
  playerHighlight: "#FFFFFF2E",
  backdrop: "#000000A6",
  ripple: "#FFFFFF29",
  shadow: "#00000040",
};

/** For text. */
export const LIGHT_TONE_COLORS = {
  1: "#C62828",
  2: "#B35000",
  3: "#1B7A3A",
  4: "#1560C0",
  5: "#7B3FB8",
  6: "#62666E",
};

export type ToneColors = typeof LIGHT_TONE_COLORS;

export const DARK_TONE_COLORS: ToneColors = {
  1: "#FF8580",
  2: "#FFAB4D",
  3: "#63D187",
  4: "#7DB5FF",
  5: "#C9A0FF",
  6: "#B0B4BC",
};

/** For contours and bars, in both colour schemes. */
export const TONE_STROKES: ToneColors = {
  1: "#E03131",
  2: "#E8710A",
  3: "#2B9348",
  4: "#1C72DB",
  5: "#9150D6",
  6: "#7A7F88",
};
