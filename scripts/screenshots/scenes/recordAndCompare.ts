import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";

import { captureResult, finishRecording, startRecording } from "./recordingSteps";
import { openDialogue, openWordPractice } from "./speaking";

async function openRecordAndCompare(driver: SceneDriver): Promise<void> {
  await driver.pressControl("Practise speaking");
  await driver.pressControl("Record and compare");
}

async function captureRecording(driver: SceneDriver, screenshotName: string): Promise<void> {
  await startRecording(driver, "sentence");
  await driver.page.getByTestId("pitch-trace").nth(2).waitFor();
  await driver.captureScreen(screenshotName);
  await finishRecording(driver);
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
      await captureRecording(driver, "compare-recording");
      await driver.waitForText("Play both");
      await driver.captureScreen("compare-result");
      await captureResult(driver, "silence", "We didn’t hear a voice", "compare-nothing-heard");
      await captureResult(driver, "tooShort", "Keep holding", "compare-quick-tap");
      await captureResult(driver, "failing", "That didn’t record", "compare-failed");
    },
  },
  {
    name: "compare-long-line",
    scenario: { microphone: "sentence", recognizer: "unavailable", voice: "missing" },
    async run(driver) {
      await driver.pressControl(/^Articles, /);
      await driver.page.getByTestId("item-row").first().click();
      await openRecordAndCompare(driver);
      await driver.scrollToEnd();
      await driver.captureScreen("compare-no-voice");
      await driver.pressControl("Next line");
      await driver.pressControl("Next line");
      await captureRecording(driver, "compare-long-recording");
      await driver.captureScreen("compare-long-line");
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
      await driver.changeScenario({ permission: "denied" });
      await driver.waitForText("Open Settings");
      await driver.captureScreen("compare-denied");
    },
  },
];
