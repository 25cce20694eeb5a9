import { CATEGORY_PALETTES } from "@/src/theme/categoryPalettes";
import { TONE_STROKES } from "@/src/theme/colors";
import { createTheme } from "@/src/theme/createTheme";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The backgrounds on which each text colour appears. */
const TEXT_BACKGROUNDS = {
  text: ["page", "surface", "primarySoft", "successSoft", "dangerSoft"],
  textMuted: ["page", "surface", "primarySoft"],
  primary: ["page", "surface", "primarySoft"],
  success: ["page", "surface", "successSoft"],
  danger: ["page", "surface", "dangerSoft"],
  onPrimary: ["primary", "success", "danger"],
  onPlayer: ["player"],
};

const parseChannels = (color: string) =>
  color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16) / 255);

function computeLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of `foreground` against `background` under a translucent `overlay`. */
function computeContrast(foreground: string, background: string, overlay = "#00000000") {
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3];
  const blendedChannels = parseChannels(background).map(
    (value, index) => value * (1 - alpha) + overlayChannels[index] * alpha,
  );
  const luminances = [parseChannels(foreground), blendedChannels].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("black on white has the maximum contrast of 21", () => {
  expect(computeContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(["light", "dark"] as const)("the %s scheme", (scheme) => {
  const { colors, toneColors } = createTheme(scheme, 1);

  test.each([undefined, ...Object.keys(CATEGORY_PALETTES)])(
    "has readable text with palette %s",
    (paletteName) => {
      const palette = createTheme(scheme, 1, paletteName).colors;

      const unreadablePairs = Object.entries(TEXT_BACKGROUNDS).flatMap(
        ([foreground, backgrounds]) =>
          backgrounds
            .filter(
              (background) =>
                computeContrast(palette[foreground], palette[background]) < MIN_TEXT_CONTRAST,
            )
            .map((background) => `${foreground} on ${background}`),
      );

      expect(unreadablePairs).toEqual([]);
      expect(
        computeContrast(palette.onPlayer, palette.player, palette.playerShade),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(Object.entries(toneColors))("has readable text in tone %s", (_tone, color) => {
    for (const otherColor of [colors.page, colors.surface, colors.onPrimary]) {
      expect(computeContrast(color, otherColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });

  test.each([...Object.values(TONE_STROKES), colors.star])(
    "shows graphics in %s on a card",
    (color) => {
      expect(computeContrast(color, colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
