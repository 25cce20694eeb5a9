import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import {
  captureStartFailure,
  holdRecordButton,
  releaseAndCapture,
} from "@/scripts/screenshots/steps/recognitionSteps";
import { RECORD_BUTTON } from "@/scripts/screenshots/steps/recordingSteps";

export async function openDialogue({ pressControl }: SceneDriver): Promise<void> {
  await pressControl(/^Dialogues, /);
  await pressControl(/^喺茶餐廳, /);
}

export async function openAdvancedDialogue({ page, pressControl }: SceneDriver): Promise<void> {
  await pressControl(/^Dialogues, /);
  await pressControl("Level 3");
  await page
    .getByLabel(/, level 3$/)
    .first()
    .click();
}

export async function openWordPractice(driver: SceneDriver): Promise<void> {
  await openDialogue(driver);
  await driver.page.getByTestId("word-早晨").first().click();
  await driver.pressControl("Say it");
}

async function openSpeakingPractice(driver: SceneDriver): Promise<void> {
  await openDialogue(driver);
  await driver.pressControl("Practise speaking");
}

/** Switches one of the reader's display toggles, and captures Speaking Practice again. */
async function captureAfterToggle(
  driver: SceneDriver,
  toggleLabel: string,
  screenshotName: string,
): Promise<void> {
  await driver.pressControl("Back");
  await driver.pressControl(toggleLabel);
  await driver.pressControl("Practise speaking");
  await driver.captureScreen(screenshotName);
}

export const SPEAKING_SCENES: Scene[] = [
  {
    name: "speaking-attempt",
    async run(driver) {
      await openSpeakingPractice(driver);
      await driver.captureScreen("speaking-network-notice");
      await driver.pressControl("Dismiss");
      await driver.pressControl("Next line");
      await driver.pressControl("Next line");
      await driver.pressControl("Next line");
      await driver.captureScreen("speaking-ready");
      await holdRecordButton(driver, "toneMistake");
      await driver.captureScreen("speaking-recording");
      await releaseAndCapture(driver, "We heard", "speaking-result");
      await holdRecordButton(driver, "misheard");
      await driver.changeScenario({ recognizer: "stalled" });
      await releaseAndCapture(driver, "Checking…", "speaking-checking");
      await driver.changeScenario({ recognizer: "misheard" });
      await driver.waitForText("Crossed-out characters");
      await driver.captureScreen("speaking-misheard");
      await holdRecordButton(driver, "halfHeard");
      await releaseAndCapture(driver, "Dashed characters", "speaking-half-heard");
      await holdRecordButton(driver, "noRecording");
      await releaseAndCapture(driver, "no recording to play", "speaking-no-recording");
      await driver.changeScenario({ userDatabase: "full" });
      await holdRecordButton(driver, "exactMatch");
      await releaseAndCapture(driver, "1 attempt not saved", "speaking-save-failed");
    },
  },
  {
    name: "speaking-long-line",
    async run(driver) {
      await openAdvancedDialogue(driver);
      await driver.pressControl("Practise speaking");
      await holdRecordButton(driver, "toneMistake");
      await driver.captureScreen("speaking-long-recording");
      await releaseAndCapture(driver, "We heard", "speaking-long-result");
      await driver.scrollToEnd();
      await driver.captureScreen("speaking-long-result-end");
      await captureAfterToggle(driver, "Jyutping", "speaking-without-jyutping");
      await captureAfterToggle(driver, "English", "speaking-characters-only");
      await captureAfterToggle(driver, "Jyutping", "speaking-without-english");
    },
  },
  {
    name: "speaking-failures",
    scenario: { recognizer: "offline", modelDownload: "stalled" },
    async run(driver) {
      await openSpeakingPractice(driver);
      await driver.pressControl("Dismiss");
      await driver.captureScreen("speaking-model-offer");
      await holdRecordButton(driver, "nothingHeard");
      await releaseAndCapture(driver, "We didn’t hear anything", "speaking-nothing-heard");
      // With the clock frozen, every press is a tap, however slow the machine is.
      await driver.page.clock.setFixedTime(Date.now());
      await driver.holdControl(RECORD_BUTTON);
      await driver.waitForText("Release to check");
      await releaseAndCapture(driver, "Keep holding", "speaking-quick-tap");
      await captureStartFailure(driver, "interrupted", "was interrupted", "speaking-interrupted");
      await captureStartFailure(driver, "failing", "That didn’t record", "speaking-failed");
      await captureStartFailure(driver, "offline", "You’re offline", "speaking-offline");
      await driver.pressControl("Download");
      await driver.captureScreen("speaking-model-downloading");
      await driver.changeScenario({ modelDownload: "failed" });
      await driver.waitForText("Retry download");
      await driver.captureScreen("speaking-model-failed");
      await driver.changeScenario({ modelDownload: "installed" });
      await driver.pressControl("Retry download");
      await driver.captureScreen("speaking-model-installed");
      await driver.changeScenario({ modelDownload: "pending" });
      await driver.pressControl("Back");
      await driver.pressControl("Practise speaking");
      await driver.pressControl("Download");
      await driver.captureScreen("speaking-model-requested");
    },
  },
  {
    name: "speaking-permission",
    scenario: { permission: "undetermined" },
    async run(driver) {
      await openSpeakingPractice(driver);
      await driver.waitForText("Let Hoi Hau hear you");
      await driver.captureScreen("speaking-not-asked");
      await driver.changeScenario({ permission: "denied" });
      await driver.waitForText("Open Settings");
      await driver.captureScreen("speaking-denied");
      await driver.changeScenario({ permission: "granted" });
      await holdRecordButton(driver, "exactMatch");
      await driver.changeScenario({ permission: "denied" });
      await releaseAndCapture(driver, "Open Settings", "speaking-permission-revoked");
      await driver.changeScenario({ recognizer: "unavailable" });
      await driver.waitForText("Record and compare");
      await driver.captureScreen("speaking-unavailable");
    },
  },
  {
    name: "speaking-word",
    scenario: { voice: "missing" },
    async run(driver) {
      await openWordPractice(driver);
      await driver.waitForText("This may use the internet");
      await holdRecordButton(driver, "exactMatch");
      await driver.captureScreen("speaking-word-recording");
      await releaseAndCapture(driver, "We heard", "speaking-word-result");
      await driver.pressControl("Done");
      await driver.changeScenario({ screenReader: "on" });
      await driver.pressControl("Practise speaking");
      await driver.waitForText("Tap to record");
      await driver.captureScreen("speaking-no-voice-screen-reader");
    },
  },
];
