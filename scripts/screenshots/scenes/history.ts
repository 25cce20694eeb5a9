import type { Scene } from "@/scripts/screenshots/Scene";

export const HISTORY_SCENES: Scene[] = [
  {
    name: "history",
    scenario: { records: "sample" },
    async run({ page, pressControl, waitForText, captureScreen, scrollToEnd }) {
      await pressControl("Menu");
      await pressControl("History");
      await waitForText("Great");
      await captureScreen("history");
      await pressControl(/^Tone Practice, /);
      await page.getByLabel(/^Tone Practice, /).evaluate((row) => row.scrollIntoView());
      await captureScreen("history-session");
      await pressControl("Delete Tone Practice session");
      await waitForText("Deleted from History.");
      await captureScreen("history-undo");
      await scrollToEnd();
      await captureScreen("history-end");
      await pressControl("Clear all");
      await captureScreen("history-clear-confirmation");
      await pressControl("Clear");
      await waitForText("No history yet");
    },
  },
  {
    name: "history-empty",
    async run({ pressControl, waitForText, captureScreen }) {
      await pressControl("Menu");
      await pressControl("History");
      await waitForText("No history yet");
      await captureScreen("history-empty");
    },
  },
];
