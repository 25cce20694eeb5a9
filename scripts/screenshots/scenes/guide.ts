import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";

async function captureExamples(
  { page, holdControl, waitForText, captureScreen }: SceneDriver,
  cardLabel: RegExp,
  screenshotName: string,
): Promise<void> {
  await holdControl(cardLabel);
  await waitForText(/^(initial|tone)$/);
  await page.mouse.up();
  await captureScreen(screenshotName);
}

export const GUIDE_SCENES: Scene[] = [
  {
    name: "guide",
    async run(driver) {
      const { pressControl, waitForText, changeScenario, captureScreen } = driver;
      await waitForText("Library");
      await changeScenario({ contentDatabase: "stalled" });
      await pressControl(/^Step 1/);
      await captureStalledRead(driver, "contentDatabase", "guide");
      await pressControl("Finals");
      await captureScreen("guide-finals");
      await driver.scrollToEnd();
      await captureScreen("guide-finals-end");
      await pressControl("Tones");
      await pressControl(/^Tone 2/);
      await waitForText("1/78");
      await captureScreen("guide-tones");
      await pressControl("Initials");
      await pressControl("Initial b");
      await waitForText("2/78");
      await captureScreen("guide-initials");
      await captureExamples(driver, /^Initial ng/, "guide-examples");
      await driver.page.mouse.click(10, 10);
      await changeScenario({ voice: "failing" });
      await pressControl("Initial p");
      await waitForText("The Cantonese voice didn’t play.");
      await captureScreen("guide-voice-failed");
    },
  },
  {
    name: "guide-without-voice",
    scenario: { voice: "missing" },
    async run(driver) {
      const { pressControl, waitForText, captureScreen } = driver;
      await pressControl(/^Step 1/);
      await waitForText("An initial starts");
      await captureScreen("guide-no-voice");
      await pressControl("Tone Practice");
      await waitForText("This needs a Cantonese voice");
      await captureScreen("tone-practice-no-voice");
      await pressControl("Close");
      await pressControl("Tones");
      await captureExamples(driver, /^Tone 1/, "guide-examples-no-voice");
    },
  },
];
