import assert from "node:assert";
import type { Page } from "playwright-core";

import { QUESTION_SEED, type Scenario, SCENARIO_STORAGE_KEY } from "@/dev/scenario";
import type { Scene } from "@/scripts/screenshots/Scene";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";
import { createRandom } from "@/scripts/shared/createRandom";
import { JYUTPING_UNIT_COUNT } from "@/src/domain/progress/learningPath";
import { createNumberQuestions } from "@/src/domain/tone-practice/numberQuestions";

const MAX_MOUNTED_ROW_COUNT = 60;

/** Runs in the page, because Home's queries would finish before a `changeScenario` arrived. */
function setScenarioAfterStartup(page: Page, scenario: Partial<Scenario>): Promise<void> {
  return page.getByLabel("Starting Hoi Hau").evaluate(
    (launchScreen, [storageKey, value]) => {
      const observer = new MutationObserver(() => {
        if (launchScreen.isConnected) return;
        localStorage.setItem(storageKey, value);
        observer.disconnect();
      });
      observer.observe(document.body, { subtree: true, childList: true });
    },
    [SCENARIO_STORAGE_KEY, JSON.stringify(scenario)],
  );
}

export const HOME_SCENES: Scene[] = [
  {
    name: "home",
    async run({ page, waitForText, captureScreen, scrollToEnd, pressControl }) {
      await waitForText("Start with the Jyutping Guide");
      await captureScreen("home-first-launch");
      await page.getByLabel(/^Step 3/).scrollIntoViewIfNeeded();
      await captureScreen("home-learning-path");
      await scrollToEnd();
      await captureScreen("home-library");
      await pressControl("Menu");
      await captureScreen("home-drawer");
      await page.emulateMedia({ reducedMotion: "reduce" });
      await page.reload();
      await pressControl("Menu");
      await captureScreen("home-drawer-reduced-motion");
    },
  },
  {
    name: "home-after-guide",
    scenario: { questionOrder: "seeded" },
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

      await pressControl(/^Next step/);
      for (const { target } of createNumberQuestions(createRandom(QUESTION_SEED))) {
        await page.getByTestId(`choice-${target.tone}`).click();
        await pressControl(/^(Next|See results)$/);
      }
      await pressControl("Done");
      await waitForText("Learn your first words");
      await captureScreen("home-after-tone-practice");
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
      await page.getByLabel(/^Continue/).scrollIntoViewIfNeeded();
      await captureScreen("home-next-item-without-english");
    },
  },
  {
    name: "home-without-voice",
    scenario: { voice: "missing" },
    async run({ waitForText, captureScreen, pressControl, scrollToEnd }) {
      await waitForText("No Cantonese voice on this phone");
      await captureScreen("home-voice-banner");
      await pressControl("Show me how");
      await captureScreen("home-voice-help");
      await scrollToEnd();
      await captureScreen("home-voice-help-end");
      await pressControl("Got it");
      await pressControl(/^Dialogues, /);
      await pressControl(/^喺茶餐廳, /);
      await waitForText("Show large");
      await captureScreen("lesson-no-voice");
    },
  },
  {
    name: "home-loading",
    scenario: { userDatabase: "stalled" },
    async run(driver) {
      await setScenarioAfterStartup(driver.page, { userDatabase: "stalled" });
      await driver.captureScreen("home-launch");
      await driver.changeScenario({ userDatabase: "available" });
      await captureStalledRead(driver, "userDatabase", "home");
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
