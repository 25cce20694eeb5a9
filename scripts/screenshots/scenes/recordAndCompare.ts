import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";

import { captureResult, finishRecording, startRecording } from "./recordingSteps";
import { openDialogue } from "./speaking";

async function openRecordAndCompare(driver: SceneDriver): Promise<void> {
  await driver.pressControl("Practise speaking");
  await driver.pressControl("Record and compare");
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
      await startRecording(driver, "sentence");
      await driver.page.getByTestId("pitch-trace").nth(2).waitFor();
      await driver.captureScreen("compare-recording");
      await finishRecording(driver);
      await driver.waitForText("Play both");
      await driver.captureScreen("compare-result");
      await captureResult(driver, "silence", "We didn’t hear a voice", "compare-no-voice");
    },
  },
  {
    name: "compare-long-line",
    scenario: { microphone: "sentence", recognizer: "unavailable", voice: "missing" },
    async run(driver) {
      await driver.pressControl(/^Articles, /);
      await driver.page.getByTestId("item-row").first().click();
      await openRecordAndCompare(driver);
      await driver.pressControl("Next line");
      await driver.pressControl("Next line");
      await captureResult(driver, "sentence", "Hold to try again", "compare-long-line");
    },
  },
];
