import type { Scene } from "@/scripts/screenshots/Scene";

export const FAVORITES_SCENES: Scene[] = [
  {
    name: "favorites",
    scenario: { records: "sample" },
    async run({ pressControl, waitForText, captureScreen, returnToTabs }) {
      await pressControl("Favourites");
      await waitForText("3 starred");
      await captureScreen("favorites");
      await pressControl(/, level \d, studied$/);
      await waitForText("Studied");
      await captureScreen("favorites-open-item");
      await returnToTabs();
      await pressControl("Notes");
      await captureScreen("favorites-notes");
      await pressControl("Clear all");
      await captureScreen("favorites-clear-confirmation");
      await pressControl("Cancel");
      await pressControl(/^Delete note on /);
      await waitForText("1 note");
      await pressControl("Clear all");
      await pressControl("Clear");
      await waitForText("No notes yet");
      await captureScreen("favorites-no-notes");
    },
  },
  {
    name: "favorites-empty",
    async run({ pressControl, waitForText, captureScreen }) {
      await pressControl("Favourites");
      await waitForText("Nothing saved yet");
      await captureScreen("favorites-empty");
    },
  },
];
