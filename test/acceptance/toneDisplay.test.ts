import { screen } from "@testing-library/react-native";
import { StyleSheet, useColorScheme } from "react-native";

import { TONES } from "@/src/domain/jyutping/tones";
import { DARK_COLORS, DARK_TONE_COLORS, LIGHT_COLORS, LIGHT_TONE_COLORS } from "@/src/theme/colors";
import { launchApp } from "@/test/support/appDriver";
import { readTextAloud } from "@/test/support/dictionaryDriver";

const getTextColor = (text: string) => StyleSheet.flatten(screen.getByText(text).props.style).color;

test.each([
  ["light", LIGHT_COLORS, LIGHT_TONE_COLORS],
  ["dark", DARK_COLORS, DARK_TONE_COLORS],
] as const)(
  "a system in %s mode gets that scheme's six tone colours",
  async (scheme, colors, toneColors) => {
    jest.mocked(useColorScheme).mockReturnValue(scheme);
    await launchApp();

    await readTextAloud("詩，史，試，時，市，事");

    expect(getTextColor("詩")).toBe(colors.text);
    expect(TONES.map((tone) => getTextColor(`si${tone}`))).toEqual(Object.values(toneColors));
  },
);

test("卅 shows both of its syllables above the one character", async () => {
  await launchApp();

  await readTextAloud("卅，好");

  expect(screen.getByTestId("line-0")).toHaveTextContent("saa1 aa6卅，hou2好");
});
