import type { Scene } from "@/scripts/screenshots/Scene";
import { captureFailedRead, captureFailedWrite } from "@/scripts/screenshots/steps/storageSteps";

export const HISTORY_SCENES: Scene[] = [
  {
    name: "history",
    scenario: { records: "sample" },
    async run(driver) {
      const { page, pressControl, waitForText, captureScreen, scrollToEnd, changeScenario } =
        driver;
      await pressControl("Menu");
      await captureFailedRead(driver, "History", "history");
      await waitForText("Great");
      await captureScreen("history");
      // Keeps the one-second recording from ending during the capture.
      await page.evaluate(() => {
        HTMLMediaElement.prototype.play = () => Promise.resolve();
      });
      await pressControl(/^Play your recording of 我要/);
      await captureScreen("history-playing");
      await pressControl(/^Stop your recording/);
      await pressControl(/^Tone Practice, /);
      await page.getByLabel(/^Tone Practice, /).evaluate((row) => row.scrollIntoView());
      await captureScreen("history-session");
      await captureFailedWrite(driver, "Delete Tone Practice session", "history-delete-error");
      await waitForText("Deleted from History.");
      await captureScreen("history-undo");
      await page.getByRole("alert").waitFor({ state: "hidden" });
      await page.getByLabel(/, score 40, /).evaluate((row) => row.scrollIntoView());
      await captureScreen("history-older");

      await changeScenario({ userDatabase: "failing" });
      await scrollToEnd();
      await waitForText("Older entries didn’t load");
      await scrollToEnd();
      await captureScreen("history-page-error");
      await changeScenario({ userDatabase: "available" });
      await pressControl("Clear all");
      await captureScreen("history-clear-confirmation");
      await pressControl("Clear");
      await waitForText("History cleared.");
      await page.getByRole("alert").waitFor({ state: "hidden" });
      await captureScreen("history-empty");
    },
  },
];
