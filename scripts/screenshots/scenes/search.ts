import type { Scene } from "@/scripts/screenshots/Scene";

const FIELD_LABEL = "Search words and lessons";

export const SEARCH_SCENES: Scene[] = [
  {
    name: "search-results",
    async run({ page, pressControl, typeText, waitForText, captureScreen }) {
      await pressControl("Search");
      await captureScreen("search-start");
      await pressControl("Search for thank you");
      await waitForText(/^Words · /);
      await typeText(FIELD_LABEL, "qzxv");
      await waitForText("No matches");
      await captureScreen("search-no-matches");
      await typeText(FIELD_LABEL, "thank you");
      await waitForText("多謝");
      await captureScreen("search-words");
      await pressControl(/^Lessons/);
      await captureScreen("search-lessons");
      await typeText(FIELD_LABEL, "xylophone");
      await waitForText("No matching lessons");
      await captureScreen("search-no-lessons");
      await pressControl("Show words");
      await page.getByTestId("dictionary-row").first().click();
      await waitForText(/^Characters$/);
      await captureScreen("search-dictionary-word");
    },
  },
  {
    name: "search-readings",
    async run({ pressControl, typeText, waitForText, captureScreen }) {
      await pressControl("Search");
      await typeText(FIELD_LABEL, "到");
      await pressControl(/^到, dou3/);
      await waitForText("Other readings");
      await captureScreen("search-word-readings");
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
    async run({ pressControl, waitForText, captureScreen }) {
      await pressControl("Search");
      await pressControl("Search for thank you");
      await waitForText("The dictionary didn’t open");
      await captureScreen("search-failure");
    },
  },
];
