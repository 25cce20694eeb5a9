import type { Scene } from "@/scripts/screenshots/Scene";

export const GUIDE_SCENES: Scene[] = [
  {
    name: "guide",
    async run({ page, pressControl, holdControl, waitForText, captureScreen }) {
      await pressControl(/^Step 1/);
      await pressControl("Finals");
      await captureScreen("guide-finals");
      await pressControl("Tones");
      await pressControl(/^Tone 2/);
      await waitForText("1/78");
      await captureScreen("guide-tones");
      await pressControl("Initials");
      await pressControl("Initial b");
      await waitForText("2/78");
      await captureScreen("guide-initials");
      await holdControl("Initial ng");
      await waitForText(/^initial$/);
      await page.mouse.up();
      await captureScreen("guide-examples");
    },
  },
];
