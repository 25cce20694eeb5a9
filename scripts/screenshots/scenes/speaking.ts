import type { Scenario } from "@/dev/scenario";
import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";

const RECORD_BUTTON = /^Hold to /;
const ELAPSED_TIME = /^0:(0[1-9]|1\d) \//;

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

/** Holds the record button for long enough that its release is not taken for a tap. */
export async function holdRecordButton(
  driver: SceneDriver,
  recognizer: Scenario["recognizer"],
): Promise<void> {
  await driver.changeScenario({ recognizer });
  await driver.holdControl(RECORD_BUTTON);
  await driver.waitForText(ELAPSED_TIME);
}

export async function releaseAndCapture(
  driver: SceneDriver,
  expectedText: string | RegExp,
  screenshotName: string,
): Promise<void> {
  await driver.page.mouse.up();
  await driver.waitForText(expectedText);
  await driver.captureScreen(screenshotName);
}

/** For the scenarios in which the recogniser fails as soon as it starts. */
export async function captureStartFailure(
  driver: SceneDriver,
  recognizer: Scenario["recognizer"],
  expectedText: string,
  screenshotName: string,
): Promise<void> {
  await driver.changeScenario({ recognizer });
  await driver.holdControl(RECORD_BUTTON);
  await driver.waitForText(expectedText);
  await releaseAndCapture(driver, expectedText, screenshotName);
}

async function openSpeakingPractice(driver: SceneDriver): Promise<void> {
  await openDialogue(driver);
  await driver.pressControl("Practise speaking");
}

function createOpeningScene(
  name: string,
  scenario: Partial<Scenario>,
  expectedText: string,
): Scene {
  return {
    name,
    scenario,
    async run(driver) {
      await openSpeakingPractice(driver);
      await driver.waitForText(expectedText);
      await driver.captureScreen(name);
    },
  };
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
      await holdRecordButton(driver, "halfHeard");
      await releaseAndCapture(driver, "Dashed characters", "speaking-half-heard");
      await holdRecordButton(driver, "noRecording");
      await releaseAndCapture(driver, "no recording to play", "speaking-no-recording");
      await driver.changeScenario({ userDatabase: "failing" });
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
    },
  },
  {
    name: "speaking-failures",
    scenario: { recognizer: "offline" },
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
      await driver.captureScreen("speaking-model-requested");
    },
  },
  createOpeningScene("speaking-not-asked", { permission: "undetermined" }, "Let Hoi Hau hear you"),
  createOpeningScene("speaking-denied", { permission: "denied" }, "Open Settings"),
  createOpeningScene("speaking-unavailable", { recognizer: "unavailable" }, "Record and compare"),
  createOpeningScene("speaking-no-voice", { voice: "missing" }, "Hold to record"),
];
