import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";

const FIELD_LABEL = "Search words and lessons";

/** Does nothing on a tablet, which shows the word in a pane. */
async function closeWordSheet({ page }: SceneDriver): Promise<void> {
  const backdrop = page.getByLabel("Close sheet");
  if (await backdrop.isVisible()) await backdrop.click({ position: { x: 1, y: 1 } });
  await backdrop.waitFor({ state: "detached" });
}

export const SEARCH_SCENES: Scene[] = [
  {
    name: "search-results",
    async run(driver) {
      const { page, pressControl, typeText, waitForText, captureScreen } = driver;
      await pressControl("Search");
      await captureScreen("search-start");
      await pressControl("Search for thank you");
      await waitForText(/^Words · /);
      await driver.openKeyboard();
      await captureScreen("search-above-keyboard");
      await typeText(FIELD_LABEL, "qzxv");
      await waitForText("No matches");
      await captureScreen("search-no-matches");
      await driver.closeKeyboard();
      await typeText(FIELD_LABEL, "thank you");
      await waitForText("多謝");
      await captureScreen("search-words");
      await pressControl(/^Lessons/);
      await captureScreen("search-lessons");
      await typeText(FIELD_LABEL, "xylophone");
      await waitForText("No lessons found");
      await captureScreen("search-no-lessons");
      await pressControl("Show words");
      await page.getByTestId("dictionary-row").first().click();
      await waitForText(/^Characters$/);
      await captureScreen("search-dictionary-word");
    },
  },
  {
    name: "search-readings",
    async run(driver) {
      const { page, pressControl, typeText, waitForText, captureScreen } = driver;
      await pressControl("Search");
      await typeText(FIELD_LABEL, "到");
      await pressControl(/^到, dou3/);
      await waitForText("Other readings");
      await captureScreen("search-word-readings");
      await closeWordSheet(driver);
      await typeText(FIELD_LABEL, "收皮");
      await pressControl(/^收皮, /);
      await waitForText("In the lessons");
      await captureScreen("search-rude-word");
      await closeWordSheet(driver);
      await typeText(FIELD_LABEL, "迾");
      await pressControl(/^迾, laat6/);
      await waitForText("No meaning in the dictionary");
      await captureScreen("search-word-without-meaning");
      await closeWordSheet(driver);

      await pressControl("Clear search");
      await driver.changeScenario({ contentDatabase: "stalled" });
      await pressControl("Search for delicious");
      await pressControl("Lessons");
      await captureStalledRead(driver, "contentDatabase", "search-lessons");
      await page.getByTestId("item-row").first().click();
      await waitForText("for your review");
      await captureScreen("search-open-lesson");
    },
  },
  {
    name: "search-loading",
    scenario: { dictionary: "stalled" },
    async run({ page, pressControl, typeText, captureScreen }) {
      await pressControl("Search");
      await typeText(FIELD_LABEL, "xylophone");
      await page.getByLabel("Loading").waitFor();
      await captureScreen("search-loading");
    },
  },
  {
    name: "search-failure",
    scenario: { dictionary: "failing" },
    async run({ pressControl, typeText, waitForText, scrollToEnd, captureScreen }) {
      await pressControl("Search");
      await pressControl("Search for thank you");
      await waitForText("The dictionary didn’t open");
      await scrollToEnd();
      await captureScreen("search-failure");
      await typeText(FIELD_LABEL, "xylophone");
      await waitForText("Words · 0");
      await captureScreen("search-failure-no-words");
    },
  },
];
