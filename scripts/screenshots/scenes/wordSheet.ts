import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";

async function openWordInDialogue({ page, pressControl, waitForText }: SceneDriver): Promise<void> {
  await pressControl(/^Dialogues, /);
  await pressControl(/^喺茶餐廳, /);
  await page.getByTestId("word-菠蘿包").first().click();
  await waitForText("In the lessons");
}

export const WORD_SHEET_SCENES: Scene[] = [
  {
    name: "word-sheet",
    async run(driver) {
      const { pressControl, waitForText, scrollToEnd, captureScreen } = driver;
      await openWordInDialogue(driver);
      await waitForText("Made of");
      await captureScreen("word-sheet");
      await pressControl(/^包, /);
      await waitForText("Tone Coach");
      await captureScreen("word-sheet-character");
      await scrollToEnd();
      await captureScreen("word-sheet-examples");
    },
  },
  {
    name: "word-sheet-loading",
    scenario: { dictionary: "stalled", voice: "missing" },
    async run(driver) {
      await openWordInDialogue(driver);
      await driver.page.getByLabel("Loading").waitFor();
      await driver.captureScreen("word-sheet-loading-no-voice");
    },
  },
  {
    name: "word-sheet-failure",
    scenario: { dictionary: "failing" },
    async run(driver) {
      await openWordInDialogue(driver);
      await driver.waitForText("The dictionary didn’t open");
      await driver.captureScreen("word-sheet-failure");
    },
  },
];
