import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  launchApp,
  openItem,
  pressAndroidBack,
  pressControl,
  restartApp,
  typeText,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";

test("4. toggling English off hides the translations", async () => {
  const { segments } = await loadBuiltItem({ category: "dialogue" });
  await launchApp();
  await openItem("Dialogues");
  expect(screen.getByText(segments[0].english)).toBeOnTheScreen();

  await pressControl("English");

  expect(screen.queryByText(segments[0].english)).toBeNull();
});

test("4. English stays off after a restart", async () => {
  const { segments } = await loadBuiltItem({ category: "dialogue" });
  const platform = await launchApp();
  await openItem("Dialogues");
  await pressControl("English");

  await restartApp(platform);
  await pressControl(/^Continue/);

  expect(screen.getByRole("switch", { name: "English" })).not.toBeChecked();
  expect(screen.queryByText(segments[0].english)).toBeNull();
});

test.each(["a", "𨋢"])("6. a note of 501 × %s stops at 500 characters", async (character) => {
  await launchApp();
  await openItem("Dialogues");
  await pressControl("Add note");

  await typeText("Note", character.repeat(501));

  expect(screen.getByLabelText("Note")).toHaveDisplayValue(character.repeat(500));
  expect(screen.getByText("500 / 500")).toBeOnTheScreen();
});

test("the voice help gives the steps for this platform", async () => {
  await launchApp(({ speaker }) => (speaker.availability = "missing"));

  await pressControl("Show me how");

  expect(
    screen.getByText(Platform.OS === "ios" ? /Spoken Content/ : /Text-to-speech/),
  ).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("Android Back closes a sheet and stays on the screen", async () => {
    await launchApp();
    await openItem("Dialogues");
    await pressControl("Add note");

    await pressAndroidBack();

    expect(screen.queryByLabelText("Note")).toBeNull();
    expect(screen.getByLabelText("Play all")).toBeOnTheScreen();
  });
}
