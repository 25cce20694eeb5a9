import { screen } from "@testing-library/react-native";

import {
  changeAppState,
  launchApp,
  openItem,
  pressControl,
  restartApp,
  sendEvent,
  typeText,
} from "@/test/support/appDriver";
import { setWritesFailing } from "@/test/support/createTestPlatform";

async function startNote(text: string) {
  const platform = await launchApp();
  await openItem("Most-used words");
  await pressControl("Add note");
  await typeText("Note", text);
  return platform;
}

function swipeBack() {
  const nativeScreen = screen.UNSAFE_getAllByType("RNSScreen" as never).at(-1);
  return sendEvent(nativeScreen, "dismissed", { nativeEvent: { dismissCount: 1 } });
}

test.each([
  ["Save note", () => pressControl("Save note")],
  ["dismissing the sheet", () => sendEvent(screen.getByLabelText("Note"), "accessibilityEscape")],
  ["the iOS back swipe", swipeBack],
  ["leaving the app", () => changeAppState("background")],
])("%s stores the note", async (_description, finishEditing) => {
  const platform = await startNote('It\'s 100% "𨋢"');

  await finishEditing();
  expect(await platform.userDatabase.queryRows("SELECT id FROM note")).toHaveLength(1);
  await restartApp(platform);
  await pressControl(/^Continue/);

  expect(screen.getByLabelText('Your note: It\'s 100% "𨋢"')).toBeOnTheScreen();
});

test("a note that cannot be saved shows a message and keeps its text", async () => {
  const platform = await startNote("Unsaved");
  await setWritesFailing(platform, true);

  await pressControl("Save note");
  await pressControl("Edit note");

  expect(screen.getByText("Couldn’t save your note.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Unsaved");
});

test("Retry does not overwrite a later edit", async () => {
  const platform = await startNote("First");
  await setWritesFailing(platform, true);
  await pressControl("Save note");
  await setWritesFailing(platform, false);
  await pressControl("Edit note");
  await typeText("Note", "Second");
  await pressControl("Save note");

  await pressControl("Retry");

  expect(await platform.userDatabase.queryRows("SELECT text FROM note")).toEqual([
    { text: "Second" },
  ]);
});

test("Retry stores a note whose sheet has closed", async () => {
  const platform = await startNote("First");
  await setWritesFailing(platform, true);
  await pressControl("Save note");
  await setWritesFailing(platform, false);

  await pressControl("Retry");

  expect(await platform.userDatabase.queryRows("SELECT text FROM note")).toEqual([
    { text: "First" },
  ]);
});

test("emptying a note deletes it, and Undo restores it", async () => {
  await startNote("Original");
  await pressControl("Save note");
  await pressControl("Edit note");
  await typeText("Note", " ");
  await pressControl("Save note");
  expect(screen.queryByLabelText(/^Your note: /)).toBeNull();

  await pressControl("Undo");

  expect(screen.getByLabelText("Your note: Original")).toBeOnTheScreen();
});

test("input method composition neither rewrites nor remounts the input", async () => {
  await startNote("n");
  const input = screen.getByLabelText("Note");

  for (const text of ["ni", "nihao", "你好"]) await typeText("Note", text);

  expect(screen.getByLabelText("Note")).toBe(input);
  expect(input.props.value).toBeUndefined();
  expect(input).toHaveProp("defaultValue", "");
});
