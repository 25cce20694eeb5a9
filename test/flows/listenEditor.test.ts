import { screen } from "@testing-library/react-native";

import { launchApp, pressControl, typeText } from "@/test/support/appDriver";

const FIELD_LABEL = "Text to read";
const TRUNCATION_MESSAGE = "Text cut to 1,000 characters.";

const getField = () => screen.getByLabelText(FIELD_LABEL);

async function openEditor(clipboardText = "") {
  const platform = await launchApp();
  platform.device.clipboardText = clipboardText;
  await pressControl("Listen");
  return platform;
}

test("1,000 supplementary characters fit without being cut", async () => {
  await openEditor();

  await typeText(FIELD_LABEL, "𨋢".repeat(1000));

  expect(screen.getByText("1,000 / 1,000")).toBeOnTheScreen();
  expect(screen.queryByText(TRUNCATION_MESSAGE)).toBeNull();
});

test("a longer paste is cut to 1,000 code points with a message", async () => {
  await openEditor("𨋢".repeat(1001));

  await pressControl("Paste");

  expect(getField()).toHaveDisplayValue("𨋢".repeat(1000));
  expect(screen.getByText(TRUNCATION_MESSAGE)).toBeOnTheScreen();
});

test("Paste keeps the typed text", async () => {
  await openEditor("食咗飯未？");
  await typeText(FIELD_LABEL, "早晨");

  await pressControl("Paste");

  expect(getField().props.value).toBe("早晨\n食咗飯未？");
});

test("Paste reports an empty clipboard", async () => {
  await openEditor(" \n");

  await pressControl("Paste");

  expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
});

test("Paste reports a clipboard that cannot be read", async () => {
  const { device } = await openEditor();
  jest.spyOn(device, "readClipboardText").mockRejectedValue(new Error("Permission denied"));

  await pressControl("Paste");

  expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
});

test("Undo restores cleared text", async () => {
  await openEditor();
  await typeText(FIELD_LABEL, "早晨");

  await pressControl("Clear");
  expect(getField()).toHaveDisplayValue("");

  await pressControl("Undo");
  expect(getField()).toHaveDisplayValue("早晨");
});

test("the text survives switching tabs", async () => {
  await openEditor();
  await typeText(FIELD_LABEL, "早晨");

  await pressControl("Search");
  await pressControl("Listen");

  expect(getField()).toHaveDisplayValue("早晨");
  expect(screen.getByText("2 / 1,000")).toBeOnTheScreen();
});

test("input method composition is never rewritten", async () => {
  await openEditor();

  for (const text of ["n", "ni", "nihao", "你好"]) {
    await typeText(FIELD_LABEL, text);
    expect(getField()).not.toHaveProp("value");
  }
});

test("Read aloud with blank text says why nothing plays", async () => {
  await openEditor();
  await typeText(FIELD_LABEL, " \n\u3000");

  await pressControl("Read aloud");

  expect(screen.getByText("Type or paste some text first.")).toBeOnTheScreen();
});
