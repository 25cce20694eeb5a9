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

/** Stalls the running recording, captures it before and after its release, and lets it end. */
export async function captureRecordingStates(
  { page, changeScenario, waitForText, captureScreen }: SceneDriver,
  namePrefix: string,
  stoppingText: string,
): Promise<void> {
  await changeScenario({ microphone: "stalled" });
  await captureScreen(`${namePrefix}-recording`);
  await page.mouse.up();
  await waitForText(stoppingText);
  await captureScreen(`${namePrefix}-stopping`);
  await changeScenario({ microphone: "silence" });
  await page.getByText(stoppingText).waitFor({ state: "hidden" });
}

/** Every later playback of a recording in the scene fails too. */
export async function capturePlaybackFailure(
  driver: SceneDriver,
  screenshotName: string,
): Promise<void> {
  await driver.page.evaluate(() => {
    // An earlier rejection would revoke the blob URL while Chromium is loading it.
    HTMLMediaElement.prototype.play = function () {
      return new Promise((_resolve, reject) => this.addEventListener("canplaythrough", reject));
    };
  });
  await driver.pressControl("My recording");
  await driver.waitForText("Your recording couldn’t be played.");
  await driver.captureScreen(screenshotName);
}

/** Sends the app to the background and back. react-native-web derives AppState from `visibilityState`. */
export function simulateAppSwitch({ page }: SceneDriver): Promise<void> {
  return page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}
