import { screen } from "@testing-library/react-native";

import {
  launchApp,
  openDrawerScreen,
  openItem,
  pressControl,
  typeText,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { setWritesFailing } from "@/test/support/createTestPlatform";
import {
  countRows,
  insertFavorite,
  insertNote,
  insertSpeakingAttempt,
} from "@/test/support/insertRecords";

const CHECKBOX_LABEL = "Also delete favourites and notes";

async function launchWithRecords() {
  const { id: itemId } = await loadBuiltItem({ category: "story" });
  return launchApp(async ({ userDatabase, files }) => {
    await insertFavorite(userDatabase, itemId);
    await insertNote(userDatabase, itemId, "Read again");
    await insertSpeakingAttempt(userDatabase, { audio_uri: "recordings/attempt.wav" });
    await files.writeBytes("recordings/attempt.wav", Uint8Array.of(1));
  });
}

async function openResetDialog() {
  await openDrawerScreen("Settings");
  await pressControl("Reset progress");
}

test("by default a reset deletes recordings and keeps favourites and notes", async () => {
  const { files } = await launchWithRecords();
  await pressControl("Favourites");
  await openResetDialog();
  expect(
    screen.getByText(/progress, attempts, recordings, saved words and review schedules/),
  ).toBeOnTheScreen();

  await pressControl("Reset");
  await pressControl("Back");

  expect(await files.listFileNames("recordings")).toEqual([]);
  expect(screen.getByTestId("item-row")).toBeOnTheScreen();
  expect(screen.getByText("Read again")).toBeOnTheScreen();
});

test("ticking the box also empties Favourites", async () => {
  await launchWithRecords();
  await pressControl("Favourites");
  await openResetDialog();

  await pressControl(CHECKBOX_LABEL);
  await pressControl("Reset");
  await pressControl("Back");

  expect(screen.getByText("Nothing saved yet")).toBeOnTheScreen();
});

test.each([
  ["keeps", false],
  ["discards", true],
])("a reset %s an unsaved note when the box's state is %s", async (_outcome, isChecked) => {
  const platform = await launchApp();
  await openItem("Most-used words");
  await pressControl("Add note");
  await typeText("Note", "Unsaved");
  await setWritesFailing(platform, true);
  await pressControl("Save note");
  await setWritesFailing(platform, false);
  await pressControl("Back");
  await pressControl("Back");
  await openResetDialog();

  if (isChecked) await pressControl(CHECKBOX_LABEL);
  await pressControl("Reset");
  await pressControl("Back");
  await openItem("Most-used words");

  expect(screen.queryByLabelText("Your note: Unsaved") === null).toBe(isChecked);
});

test("cancelling deletes nothing and unticks the box", async () => {
  const { userDatabase } = await launchWithRecords();
  await openResetDialog();
  await pressControl(CHECKBOX_LABEL);

  await pressControl("Cancel");
  await pressControl("Reset progress");

  expect(await countRows(userDatabase, "speaking_attempt")).toBe(1);
  expect(screen.getByLabelText(CHECKBOX_LABEL)).not.toBeChecked();
});

test("a failed reset keeps the recordings, and Retry completes it", async () => {
  const platform = await launchWithRecords();
  await openResetDialog();
  await setWritesFailing(platform, true);

  await pressControl("Reset");
  expect(screen.getByText(/^Couldn’t reset your progress/)).toBeOnTheScreen();
  expect(await platform.files.listFileNames("recordings")).toEqual(["attempt.wav"]);

  await setWritesFailing(platform, false);
  await pressControl("Retry");
  expect(screen.getByText("Your progress has been reset.")).toBeOnTheScreen();
  expect(await countRows(platform.userDatabase, "speaking_attempt")).toBe(0);
});
