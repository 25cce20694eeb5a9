import type { Scenario } from "@/dev/scenario";
import type { SceneDriver } from "@/scripts/screenshots/Scene";

import { RECORD_BUTTON } from "./recordingSteps";

const ELAPSED_TIME = /^0:(0[1-9]|1\d) \//;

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
