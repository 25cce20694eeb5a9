import { screen } from "@testing-library/react-native";

import { CLOSING_DURATION_MS, sheetMethods } from "@/test/fakes/bottomSheet";
import { advanceTime, launchApp, openItem, pressControl } from "@/test/support/appDriver";

async function openPlaybackOptions() {
  await launchApp();
  await openItem("Dialogues");
  await pressControl(/^Playback options/);
}

test("a sheet that is reopened during its closing animation stays open", async () => {
  await openPlaybackOptions();
  await pressControl("Done");

  await pressControl(/^Playback options/);
  await advanceTime(CLOSING_DURATION_MS);

  expect(screen.getByLabelText("Pause after each line")).toBeOnTheScreen();
});

test("an unmounted sheet closes through dismiss, which a hiding keyboard cannot interrupt", async () => {
  await openPlaybackOptions();
  sheetMethods.dismiss.mockClear();

  await pressControl("Done");

  expect(sheetMethods.dismiss).toHaveBeenCalledTimes(1);
});
