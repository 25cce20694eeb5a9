import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import {
  captureStartFailure,
  holdRecordButton,
  releaseAndCapture,
} from "@/scripts/screenshots/steps/recognitionSteps";
import { simulateAppSwitch } from "@/scripts/screenshots/steps/recordingSteps";

import { openAdvancedDialogue, openDialogue } from "./speaking";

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
      await driver.openKeyboard();
      await driver.typeText("Search dialogues", "xylophone");
      await driver.waitForText("No matches");
      await driver.captureScreen("role-play-picker-no-results");
      await driver.typeText("Search dialogues", "");
      await driver.closeKeyboard();
      await driver.waitForText("喺茶餐廳");
      await driver.changeScenario({ contentDatabase: "stalled" });
      await driver.pressControl(/^喺茶餐廳, /);
      await driver.page.getByLabel("Loading").last().waitFor();
      await driver.captureScreen("role-play-loading");
      await driver.changeScenario({ contentDatabase: "failing" });
      await driver.waitForText("Retry");
      await driver.captureScreen("role-play-error");
      await driver.changeScenario({ contentDatabase: "available" });
      await driver.pressControl("Retry");
      await driver.pressControl("Dismiss");
      await driver.captureScreen("role-play-setup");
      await driver.pressControl("Start");
      await holdRecordButton(driver, "exactMatch");
      await releaseAndCapture(driver, "Hold to record", "role-play-learner-turn");
      await holdRecordButton(driver, "nothingHeard");
      await releaseAndCapture(driver, "We didn’t hear anything", "role-play-nothing-heard");
      await holdRecordButton(driver, "toneMistake");
      await driver.captureScreen("role-play-recording");
      await releaseAndCapture(driver, "We heard", "role-play-result");
      await advanceToSummary(driver);
      await driver.captureScreen("role-play-summary");
      await driver.pressControl(/^Retry \d+ weak/);
      await captureStartFailure(driver, "offline", "you’re offline", "role-play-offline");
      await driver.pressControl("Try again");
      await holdRecordButton(driver, "halfHeard");
      await driver.page.mouse.up();
      await driver.pressControl("Continue");
      await holdRecordButton(driver, "misheard");
      await driver.changeScenario({ userDatabase: "full" });
      await releaseAndCapture(driver, "1 attempt not saved", "role-play-save-failed");
      await driver.pressControl("Continue");
      await driver.waitForText("Hold to record");
      await driver.captureScreen("role-play-turn-unsaved");
      await advanceToSummary(driver);
      await driver.captureScreen("role-play-summary-unsaved");
      await driver.changeScenario({ userDatabase: "available" });
      await driver.pressControl("Save again");
      await driver.scrollToEnd();
      await driver.captureScreen("role-play-summary-end");
      await driver.pressControl("Done");
      await driver.changeScenario({ contentDatabase: "empty" });
      await driver.page.getByTestId("item-row").filter({ hasNotText: "喺茶餐廳" }).first().click();
      await driver.waitForText("This lesson has been removed");
      await driver.captureScreen("role-play-removed");
    },
  },
  {
    name: "role-play-unscored",
    scenario: { recognizer: "unavailable", voice: "missing" },
    async run(driver) {
      await openDialogue(driver);
      await driver.pressControl("Role-play");
      await driver.captureScreen("role-play-setup-no-voice");
      await driver.pressControl("English only");
      await driver.pressControl("Start");
      await driver.captureScreen("role-play-no-voice");
      await driver.pressControl("Continue");
      await driver.captureScreen("role-play-english-only");
      await driver.pressControl("Say it, then reveal it");
      await driver.captureScreen("role-play-revealed");
      await advanceToSummary(driver);
      await driver.captureScreen("role-play-unscored-summary");
    },
  },
  {
    name: "role-play-permission",
    scenario: { permission: "dismissed" },
    async run(driver) {
      await openAdvancedDialogue(driver);
      await driver.pressControl("Role-play");
      await driver.captureScreen("role-play-not-asked");
      await driver.scrollToEnd();
      await driver.captureScreen("role-play-not-asked-end");
      await driver.pressControl("Start");
      await driver.captureScreen("role-play-partner-turn");
      await driver.waitForText("Say it, then hear it");
      await driver.changeScenario({ permission: "denied" });
      await driver.waitForText("Open Settings");
      await driver.captureScreen("role-play-denied");
      await driver.changeScenario({ permission: "granted" });
      await holdRecordButton(driver, "exactMatch");
      await simulateAppSwitch(driver);
      await driver.changeScenario({ permission: "denied" });
      await releaseAndCapture(driver, "Open Settings", "role-play-permission-revoked");
    },
  },
];
