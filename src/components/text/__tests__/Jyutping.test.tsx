import { render, screen } from "@testing-library/react-native";
import { StyleSheet, useColorScheme } from "react-native";

import { Jyutping } from "@/src/components/text/Jyutping";
import { ThemeProvider } from "@/src/components/ui/ThemeProvider";
import { DARK_TONE_COLORS } from "@/src/theme/colors";

const logWarning = jest.spyOn(console, "warn").mockImplementation(() => {});

function renderJyutping(jyutping: string) {
  render(
    <ThemeProvider theme="system" textScale={1}>
      <Jyutping>{jyutping}</Jyutping>
    </ThemeProvider>,
  );
}

test("gives the six tones and an invalid syllable seven distinct colours", () => {
  const syllables = ["si1", "si2", "si3", "si4", "si5", "si6", "si"];

  renderJyutping(syllables.join(" "));

  const colors = syllables.map(
    (syllable) => StyleSheet.flatten(screen.getByText(syllable).props.style).color,
  );
  expect(new Set(colors).size).toBe(7);
});

test("underlines an invalid syllable with dots", () => {
  renderJyutping("hou7");

  expect(screen.getByText("hou7")).toHaveStyle({ textDecorationStyle: "dotted" });
});

test("logs an invalid syllable as a content defect", () => {
  renderJyutping("dei6 haa62");

  expect(logWarning).toHaveBeenCalledWith(
    expect.stringContaining('Content defect: syllable "haa62"'),
  );
});

test("uses the dark tone colours when the theme follows a system in dark mode", () => {
  jest.mocked(useColorScheme).mockReturnValueOnce("dark");

  renderJyutping("si2");

  expect(screen.getByText("si2")).toHaveStyle({ color: DARK_TONE_COLORS[2] });
});
