import { screen } from "@testing-library/react-native";
import noop from "lodash/noop";
import { AccessibilityInfo } from "react-native";

import {
  advanceTime,
  launchApp,
  pressControl,
  pressControlTwice,
  restartApp,
} from "@/test/support/appDriver";
import { listRecordingFiles, setWritesFailing } from "@/test/support/createTestPlatform";
import { listSavedAttempts, practiseText, recordTranscript } from "@/test/support/speakingDriver";

const TARGET_TEXT = "我想買兩個蛋撻。";

test("a save that fails after the screen has closed is reported in a toast with Retry", async () => {
  const platform = await launchApp();
  await practiseText(TARGET_TEXT);
  let releaseDatabase = noop;
  void platform.userDatabase.runTransaction(
    () => new Promise((resolve) => (releaseDatabase = resolve)),
  );
  void setWritesFailing(platform, true);
  await recordTranscript(platform, TARGET_TEXT);
  await pressControl("Done");

  releaseDatabase();
  await advanceTime();
  expect(screen.getByText("Couldn’t save your attempt.")).toBeOnTheScreen();

  await setWritesFailing(platform, false);
  await pressControl("Retry");
  expect(await listSavedAttempts(platform)).toHaveLength(1);
});

describe("after a failed save", () => {
  async function failSave() {
    const platform = await launchApp();
    await practiseText(TARGET_TEXT);
    await setWritesFailing(platform, true);
    await recordTranscript(platform, TARGET_TEXT);
    await setWritesFailing(platform, false);
    return platform;
  }

  test("a notice reports and announces it, without a toast", async () => {
    await failSave();

    expect(screen.getByText("1 attempt not saved")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("1 attempt not saved");
    expect(screen.queryByTestId("toast")).toBeNull();
  });

  test("the score, the recording and the notice stay", async () => {
    await failSave();

    await advanceTime(30_000);

    expect(screen.getByText("1 attempt not saved")).toBeOnTheScreen();
    expect(screen.getByText("Great")).toBeOnTheScreen();
    expect(screen.getByLabelText("My recording")).toBeEnabled();
  });

  test("a double tap on Save again saves the attempt once, with its recording", async () => {
    const platform = await failSave();

    await pressControlTwice("Save again");

    const [fileName] = await listRecordingFiles(platform);
    expect(await listSavedAttempts(platform)).toMatchObject([
      { audioUri: `recordings/${fileName}` },
    ]);
    expect(screen.queryByText(/not saved/)).toBeNull();
  });

  test("the next attempt saves the earlier one too", async () => {
    const platform = await failSave();

    await recordTranscript(platform, "我想");

    expect(await listSavedAttempts(platform)).toHaveLength(2);
  });

  test("the next launch deletes the abandoned recording", async () => {
    const platform = await failSave();
    expect(await listRecordingFiles(platform)).toHaveLength(1);

    await restartApp(platform);

    expect(await listRecordingFiles(platform)).toEqual([]);
  });
});
