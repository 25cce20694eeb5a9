import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/src/hooks/ui/useDoubleTapFilter";
import { advanceTime, pressControl, restartApp, sendEvent } from "@/test/support/appDriver";
import { setWritesFailing } from "@/test/support/createTestPlatform";
import {
  countEntryRows,
  DELETE_LABEL,
  insertEveryKind,
  insertRecordedAttempt,
  launchHistory,
  PLAY_LABEL,
  RECORDING_BYTES,
  RECORDING_PATH,
} from "@/test/support/historyDriver";
import { insertSpeakingAttempt } from "@/test/support/insertRecords";

test.each([DELETE_LABEL, "Delete Tone Practice session", "Delete Tone Coach attempt at 市"])(
  "%s removes one entry, and Undo restores it",
  async (label) => {
    await launchHistory(insertEveryKind);

    await pressControl(label);
    expect(screen.queryByLabelText(label)).toBeNull();
    expect(countEntryRows()).toBe(2);

    await pressControl("Undo");
    expect(countEntryRows()).toBe(3);
  },
);

test.each([1, 2])(
  "after %i taps on Delete the recording's file is gone, and Undo restores it",
  async (tapCount) => {
    const { files } = await launchHistory(insertRecordedAttempt);

    if (tapCount === 2) fireEvent.press(screen.getByLabelText(DELETE_LABEL));
    await pressControl(DELETE_LABEL);
    expect(await files.getFileSize(RECORDING_PATH)).toBeNull();

    await pressControl("Undo");
    expect(await files.readBytes(RECORDING_PATH)).toEqual(RECORDING_BYTES);
    expect(screen.getByLabelText(PLAY_LABEL)).toBeEnabled();
  },
);

test("an attempt whose file is missing can be deleted", async () => {
  await launchHistory(({ userDatabase }) =>
    insertSpeakingAttempt(userDatabase, { audio_uri: RECORDING_PATH }),
  );

  await pressControl(DELETE_LABEL);

  expect(screen.getByText("No history yet")).toBeOnTheScreen();
});

test("cancelling Clear all keeps every entry", async () => {
  await launchHistory(insertEveryKind);

  await pressControl("Clear all");
  await pressControl("Cancel");

  expect(countEntryRows()).toBe(3);
});

test("confirming Clear all deletes every entry and recording", async () => {
  const { files } = await launchHistory(insertEveryKind);

  await pressControl("Clear all");
  await pressControl("Clear");

  expect(screen.getByText("No history yet")).toBeOnTheScreen();
  expect(await files.listFileNames("recordings")).toEqual([]);
});

test.each([
  ["deleting a session", ["Delete Tone Practice session"]],
  ["Clear all", ["Clear all", "Clear"]],
])("%s leaves the Tones percentage unchanged", async (_description, labels) => {
  const platform = await launchHistory(insertEveryKind);

  for (const label of labels) await pressControl(label);
  await restartApp(platform);

  expect(screen.getByLabelText("Step 2, Tones, 8%")).toBeOnTheScreen();
});

test.each([
  ["Couldn’t delete this entry.", [DELETE_LABEL]],
  ["Couldn’t clear your history. Nothing was deleted.", ["Clear all", "Clear"]],
])('a failed write shows "%s" and keeps the recording', async (expectedMessage, labels) => {
  const platform = await launchHistory(insertRecordedAttempt);
  await setWritesFailing(platform, true);

  for (const label of labels) await pressControl(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await platform.files.readBytes(RECORDING_PATH)).toEqual(RECORDING_BYTES);
});

test("a failed Undo can be retried after the list has emptied", async () => {
  const platform = await launchHistory(insertRecordedAttempt);
  await pressControl(DELETE_LABEL);
  await setWritesFailing(platform, true);
  await pressControl("Undo");
  await setWritesFailing(platform, false);

  await pressControl("Retry");

  expect(screen.getByLabelText(PLAY_LABEL)).toBeEnabled();
});

async function pressFirstDeleteButtonTwice(intervalMs: number) {
  await sendEvent(screen.getAllByLabelText(/^Delete /)[0], "press");
  await advanceTime(intervalMs);
  await sendEvent(screen.getAllByLabelText(/^Delete /)[0], "press");
}

test.each([
  [0, 2],
  [DOUBLE_TAP_INTERVAL_MS, 1],
])(
  "two taps on the top Delete button, %i ms apart, leave %i of 3 entries",
  async (intervalMs, expectedCount) => {
    await launchHistory(insertEveryKind);

    await pressFirstDeleteButtonTwice(intervalMs);

    expect(countEntryRows()).toBe(expectedCount);
  },
);

test("each of two consecutive deletions is announced", async () => {
  await launchHistory(insertEveryKind);
  const announcementSpy = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();

  await pressFirstDeleteButtonTwice(DOUBLE_TAP_INTERVAL_MS);

  expect(announcementSpy.mock.calls).toEqual([
    ["Deleted from History."],
    ["Deleted from History."],
  ]);
});
