import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { TAB_BAR_HEIGHT } from "@/src/theme/metrics";
import { launchApp, pressControl, sendEvent } from "@/test/support/appDriver";
import { practiseDialogue, RECORD_BUTTON } from "@/test/support/speakingDriver";

const FOOTER_HEIGHT = 180;
const TOAST_MARGIN = 12;
const KEYBOARD_HEIGHT = 300;

async function showToastInSpeakingPractice() {
  const { speaker } = await launchApp();
  await practiseDialogue();
  // The event bubbles from the button to its footer.
  await sendEvent(screen.getByLabelText(RECORD_BUTTON), "layout", {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  speaker.isFailing = true;
  await pressControl("Listen");
}

test("a toast stays above the record controls", async () => {
  await showToastInSpeakingPractice();

  expect(screen.getByTestId("toast")).toHaveStyle({ bottom: FOOTER_HEIGHT + TOAST_MARGIN });
});

test("a toast moves down to the tab bar when the record controls leave", async () => {
  await showToastInSpeakingPractice();

  while (screen.queryByLabelText("Back")) await pressControl("Back");

  expect(screen.getByTestId("toast")).toHaveStyle({ bottom: TAB_BAR_HEIGHT + TOAST_MARGIN });
});

test("an opening keyboard raises a toast by its height", async () => {
  await showToastInSpeakingPractice();

  const endCoordinates = { height: KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }));

  expect(screen.getByTestId("toast")).toHaveStyle({
    bottom: KEYBOARD_HEIGHT + FOOTER_HEIGHT + TOAST_MARGIN,
  });
});
