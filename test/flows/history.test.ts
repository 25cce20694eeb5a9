import { screen } from "@testing-library/react-native";

import { HISTORY_PAGE_SIZE } from "@/src/services/history/loadHistoryPage";
import { pressControl, sendEvent } from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { type TestPlatform } from "@/test/support/createTestPlatform";
import {
  countEntryRows,
  DELETE_LABEL,
  insertEveryKind,
  launchHistory,
  PLAY_LABEL,
  RECORDING_PATH,
} from "@/test/support/historyDriver";
import {
  insertSpeakingAttempt,
  insertToneCoachAttempt,
  insertToneSession,
} from "@/test/support/insertRecords";

const toTimestamp = (localTime: string) => new Date(localTime).toISOString();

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

  await pressControl("Retry");
  await scrollList(1840);

  expect(screen.getByText("1 May 2026")).toBeOnTheScreen();
});
