import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import {
  capturePlaybackFailure,
  captureRecordingStates,
  captureResult,
  finishRecording,
  RECORD_BUTTON,
  simulateAppSwitch,
  startRecording,
} from "@/scripts/screenshots/steps/recordingSteps";

import { openLongLine } from "./lessons";
import { openDialogue, openWordPractice } from "./speaking";

async function openRecordAndCompare(driver: SceneDriver): Promise<void> {
  await driver.pressControl("Practise speaking");
  await driver.pressControl("Record and compare");
}

function waitForSyllables({ page }: SceneDriver, syllableCount: number): Promise<void> {
  return page
    .getByTestId("pitch-trace")
    .nth(syllableCount - 1)
    .waitFor();
}

/** Suppresses the scenario change's foreground event, so that only the microphone reports the denial. */
async function revokePermissionInForeground({ page, changeScenario }: SceneDriver): Promise<void> {
  await page.evaluate(() =>
    window.addEventListener("visibilitychange", (event) => event.stopPropagation(), {
      capture: true,
      once: true,
    }),
  );
  await changeScenario({ permission: "denied" });
}

export const RECORD_AND_COMPARE_SCENES: Scene[] = [
  {
    name: "compare-line",
    scenario: { microphone: "sentence", recognizer: "unavailable" },
    async run(driver) {
      await openDialogue(driver);
      await openRecordAndCompare(driver);
      for (let lineIndex = 0; lineIndex < 3; lineIndex++) await driver.pressControl("Next line");
      await driver.captureScreen("compare-ready");
      await driver.changeScenario({ microphone: "stalled" });
      await driver.holdControl(RECORD_BUTTON);
      await driver.waitForText("Get ready…");
      await driver.captureScreen("compare-starting");
      await driver.changeScenario({ microphone: "sentence" });
      await waitForSyllables(driver, 3);
      await captureRecordingStates(driver, "compare", "Finishing…");
      await driver.waitForText("Play both");
      await driver.captureScreen("compare-result");
      await captureResult(driver, "silence", "We didn’t hear a voice", "compare-nothing-heard");
      await captureResult(driver, "tooShort", "Keep holding", "compare-quick-tap");
      await captureResult(driver, "failing", "That didn’t record", "compare-failed");
      await startRecording(driver, "sentence");
      await simulateAppSwitch(driver);
      await finishRecording(driver);
      await driver.waitForText("was interrupted");
      await driver.captureScreen("compare-interrupted");
    },
  },
  {
    name: "compare-long-line",
    scenario: { microphone: "sentence", recognizer: "unavailable", voice: "missing" },
    async run(driver) {
      await openLongLine(driver);
      await openRecordAndCompare(driver);
      await driver.scrollToEnd();
      await driver.captureScreen("compare-no-voice");
      await startRecording(driver, "sentence");
      await waitForSyllables(driver, 3);
      await driver.captureScreen("compare-long-recording");
      await finishRecording(driver);
      await driver.captureScreen("compare-long-line");
      await capturePlaybackFailure(driver, "compare-playback-failed");
    },
  },
  {
    name: "compare-word",
    scenario: { microphone: "tone2", recognizer: "unavailable", permission: "undetermined" },
    async run(driver) {
      await openWordPractice(driver);
      await driver.pressControl("Record and compare");
      await driver.waitForText("Let Hoi Hau hear you");
      await driver.captureScreen("compare-not-asked");
      await driver.pressControl("Continue");
      await captureResult(driver, "tone2", "Play both", "compare-word");
      await revokePermissionInForeground(driver);
      await driver.holdControl(RECORD_BUTTON);
      await driver.waitForText("Open Settings");
      await finishRecording(driver);
      await driver.captureScreen("compare-permission-revoked");
      await simulateAppSwitch(driver);
      await driver.page.getByText("The tones").waitFor({ state: "hidden" });
      await driver.captureScreen("compare-denied");
    },
  },
];
