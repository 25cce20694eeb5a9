export const CATEGORY_PALETTES = {
  mostUsed: {
    light: { accent: "#0B6B5D", background: "#D3EAE4" },
    dark: { accent: "#D3EAE4", background: "#17322D" },
  },
  character: {
    light: { accent: "#A32638", background: "#F1D8DA" },
    dark: { accent: "#F1D8DA", background: "#3A1D22" },
  },
  phrase: {
    light: { accent: "#7A5A00", background: "#EFE4C4" },
    dark: { accent: "#EFE4C4", background: "#352C14" },
  },
  sentence: {
    light: { accent: "#2C6B2F", background: "#D8E9D3" },
    dark: { accent: "#D8E9D3", background: "#1D301D" },
  },
  dialogue: {
    light: { accent: "#4153A8", background: "#DADEF4" },
    dark: { accent: "#DADEF4", background: "#22274A" },
  },
  miniStory: {
    light: { accent: "#0F6690", background: "#D2E7F4" },
    dark: { accent: "#D2E7F4", background: "#152E3D" },
  },
  story: {
    light: { accent: "#9C4516", background: "#F5DDCD" },
    dark: { accent: "#F5DDCD", background: "#3B2417" },
  },
  article: {
    light: { accent: "#46566B", background: "#DCE2EA" },
    dark: { accent: "#DCE2EA", background: "#252C36" },
  },
  hkSlang: {
    light: { accent: "#7C4A2D", background: "#EADDD1" },
    dark: { accent: "#EADDD1", background: "#33261D" },
  },
  genZSlang: {
    light: { accent: "#A01F78", background: "#F5D6EA" },
    dark: { accent: "#F5D6EA", background: "#3A1B31" },
  },
  reduplication: {
    light: { accent: "#A8341F", background: "#F8DAD3" },
    dark: { accent: "#F8DAD3", background: "#3D201A" },
  },
  tongueTwister: {
    light: { accent: "#6A3DB0", background: "#E4DAF5" },
    dark: { accent: "#E4DAF5", background: "#2C2143" },
  },
  threeCharClassic: {
    light: { accent: "#59631A", background: "#E5E8CB" },
    dark: { accent: "#E5E8CB", background: "#2B2E16" },
  },
};

export type PaletteName = keyof typeof CATEGORY_PALETTES;
