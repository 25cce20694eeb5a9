import { screen, within } from "@testing-library/react-native";

import { DARK_COLORS, LIGHT_COLORS } from "@/src/theme/colors";
import {
  changeAppState,
  launchApp,
  openCategory,
  openDrawerScreen,
  openItem,
  pressControl,
  restartApp,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { setWritesFailing, type TestPlatform } from "@/test/support/createTestPlatform";

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

async function launchSettings(configurePlatform?: (platform: TestPlatform) => unknown) {
  const platform = await launchApp(configurePlatform);
  await openDrawerScreen("Settings");
  return platform;
}

function sendSliderEvent(eventName: string, percentage: number) {
  return sendEvent(screen.getByTestId("text-size-slider", HIDDEN_ELEMENTS), eventName, percentage);
}

function adjustTextSize(actionName: string) {
  return sendEvent(screen.getByLabelText("Text size"), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

describe.each([
  ["at once", () => pressControl("Back")],
  ["after a restart", restartApp],
])("%s", (_description, returnToHome) => {
  test.each([
    ["Always", true],
    ["On tap", false],
    ["Hidden", false],
  ])("Show Jyutping set to %s applies to lesson lists", async (label, isJyutpingVisible) => {
    const { jyutping } = await loadBuiltItem({ category: "dialogue" });
    const platform = await launchSettings();
    await pressControl("Hidden");
    await pressControl(label);

    await returnToHome(platform);
    await openCategory("Dialogues");

    expect(screen.queryByText(jyutping) !== null).toBe(isJyutpingVisible);
    await pressControl("Back");
    await openDrawerScreen("Settings");
    expect(screen.getByRole("radio", { name: label })).toBeChecked();
  });

  test("the speech speed applies to lessons", async () => {
    const platform = await launchSettings();
    await pressControl("0.75×");

    await returnToHome(platform);
    await openItem("Dialogues");
    await pressControl("Play all");

    expect(platform.speaker.utterances).toMatchObject([{ rate: 0.75 }]);
  });

  test("the theme applies to Home", async () => {
    const platform = await launchSettings();
    await pressControl("Dark");

    await returnToHome(platform);

    expect(screen.getByText("Start with the Jyutping Guide")).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  test("the text size applies to other screens", async () => {
    const platform = await launchSettings();
    await sendSliderEvent("slidingComplete", 150);

    await returnToHome(platform);
    await pressControl("Favourites");

    expect(screen.getByText(/^Star a lesson/)).toHaveStyle({ fontSize: 24 });
  });
});

test("the System theme follows the phone again", async () => {
  await launchSettings();
  await pressControl("Dark");

  await pressControl("System");

  expect(screen.getByText("Theme")).toHaveStyle({ color: LIGHT_COLORS.text });
});

test("the reader's toggle returns to the mode that was chosen before Hidden", async () => {
  await launchSettings();
  await pressControl("On tap");
  await pressControl("Hidden");
  await pressControl("Back");
  await openItem("Dialogues");

  await pressControl("Jyutping");

  expect(screen.getByLabelText("Jyutping on tap")).toBeChecked();
});

test("dragging the slider resizes only the preview until it is released", async () => {
  await launchSettings();

  await sendSliderEvent("slidingStart", 100);
  await sendSliderEvent("valueChange", 150);

  const preview = screen.getByTestId("text-size-preview", HIDDEN_ELEMENTS);
  expect(within(preview).getByText("你", HIDDEN_ELEMENTS)).toHaveStyle({ fontSize: 33 });
  expect(screen.getByText("Theme")).toHaveStyle({ fontSize: 16 });
  expect(screen.getByTestId("text-size-slider", HIDDEN_ELEMENTS)).toHaveProp("value", 100);

  await sendSliderEvent("slidingComplete", 150);
  expect(screen.getByText("Theme")).toHaveStyle({ fontSize: 24 });
});

test("a slider change without a drag, as from a keyboard, applies at once", async () => {
  await launchSettings();

  await sendSliderEvent("valueChange", 125);

  expect(screen.getByText("Theme")).toHaveStyle({ fontSize: 20 });
});

test("a slider value with a floating-point error survives a restart as the minimum", async () => {
  const platform = await launchSettings();
  await sendSliderEvent("slidingComplete", 84.99999);

  await restartApp(platform);
  await openDrawerScreen("Settings");

  expect(screen.getByLabelText("Text size")).toHaveAccessibilityValue({ text: "85%" });
});

test("a screen reader adjusts the text size in steps, and stops at the minimum", async () => {
  await launchSettings();

  await adjustTextSize("increment");
  expect(screen.getByLabelText("Text size")).toHaveAccessibilityValue({ text: "105%" });

  for (let stepCount = 0; stepCount < 6; stepCount++) await adjustTextSize("decrement");
  expect(screen.getByLabelText("Text size")).toHaveAccessibilityValue({ text: "85%" });
});

test("a setting that cannot be saved shows a message, and Retry stores it", async () => {
  const platform = await launchSettings();
  await setWritesFailing(platform, true);
  await pressControl("Dark");
  expect(screen.getByText("Couldn’t save this setting.")).toBeOnTheScreen();

  await setWritesFailing(platform, false);
  await pressControl("Retry");
  await restartApp(platform);
  await openDrawerScreen("Settings");

  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("Retry does not overwrite a later choice", async () => {
  const platform = await launchSettings();
  await setWritesFailing(platform, true);
  await pressControl("Dark");
  await setWritesFailing(platform, false);
  await pressControl("Light");

  await pressControl("Retry");
  await restartApp(platform);
  await openDrawerScreen("Settings");

  expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
});

test("an installed voice plays a sample", async () => {
  const { speaker } = await launchSettings();

  await pressControl(/^Cantonese voice, Installed/);

  expect(speaker.utterances).toMatchObject([{ text: "你好" }]);
});

test("a missing voice opens the installation steps, and is detected on return", async () => {
  const { speaker } = await launchSettings(
    (platform) => (platform.speaker.availability = "missing"),
  );

  await pressControl(/^Cantonese voice, Not installed/);
  expect(screen.getByText("Install a Cantonese voice")).toBeOnTheScreen();

  await pressControl("Got it");
  speaker.availability = "available";
  await changeAppState("active");
  expect(screen.getByLabelText(/^Cantonese voice, Installed/)).toBeOnTheScreen();
});

test("the microphone row asks for a permission that is still undetermined", async () => {
  await launchSettings(({ microphone }) => (microphone.permission = "undetermined"));

  await pressControl(/^Microphone, Needed for speaking/);

  expect(screen.getByLabelText(/^Microphone, Allowed/)).toBeOnTheScreen();
});

test.each([
  ["microphone", /^Microphone, Turned off/],
  ["recognizer", /^Microphone, Speech recognition is turned off/],
])(
  "a denied %s permission opens the phone's settings, and is checked again on return",
  async (serviceName, label) => {
    const platform = await launchSettings(
      (services) => (services[serviceName].permission = "denied"),
    );

    await pressControl(label);
    expect(platform.device.openAppSettings).toHaveBeenCalledTimes(1);

    platform[serviceName].permission = "granted";
    await changeAppState("active");
    expect(screen.getByLabelText(/^Microphone, Allowed/)).toBeOnTheScreen();
  },
);

test("the microphone row reports that the phone's settings failed to open", async () => {
  const { device } = await launchSettings();
  jest.mocked(device.openAppSettings).mockRejectedValue(new Error("No activity found."));

  await pressControl(/^Microphone, /);

  expect(screen.getByText(/^Couldn’t open Settings/)).toBeOnTheScreen();
});
