import assert from "node:assert";

import type { Scene } from "@/scripts/screenshots/Scene";
import { JYUTPING_UNIT_COUNT } from "@/src/domain/progress/learningPath";

const MAX_MOUNTED_ROW_COUNT = 60;

export const HOME_SCENES: Scene[] = [
  {
    name: "home",
    async run({ waitForText, captureScreen, scrollToEnd, pressControl }) {
      await waitForText("Start with the Jyutping Guide");
      await captureScreen("home-first-launch");
      await scrollToEnd();
      await captureScreen("home-library");
      await pressControl("Menu");
      await captureScreen("home-drawer");
    },
  },
  {
    name: "home-after-guide",
    async run({ page, pressControl, waitForText, returnToTabs, captureScreen }) {
      await pressControl(/^Welcome/);
      let heardCount = 0;
      for (const kind of ["Initial", "Final", "Tone"]) {
        await pressControl(`${kind}s`);
        const units = page.getByLabel(new RegExp(`^${kind} [a-z1-6]`));
        await units.first().waitFor();
        for (const unit of await units.all()) {
          await unit.click();
          await waitForText(`${++heardCount}/${JYUTPING_UNIT_COUNT}`);
        }
      }
      await returnToTabs();
      await waitForText("Try Tone Practice");
      await captureScreen("home-after-guide");
    },
  },
  {
    name: "home-next-item",
    async run({ page, pressControl, waitForText, returnToTabs, captureScreen }) {
      await pressControl(/^Core characters, /);
      await pressControl(/^一, /);
      await pressControl("Mark studied");
      await pressControl("English");
      await captureScreen("lesson-without-english");
      const rowCount = await page.getByTestId("item-row").count();
      assert(rowCount <= MAX_MOUNTED_ROW_COUNT, `The covered list mounted ${rowCount} rows`);
      await returnToTabs();
      await waitForText(/^Next character/);
      await captureScreen("home-next-item-without-english");
    },
  },
  {
    name: "home-without-voice",
    scenario: { voice: "missing" },
    async run({ waitForText, captureScreen, pressControl }) {
      await waitForText("No Cantonese voice on this phone");
      await captureScreen("home-voice-banner");
      await pressControl("Show me how");
      await captureScreen("home-voice-help");
    },
  },
  {
    name: "home-startup-failure",
    scenario: { startup: "failing" },
    async run({ waitForText, captureScreen }) {
      await waitForText("Hoi Hau couldn’t start");
      await captureScreen("home-startup-failure");
    },
  },
];
