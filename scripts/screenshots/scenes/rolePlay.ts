import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";

import {
  captureStartFailure,
  holdRecordButton,
  openAdvancedDialogue,
  openDialogue,
  releaseAndCapture,
} from "./speaking";

/** Presses whichever control ends each turn that waits for the learner. */
async function advanceToSummary({ page, pressControl }: SceneDriver): Promise<void> {
  const nextControl = page
    .getByLabel(/^(Continue|Skip this line|Say it, then .*|Play again)$/)
    .filter({ visible: true });
  let label = await nextControl.getAttribute("aria-label");
  while (label !== null && label !== "Play again") {
    await pressControl(label);
    label = await nextControl.getAttribute("aria-label");
  }
}

export const ROLE_PLAY_SCENES: Scene[] = [
  {
    name: "role-play-scored",
    async run(driver) {
      await driver.pressControl("Practice");
      await driver.pressControl("Role-play");
      await driver.captureScreen("role-play-picker");
      await driver.pressControl(/^喺茶餐廳, /);
      await driver.pressControl("Dismiss");
      await driver.captureScreen("role-play-setup");
      await driver.pressControl("Start");
      await holdRecordButton(driver, "exactMatch");
      await releaseAndCapture(driver, "Hold to record", "role-play-learner-turn");
      await holdRecordButton(driver, "toneMistake");
      await driver.captureScreen("role-play-recording");
      await releaseAndCapture(driver, "We heard", "role-play-result");
      await advanceToSummary(driver);
      await driver.captureScreen("role-play-summary");
      await driver.pressControl(/^Retry \d+ weak/);
      await captureStartFailure(driver, "offline", "you’re offline", "role-play-offline");
    },
  },
  {
    name: "role-play-unscored",
    scenario: { recognizer: "unavailable", voice: "missing" },
    async run(driver) {
      await openDialogue(driver);
      await driver.pressControl("Role-play");
      await driver.pressControl("English only");
      await driver.pressControl("Start");
      await driver.captureScreen("role-play-no-voice");
      await driver.pressControl("Continue");
      await driver.captureScreen("role-play-english-only");
      await advanceToSummary(driver);
      await driver.captureScreen("role-play-unscored-summary");
    },
  },
  {
    name: "role-play-permission",
    scenario: { permission: "undetermined" },
    async run(driver) {
      await openAdvancedDialogue(driver);
      await driver.pressControl("Role-play");
      await driver.captureScreen("role-play-not-asked");
      await driver.changeScenario({ permission: "denied" });
      await driver.pressControl("Start");
      await driver.captureScreen("role-play-partner-turn");
      await driver.waitForText("Say it, then hear it");
      await driver.captureScreen("role-play-denied");
    },
  },
];
