import { screen, within } from "@testing-library/react-native";
import { processColor } from "react-native";

import { launchApp, pressControl } from "@/test/support/appDriver";

const ORANGE = "#E8710A";

async function tapToneTwo() {
  const platform = await launchApp();
  await pressControl(/Start with the Jyutping Guide/);
  await pressControl("Tones");
  await pressControl(/^Tone 2/);
  return platform;
}

test("2. tapping tone 2 plays its example in Cantonese", async () => {
  const { speaker } = await tapToneTwo();

  expect(speaker.utterances).toEqual([{ text: "史", rate: 1, language: "zh-HK" }]);
});

test("2. tone 2 shows a rising contour in orange", async () => {
  await tapToneTwo();

  const contour = within(screen.getByLabelText(/^Tone 2/)).getByTestId("tone-contour").props;
  expect(contour.y2).toBeLessThan(contour.y1);
  expect(contour.stroke.payload).toBe(processColor(ORANGE));
});
