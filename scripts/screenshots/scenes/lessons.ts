import kebabCase from "lodash/kebabCase";

import type { Scene } from "@/scripts/screenshots/Scene";
import { CATEGORY_LABELS } from "@/src/components/labels";
import { CATEGORIES } from "@/src/domain/content/types";

export const LESSON_SCENES: Scene[] = [
  {
    name: "lesson-dialogue",
    async run({
      pressControl,
      typeText,
      scrollToEnd,
      captureScreen,
      changeScenario,
      returnToTabs,
    }) {
      await pressControl(/^Dialogues, /);
      await captureScreen("lesson-list");
      await pressControl(/^喺茶餐廳, /);
      await pressControl("Favourite: At the cha chaan teng");
      await pressControl("Next line");
      await captureScreen("lesson-dialogue");
      await pressControl("Show large");
      await captureScreen("lesson-show-large");
      await pressControl("Close");
      await pressControl(/^Playback options/);
      await captureScreen("lesson-playback-options");
      await pressControl("Done");
      await pressControl("Add note");
      await typeText("Note", "Order 凍奶茶 with 少甜 next time.");
      await captureScreen("lesson-note");
      await pressControl("Save note");
      await pressControl("Mark studied");
      await scrollToEnd();
      await scrollToEnd();
      await captureScreen("lesson-end");
      await changeScenario({ voice: "failing" });
      await pressControl("Play all");
      await captureScreen("lesson-voice-failure");
      await pressControl("Get help");
      await pressControl("Got it");
      await returnToTabs();
      await captureScreen("home-continue");
    },
  },
  {
    name: "lesson-lists",
    async run({ pressControl, typeText, waitForText, captureScreen }) {
      await pressControl(/^Step 3/);
      await captureScreen("lesson-list-step");
      await pressControl("Phrases");
      await captureScreen("lesson-list-phrases");
      await pressControl("Back");
      await pressControl(/^Reduplication, /);
      await pressControl("ABAB");
      await captureScreen("lesson-list-pattern");
      await pressControl("Back");
      await pressControl(/^Dialogues, /);
      await typeText("Search Dialogues", "nei hou");
      await waitForText(/results?$/);
      await captureScreen("lesson-list-search");
      await typeText("Search Dialogues", "xylophone");
      await waitForText("No matches");
      await captureScreen("lesson-list-no-matches");
    },
  },
  {
    name: "lesson-categories",
    async run(driver) {
      for (const category of CATEGORIES) {
        await driver.pressControl(new RegExp(`^${CATEGORY_LABELS[category].title}, `));
        await driver.page.getByTestId("item-row").first().click();
        await driver.waitForText("Mark studied");
        await driver.captureScreen(`lesson-category-${kebabCase(category)}`);
        await driver.returnToTabs();
      }
    },
  },
];
