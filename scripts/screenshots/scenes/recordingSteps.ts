import type { Scenario } from "@/dev/scenario";
import type { SceneDriver } from "@/scripts/screenshots/Scene";

export const RECORD_BUTTON = /^Hold to /;

export async function startRecording(
  driver: SceneDriver,
  microphone: Scenario["microphone"],
): Promise<void> {
  await driver.changeScenario({ microphone });
  await driver.holdControl(RECORD_BUTTON);
  await driver.waitForText(microphone === "failing" ? "That didn’t record" : "Listening…");
}

export async function finishRecording(driver: SceneDriver): Promise<void> {
  await driver.page.mouse.up();
  await driver.page.getByText("Listening…").waitFor({ state: "hidden" });
}

export async function recordInput(
  driver: SceneDriver,
  microphone: Scenario["microphone"],
): Promise<void> {
  await startRecording(driver, microphone);
  await finishRecording(driver);
}

export async function captureResult(
  driver: SceneDriver,
  microphone: Scenario["microphone"],
  expectedText: string,
  screenshotName: string,
): Promise<void> {
  await recordInput(driver, microphone);
  await driver.waitForText(expectedText);
  await driver.captureScreen(screenshotName);
}
