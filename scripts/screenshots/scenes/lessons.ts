import kebabCase from "lodash/kebabCase";
import assert from "node:assert";

import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";
import { captureFailedWrite } from "@/scripts/screenshots/steps/storageSteps";
import { CATEGORY_LABELS } from "@/src/components/labels";
import { CATEGORIES } from "@/src/domain/content/types";

/** Matches a line that is taller than the smallest phone. */
const LONG_LINE_QUERY = "self-discipline of teenagers";
const NOTE_TEXT = "Order 凍奶茶 with 少甜 next time. ";

export async function openLongLine(driver: SceneDriver): Promise<void> {
  await driver.pressControl(/^Dialogues, /);
  await driver.typeText("Search Dialogues", LONG_LINE_QUERY);
  await driver.waitForText("1 result");
  await driver.pressControl(/^小組討論, /);
  await driver.waitForText("Show large");
}

async function captureNoteSheet(driver: SceneDriver): Promise<void> {
  const { pressControl, typeText, openKeyboard, closeKeyboard, captureScreen } = driver;
  // The sheet would close if the window shrank below its top edge.
  await openKeyboard();
  await pressControl("Add note");
  await typeText("Note", NOTE_TEXT.repeat(20));
  await captureScreen("lesson-note-full-above-keyboard");
  await closeKeyboard();
  await typeText("Note", "");
  await captureScreen("lesson-note");
  await typeText("Note", NOTE_TEXT);
  await captureFailedWrite(driver, "Save note", "lesson-note-save-error");
}

async function captureNoteDeletion(driver: SceneDriver): Promise<void> {
  await driver.pressControl("Edit note");
  await driver.typeText("Note", "");
  await driver.pressControl("Save note");
  await driver.waitForText("Note deleted.");
  await driver.captureScreen("lesson-note-deleted");
  await driver.pressControl("Undo");
}

async function captureListSearch(driver: SceneDriver): Promise<void> {
  const { typeText, waitForText, openKeyboard, closeKeyboard, captureScreen } = driver;
  await typeText("Search Dialogues", "nei hou");
  await waitForText(/results?$/);
  await captureScreen("lesson-list-search");
  await openKeyboard();
  await captureScreen("lesson-list-search-above-keyboard");
  await typeText("Search Dialogues", "xylophone");
  await waitForText("No matches");
  await captureScreen("lesson-list-no-matches");
  await closeKeyboard();
}

export const LESSON_SCENES: Scene[] = [
  {
    name: "lesson-dialogue",
    async run(driver) {
      const { page, pressControl, scrollToEnd, captureScreen, changeScenario } = driver;
      await pressControl(/^Dialogues, /);
      await captureScreen("lesson-list");
      await pressControl(/^喺茶餐廳, /);
      await captureFailedWrite(driver, "Favourite: At the cha chaan teng", "lesson-favorite-error");
      await pressControl("Next line");
      await captureScreen("lesson-dialogue");
      await pressControl("Show large");
      await captureScreen("lesson-show-large");
      await changeScenario({ voice: "missing" });
      await driver.waitForText("Install a voice");
      await captureScreen("lesson-show-large-no-voice");
      await changeScenario({ voice: "installed" });
      await pressControl("Close");
      await pressControl(/^Playback options/);
      await captureScreen("lesson-playback-options");
      await pressControl("Done");
      await captureNoteSheet(driver);
      await captureNoteDeletion(driver);
      await pressControl("Mark studied");
      await scrollToEnd();
      await scrollToEnd();
      await captureScreen("lesson-end");
      await changeScenario({ voice: "failing" });
      await pressControl("Play all");
      await captureScreen("lesson-voice-failure");
      await pressControl("Get help");
      await pressControl("Got it");
      await driver.returnToTabs();
      await page.getByLabel(/^Continue/).scrollIntoViewIfNeeded();
      await captureScreen("home-continue");
      await pressControl(/^Dialogues, /);
      await captureScreen("lesson-list-studied");
    },
  },
  {
    name: "lesson-lists",
    async run(driver) {
      const { pressControl, waitForText, changeScenario, returnToTabs, captureScreen } = driver;
      await pressControl(/^Step 3/);
      await captureScreen("lesson-list-step");
      await pressControl("Phrases");
      await captureScreen("lesson-list-phrases");
      await returnToTabs();
      await pressControl(/^Reduplication, /);
      await pressControl("ABAB");
      await captureScreen("lesson-list-pattern");
      await returnToTabs();
      await pressControl(/^Three Character Classic, /);
      await pressControl("Level 1");
      await waitForText("Clear filters");
      await captureScreen("lesson-list-empty-filter");
      await returnToTabs();

      await changeScenario({ contentDatabase: "stalled" });
      await pressControl(/^Dialogues, /);
      await captureStalledRead(driver, "contentDatabase", "lesson-list");
      await captureListSearch(driver);
      await pressControl("Clear search");
      await changeScenario({ contentDatabase: "stalled" });
      await pressControl(/^喺茶餐廳, /);
      await captureStalledRead(driver, "contentDatabase", "lesson");
      await waitForText("Next dialogue");
      await changeScenario({ contentDatabase: "empty" });
      await pressControl("Next dialogue");
      await waitForText("This lesson has been removed");
      await captureScreen("lesson-removed");
    },
  },
  {
    name: "lesson-playback",
    async run(driver) {
      const { page, pressControl, waitForText, returnToTabs, captureScreen } = driver;
      await openLongLine(driver);
      await captureScreen("lesson-long-line");
      const lineBounds = await page
        .getByTestId(/^line-/)
        .filter({ hasText: LONG_LINE_QUERY })
        .boundingBox();
      assert(lineBounds && lineBounds.y > 0, `The current line starts at y = ${lineBounds?.y}`);
      await pressControl("Show large");
      await captureScreen("lesson-show-large-long-line");
      await pressControl("Close");
      await pressControl(/^Playback options/);
      await pressControl("Pause after each line");
      await pressControl("Done");
      await pressControl("Repeat");
      await waitForText("Your turn");
      await captureScreen("lesson-repeat-pause");
      await returnToTabs();

      await pressControl("Menu");
      await pressControl("Settings");
      await pressControl("On tap");
      await returnToTabs();
      await pressControl(/^Dialogues, /);
      await pressControl(/^喺茶餐廳, /);
      await page.getByTestId("line-0").click();
      await captureScreen("lesson-jyutping-on-tap");
      await pressControl("Jyutping on tap");
      await captureScreen("lesson-without-jyutping");
    },
  },
  {
    name: "lesson-categories",
    async run(driver) {
      for (const category of CATEGORIES) {
        await driver.pressControl(new RegExp(`^${CATEGORY_LABELS[category].title}, `));
        await driver.page.getByTestId("item-row").first().click();
        await driver.waitForText("for your review");
        await driver.captureScreen(`lesson-category-${kebabCase(category)}`);
        await driver.returnToTabs();
      }
    },
  },
];
