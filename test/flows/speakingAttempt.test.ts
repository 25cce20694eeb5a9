import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, ScrollView, StyleSheet } from "react-native";

import * as attemptRecorderModule from "@/src/hooks/recording/useAttemptRecorder";
import { MAX_RECORDING_MS } from "@/src/services/speaking/recordSpeech";
import { advanceTime, changeAppState, launchApp, pressControl } from "@/test/support/appDriver";
import { listRecordingFiles } from "@/test/support/createTestPlatform";
import {
  holdRecordButton,
  listSavedAttempts,
  practiseText,
  RECORD_BUTTON,
  recordTranscript,
  releaseRecordButton,
} from "@/test/support/speakingDriver";

const TARGET_TEXT = "我想買兩個蛋撻。";

async function openPractice(text = TARGET_TEXT) {
  const platform = await launchApp();
  await practiseText(text);
  return platform;
}

describe("while recording", () => {
  test("the interim text and the elapsed time are shown", async () => {
    const { recognizer } = await openPractice();
    recognizer.queueTranscript("我想");

    await holdRecordButton(3000);

    expect(screen.getByTestId("live-transcript")).toHaveTextContent("我想…");
    expect(screen.getByText("0:03 / 0:15")).toBeOnTheScreen();
  });

  test("a level moves the meter without re-rendering the screen", async () => {
    const useAttemptRecorder = jest.spyOn(attemptRecorderModule, "useAttemptRecorder");
    const { recognizer } = await openPractice();
    await holdRecordButton();
    expect(useAttemptRecorder).toHaveBeenCalled();
    useAttemptRecorder.mockClear();

    act(() => recognizer.requests[0].onLevel(1));
    await advanceTime(1000);

    const barHeights = screen
      .getAllByTestId("level-bar")
      .map((bar) => StyleSheet.flatten(bar.props.style).height);
    expect(barHeights.at(-1)).toBeGreaterThan(barHeights[0]);
    expect(useAttemptRecorder).not.toHaveBeenCalled();
    useAttemptRecorder.mockRestore();
  });

  test("a line that is taller than the screen scrolls as the learner speaks", async () => {
    const { recognizer } = await openPractice();
    fireEvent(screen.getByLabelText(TARGET_TEXT), "layout", {
      nativeEvent: { layout: { y: 0, height: 800 } },
    });
    await holdRecordButton();

    act(() => recognizer.requests[0].onTranscript("我想買兩"));

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 300 }),
    );
  });

  test("the 15-second limit scores the attempt without a release", async () => {
    const platform = await openPractice();
    platform.recognizer.queueTranscript(TARGET_TEXT);

    await holdRecordButton(MAX_RECORDING_MS);

    expect(await listSavedAttempts(platform)).toMatchObject([{ score: 100 }]);
  });

  test.each([
    ["the screen", () => pressControl("Back")],
    ["the app", () => changeAppState("background")],
  ])("leaving %s stops the microphone and saves nothing", async (_description, leave) => {
    const platform = await openPractice();
    platform.recognizer.queueTranscript(TARGET_TEXT);
    await holdRecordButton();

    await leave();

    expect(platform.recognizer.isListening).toBe(false);
    expect(await listSavedAttempts(platform)).toEqual([]);
    expect(await listRecordingFiles(platform)).toEqual([]);
  });

  test("a rapid second press replaces the first recording", async () => {
    const platform = await openPractice();
    const recordButton = screen.getByLabelText(RECORD_BUTTON);
    platform.recognizer.queueTranscript("我");
    platform.recognizer.queueTranscript(TARGET_TEXT);

    fireEvent(recordButton, "pressIn");
    fireEvent(recordButton, "pressIn");
    await advanceTime(1000);
    await releaseRecordButton();

    expect(await listSavedAttempts(platform)).toMatchObject([{ score: 100 }]);
  });
});

describe("the result", () => {
  test("marks a wrong tone as a miss and names both syllables", async () => {
    await recordTranscript(await openPractice(), "我想賣兩個蛋撻");

    expect(screen.getByLabelText("Great. Score 86. 6 of 7 characters matched")).toBeOnTheScreen();
    expect(screen.getByTestId("character-substitution")).toHaveTextContent("賣");
    expect(screen.getByText("Aim for 買 maai5, low rising. We heard 賣 maai6.")).toBeOnTheScreen();
  });

  test.each([
    ["Close", "我想買兩"],
    ["Try again", "我"],
  ])("is rated %s for %s", async (expectedRating, transcript) => {
    await recordTranscript(await openPractice(), transcript);

    expect(screen.getByText(expectedRating)).toBeOnTheScreen();
  });

  test("tells a screen reader which characters were missing or extra", async () => {
    await recordTranscript(await openPractice(), "我好想買兩個蛋");

    expect(
      screen.getByLabelText("We heard: 我 (extra 好) 想買兩個蛋 (missing 撻)"),
    ).toBeOnTheScreen();
  });

  test("disables My recording once its file turns out to be missing", async () => {
    const platform = await openPractice();
    await recordTranscript(platform, TARGET_TEXT);
    await platform.files.deleteFile(platform.recognizer.requests[0].recordingPath);
    platform.audioPlayer.playFile.mockResolvedValue("failed");

    await pressControl("My recording");

    expect(screen.getByText("This recording couldn’t be played.")).toBeOnTheScreen();
    expect(screen.getByLabelText("My recording")).toBeDisabled();
  });
});

test("under a screen reader, taps start and stop the recording, and the score is announced", async () => {
  const { recognizer } = await launchApp(({ device }) => (device.isScreenReaderEnabled = true));
  await practiseText(TARGET_TEXT);
  recognizer.queueTranscript(TARGET_TEXT);

  await pressControl("Tap to record");
  await pressControl("Tap to check");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Great. Score 100. 7 of 7 characters matched",
  );
});

test("Next line stops the voice, clears the result and changes the target", async () => {
  const platform = await openPractice("早晨。多謝。");
  await recordTranscript(platform, "早晨");
  await pressControl("Listen");

  await pressControl("Next line");

  expect(platform.speaker.isSpeaking).toBe(false);
  expect(screen.queryByText("Great")).toBeNull();
  await recordTranscript(platform, "多謝");
  expect((await listSavedAttempts(platform))[1]).toMatchObject({
    targetText: "多謝。",
    score: 100,
  });
});

test("Done on the last line returns to the reader", async () => {
  await openPractice("早晨。多謝。");
  await pressControl("Next line");

  await pressControl("Done");

  expect(screen.getByLabelText("Practise speaking")).toBeOnTheScreen();
});
