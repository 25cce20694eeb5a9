import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { TAB_BAR_HEIGHT } from "@/src/theme/metrics";
import { advanceTime, launchApp, pressControl, sendEvent } from "@/test/support/appDriver";
import { practiseDialogue, RECORD_BUTTON } from "@/test/support/speakingDriver";

const FOOTER_HEIGHT = 180;
const TOAST_MARGIN = 12;
const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;

/** The event reaches the nearest ancestor of `element` that measures itself. */
function reportLayout(element, height: number) {
  const layout = { x: 0, y: 0, width: 390, height };
  return sendEvent(element, "layout", { nativeEvent: { layout }, persist: jest.fn() });
}

async function showToastInSpeakingPractice() {
  const { speaker } = await launchApp();
  await practiseDialogue();
  await reportLayout(screen.getByLabelText(RECORD_BUTTON), FOOTER_HEIGHT);
  speaker.isFailing = true;
  await pressControl("Listen");
}

test("a toast stays above the record controls", async () => {
  await showToastInSpeakingPractice();

  expect(screen.getByTestId("toast")).toHaveStyle({ marginBottom: FOOTER_HEIGHT + TOAST_MARGIN });
});

test("a toast moves down to the tab bar when the record controls leave", async () => {
  await showToastInSpeakingPractice();

  while (screen.queryByLabelText("Back")) await pressControl("Back");

  expect(screen.getByTestId("toast")).toHaveStyle({ marginBottom: TAB_BAR_HEIGHT + TOAST_MARGIN });
});

test("a toast stays above the keyboard", async () => {
  await showToastInSpeakingPractice();
  await reportLayout(screen.getByTestId("toast"), WINDOW_HEIGHT);

  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates }));
  await advanceTime();

  expect(screen.getByTestId("toast-overlay")).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
