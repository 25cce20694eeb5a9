import type { Scene } from "@/scripts/screenshots/Scene";
import { captureFailedRead, captureFailedWrite } from "@/scripts/screenshots/steps/storageSteps";

export const FAVORITES_SCENES: Scene[] = [
  {
    name: "favorites",
    scenario: { records: "sample" },
    async run(driver) {
      const { pressControl, waitForText, captureScreen, returnToTabs } = driver;
      await captureFailedRead(driver, "Favourites", "favorites");
      await waitForText("3 starred");
      await captureScreen("favorites");
      await pressControl("Clear all");
      await captureScreen("favorites-clear-confirmation");
      await pressControl("Cancel");
      await pressControl(/, level \d, studied$/);
      await waitForText("Studied");
      await captureScreen("favorites-open-item");
      await returnToTabs();
      await pressControl("Notes");
      await captureScreen("favorites-notes");
      await pressControl("Clear all");
      await captureScreen("favorites-clear-notes-confirmation");
      await pressControl("Cancel");
      await captureFailedWrite(driver, /^Delete note on /, "favorites-delete-error");
      await waitForText("Note deleted.");
      await captureScreen("favorites-undo");
      await pressControl("Clear all");
      await pressControl("Clear");
      await waitForText("No notes yet");
      await captureScreen("favorites-no-notes");
    },
  },
  {
    name: "favorites-empty",
    scenario: { records: "sample" },
    async run({ page, pressControl, waitForText, captureScreen }) {
      await pressControl("Favourites");
      await pressControl("Starred");
      await pressControl("Clear all");
      await captureScreen("favorites-clear-stars-confirmation");
      await pressControl("Clear");
      await waitForText("Nothing starred yet");
      await captureScreen("favorites-no-stars");
      await pressControl("All");
      await pressControl("Clear all");
      await pressControl("Clear");
      await waitForText("Nothing saved yet");
      await page.getByRole("alert").waitFor({ state: "hidden" });
      await captureScreen("favorites-empty");
    },
  },
];
