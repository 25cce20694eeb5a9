import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/src/hooks/ui/useDoubleTapFilter";
import { HISTORY_PAGE_SIZE } from "@/src/services/history/loadHistoryPage";
import {
  advanceTime,
  launchApp,
  openDrawerScreen,
  pressControl,
  restartApp,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { setWritesFailing, type TestPlatform } from "@/test/support/createTestPlatform";
import {
  insertRow,
  insertSpeakingAttempt,
  insertToneCoachAttempt,
  insertToneSession,
} from "@/test/support/insertRecords";

const RECORDING_PATH = "recordings/attempt.wav";
const RECORDING_BYTES = Uint8Array.of(1, 2, 3);
const PLAY_LABEL = "Play your recording of 你好";
const DELETE_LABEL = "Delete attempt at 你好";

const countEntryRows = () => screen.queryAllByTestId("history-row").length;
const toTimestamp = (localTime: string) => new Date(localTime).toISOString();

async function launchHistory(configurePlatform?: (platform: TestPlatform) => unknown) {
  const platform = await launchApp(configurePlatform);
  await openDrawerScreen("History");
  return platform;
}

async function insertRecordedAttempt({ userDatabase, files }: TestPlatform) {
  await insertSpeakingAttempt(userDatabase, { audio_uri: RECORDING_PATH });
  await files.writeBytes(RECORDING_PATH, RECORDING_BYTES);
}

async function insertEveryKind(platform: TestPlatform) {
  await insertRecordedAttempt(platform);
  await insertToneSession(platform.userDatabase);
  await insertToneCoachAttempt(platform.userDatabase);
  await insertRow(platform.userDatabase, "identified_number", { char: "三" });
}

async function insertTwoPages({ userDatabase }: TestPlatform) {
  for (let index = 0; index < HISTORY_PAGE_SIZE; index++) await insertSpeakingAttempt(userDatabase);
  await insertToneCoachAttempt(userDatabase, { created_at: toTimestamp("2026-05-01T12:00") });
}

function scrollList(offset: number) {
  return sendEvent(screen.getByTestId("history-list"), "scroll", {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: offset + 800 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
}

test("the empty state leads to the Practice tab", async () => {
  await launchHistory();
  expect(screen.queryByLabelText("Clear all")).toBeNull();

  await pressControl("Start practising");

  expect(screen.getByRole("heading", { name: "Practice" })).toBeOnTheScreen();
});

test("entries of every kind are listed newest first under day headings", async () => {
  await launchHistory(async ({ userDatabase }) => {
    await insertToneSession(userDatabase, { created_at: toTimestamp("2026-12-25T10:00") });
    await insertToneSession(userDatabase, {
      exercise: "words",
      created_at: toTimestamp("2027-01-08T08:30"),
    });
    await insertSpeakingAttempt(userDatabase, {
      score: 50,
      recognized_text: "你號",
      created_at: toTimestamp("2027-01-08T00:05"),
    });
    await insertToneCoachAttempt(userDatabase, { created_at: toTimestamp("2027-01-07T23:55") });
  });

  const expectedTexts = [
    "Today",
    "Ear training",
    "9 of 10 correct · 08:30",
    "50",
    "Heard: 你號",
    "Close · 00:05",
    "Yesterday",
    "Tone Coach · 23:55",
    "25 December 2026",
    "Tone Practice",
  ];
  expect(screen.getByTestId("history-list")).toHaveTextContent(
    new RegExp(expectedTexts.join(".*")),
  );
});

test("a tone session expands to its ten answers and collapses again", async () => {
  await launchHistory(({ userDatabase }) => insertToneSession(userDatabase));

  await pressControl(/^Tone Practice, /);
  expect(screen.getByLabelText(/^Tone Practice, /)).toBeExpanded();
  expect(screen.getAllByLabelText(/^., tone \d\. Correct$/)).toHaveLength(9);
  expect(screen.getByLabelText("五, tone 5. You chose tone 2")).toBeOnTheScreen();

  await pressControl(/^Tone Practice, /);
  expect(screen.queryByTestId("session-answer")).toBeNull();
});

test.each([
  [{ heard_tone: 2 }, "Sounded like tone 2"],
  [{ heard_tone: null }, "Didn’t match any tone"],
  [{ heard_tone: 5, second_heard_tone: 2 }, "Between tones 2 and 5"],
])("the Tone Coach verdict %j reads %s", async (columns, expectedText) => {
  await launchHistory(({ userDatabase }) => insertToneCoachAttempt(userDatabase, columns));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("an attempt opens its lesson at the practised line", async () => {
  const { segments } = await loadBuiltItem({ category: "dialogue" });
  const { speaker } = await launchHistory(({ userDatabase }) =>
    insertSpeakingAttempt(userDatabase, { segment_id: segments[2].id }),
  );

  await pressControl(/^你好, Great/);
  await pressControl("Play all");

  expect(speaker.utterances[0].text).toBe(segments[2].speechText ?? segments[2].hanzi);
});

test.each([
  ["Stop", "Stop your recording of 你好"],
  ["deleting the attempt", DELETE_LABEL],
  ["leaving History", "Back"],
])("%s ends the playback of a recording", async (_description, label) => {
  const { audioPlayer } = await launchHistory(insertEveryKind);
  audioPlayer.playFile.mockReturnValue(new Promise(() => {}));
  await pressControl(PLAY_LABEL);
  const [[path, signal]] = audioPlayer.playFile.mock.calls;
  expect([path, signal.aborted]).toEqual([RECORDING_PATH, false]);

  await pressControl(label);

  expect(signal.aborted).toBe(true);
});

test.each([RECORDING_PATH, null])(
  "playback is disabled with a reason when audio_uri %s has no file",
  async (audioUri) => {
    await launchHistory(({ userDatabase }) =>
      insertSpeakingAttempt(userDatabase, { audio_uri: audioUri }),
    );

    expect(screen.getByLabelText(PLAY_LABEL)).toBeDisabled();
    expect(screen.getByText("No recording on this phone")).toBeOnTheScreen();
  },
);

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

test("Clear all asks first, then deletes every entry and recording", async () => {
  const { files } = await launchHistory(insertEveryKind);
  await pressControl("Clear all");
  await pressControl("Cancel");
  expect(countEntryRows()).toBe(3);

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

test("scrolling to the end loads the next page", async () => {
  await launchHistory(insertTwoPages);
  expect(countEntryRows()).toBeLessThan(HISTORY_PAGE_SIZE);

  await scrollList(1700);
  await scrollList(1840);

  expect(screen.getByText("1 May 2026")).toBeOnTheScreen();
});

test("a page that fails to load can be retried", async () => {
  const { userDatabase } = await launchHistory(insertTwoPages);
  await userDatabase.runScript("ALTER TABLE tone_attempt RENAME TO unreadable_attempt");
  await scrollList(1700);
  await userDatabase.runScript("ALTER TABLE unreadable_attempt RENAME TO tone_attempt");

  await pressControl(/^Older entries didn’t load/);
  await scrollList(1840);

  expect(screen.getByText("1 May 2026")).toBeOnTheScreen();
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
