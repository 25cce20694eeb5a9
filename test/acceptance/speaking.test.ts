import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { launchApp, openDrawerScreen, pressControl, restartApp } from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import {
  listSavedAttempts,
  practiseDialogue,
  RECORD_BUTTON,
  recordTranscript,
} from "@/test/support/speakingDriver";

const IS_IOS = Platform.OS === "ios";

async function practiseWithoutPermission() {
  const platform = await launchApp(({ recognizer }) => (recognizer.permission = "denied"));
  await practiseDialogue();
  return platform;
}

async function recordExactTarget() {
  const [line] = (await loadBuiltItem({ category: "dialogue" })).segments;
  const platform = await launchApp();
  await practiseDialogue();
  await recordTranscript(platform, line.hanzi);
  return { platform, line };
}

test("7. with the microphone denied, Speaking Practice explains why and opens Settings", async () => {
  const { device } = await practiseWithoutPermission();

  await pressControl("Open Settings");

  expect(screen.getByText(/the microphone.* in Settings/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(RECORD_BUTTON)).toBeNull();
  expect(device.openAppSettings).toHaveBeenCalledTimes(1);
});

test("7. only iOS names its second permission and offers the mode that works without it", async () => {
  await practiseWithoutPermission();

  expect(screen.queryByText(/speech recognition/) !== null).toBe(IS_IOS);
  expect(screen.queryByLabelText("Record and compare") !== null).toBe(IS_IOS);
});

test("7. lessons still play with the microphone denied", async () => {
  const { speaker } = await practiseWithoutPermission();

  await pressControl("Back");
  await pressControl("Play all");

  expect(speaker.isSpeaking).toBe(true);
});

test('8. saying the target exactly shows "Great" and saves the attempt with its playback', async () => {
  const { platform, line } = await recordExactTarget();

  await pressControl("My recording");

  const attempts = await listSavedAttempts(platform);
  expect(screen.getByText("Great")).toBeOnTheScreen();
  expect(attempts).toEqual([
    {
      segmentId: line.id,
      targetText: line.hanzi,
      recognizedText: line.hanzi,
      score: 100,
      audioUri: expect.stringMatching(/^recordings\//),
    },
  ]);
  expect(platform.audioPlayer.playFile).toHaveBeenCalledWith(
    attempts[0].audioUri,
    expect.anything(),
  );
});

test("8. after a restart, the attempt is in History and its recording exists", async () => {
  const { platform, line } = await recordExactTarget();

  await restartApp(platform);
  await openDrawerScreen("History");

  const [{ audioUri }] = await listSavedAttempts(platform);
  expect(
    screen.getByLabelText(`${line.hanzi}, Great, score 100`, { exact: false }),
  ).toBeOnTheScreen();
  expect(await platform.files.getFileSize(audioUri!)).toBeGreaterThan(0);
});
