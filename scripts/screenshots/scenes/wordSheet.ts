import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";

async function openWordInDialogue({ page, pressControl, waitForText }: SceneDriver): Promise<void> {
  await pressControl(/^Dialogues, /);
  await pressControl(/^喺茶餐廳, /);
  await page.getByTestId("word-菠蘿包").first().click();
  await waitForText("In the lessons");
}

async function expandSheet({ page }: SceneDriver): Promise<void> {
  await page.getByLabel("Bottom sheet handle").hover();
  await page.mouse.down();
  await page.mouse.move(0, 0, { steps: 10 });
  await page.mouse.up();
}

export const WORD_SHEET_SCENES: Scene[] = [
  {
    name: "word-sheet",
    async run(driver) {
      const { page, waitForText, scrollToEnd, captureScreen } = driver;
      await openWordInDialogue(driver);
      await waitForText("Made of");
      await captureScreen("word-sheet");
      await expandSheet(driver);
      // A real click would first scroll the sheet's clipping container, which no finger can do.
      await page.getByLabel(/^包, /).dispatchEvent("click");
      await waitForText("Tone Coach");
      await captureScreen("word-sheet-character");
      await scrollToEnd();
      await captureScreen("word-sheet-examples");
    },
  },
  {
    name: "word-sheet-line",
    async run({ page, pressControl, waitForText, captureScreen }) {
      await pressControl(/^Dialogues, /);
      await pressControl(/^喺茶餐廳, /);
      await page.getByTestId("line-0").getByText("A", { exact: true }).hover();
      await page.mouse.down();
      await waitForText("Words in this line");
      await page.mouse.up();
      await captureScreen("word-sheet-line");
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
