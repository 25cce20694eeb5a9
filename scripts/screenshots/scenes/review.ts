import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";

const MONTH_MS = 30 * 86_400_000;

async function openReview({ pressControl }: SceneDriver): Promise<void> {
  await pressControl("Practice");
  await pressControl(/^Review: /);
}

async function skipIntroductions(driver: SceneDriver, remainingCounts: number[]): Promise<void> {
  for (const remainingCount of remainingCounts) {
    await driver.pressControl("I already know this");
    await driver.waitForText(`${remainingCount} words to go`);
  }
}

async function openFirstQuestion(driver: SceneDriver): Promise<void> {
  await driver.pressControl("Next");
  await skipIntroductions(driver, [9, 8, 7, 6]);
}

export const REVIEW_SCENES: Scene[] = [
  {
    name: "review-session",
    async run(driver) {
      const { page, pressControl, captureScreen, waitForText, returnToTabs } = driver;
      await pressControl("Practice");
      await waitForText("Make words stick");
      await captureScreen("review-practice-empty");
      await pressControl(/^Review: /);
      await waitForText("Learn 10 new words");
      await captureScreen("review-empty");
      await pressControl("Learn 10 new words");
      await waitForText("10 words to go");
      await captureScreen("review-new-word");
      await openFirstQuestion(driver);
      await captureScreen("review-prompt-sound");
      await pressControl("Show answer");
      await captureScreen("review-answer");
      await pressControl(/^Again, /);
      await skipIntroductions(driver, [5, 4, 3, 2]);
      await pressControl("Show answer");
      await pressControl(/^Good, /);
      await pressControl("I already know this");
      await waitForText("10 words reviewed");
      await captureScreen("review-summary");
      await pressControl("Done");
      await captureScreen("review-caught-up");
      await pressControl(/^Saved words/);
      await waitForText("Tomorrow");
      await captureScreen("review-saved-words");
      await returnToTabs();
      await captureScreen("review-practice-caught-up");

      await page.clock.setSystemTime(Date.now() + MONTH_MS);
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      await waitForText("10 words due");
      await captureScreen("review-practice-due");
      await pressControl(/^Review: /);
      await waitForText("Test me with");
      await captureScreen("review-due");
      await returnToTabs();
      await pressControl("Home");
      await captureScreen("review-home");
    },
  },
  {
    name: "review-without-voice",
    scenario: { voice: "missing" },
    async run(driver) {
      const { pressControl, captureScreen, waitForText } = driver;
      await openReview(driver);
      await pressControl("Learn 10 new words");
      await openFirstQuestion(driver);
      await captureScreen("review-prompt-no-voice");
      await pressControl("Show answer");
      await pressControl(/^Again, /);
      await waitForText("I already know this");
      await pressControl("Close");
      await captureScreen("review-no-voice");
      for (const prompt of ["Characters", "English"]) {
        await pressControl(prompt);
        await pressControl("Start review");
        await waitForText("Show answer");
        await captureScreen(`review-prompt-${prompt.toLowerCase()}`);
        await pressControl("Close");
      }
    },
  },
  {
    name: "review-adding",
    async run(driver) {
      const { page, pressControl, captureScreen, waitForText, scrollToEnd } = driver;
      await pressControl(/^Most-used words, /);
      await page.getByTestId("item-row").first().click();
      await waitForText("Add its words");
      await scrollToEnd();
      await captureScreen("review-lesson-words");
      await pressControl("Add its words");
      await waitForText("Go to review");
      await captureScreen("review-lesson-words-added");
      await page
        .getByTestId(/^word-/)
        .last()
        .click();
      await waitForText("In your review");
      await captureScreen("review-word-sheet-saved");
      await pressControl("In your review");
      await waitForText("Add to review");
      await captureScreen("review-word-sheet-removed");
    },
  },
  {
    name: "review-removing",
    async run(driver) {
      const { page, pressControl, captureScreen, waitForText } = driver;
      await pressControl(/^Most-used words, /);
      await page.getByTestId("item-row").first().click();
      await page
        .getByTestId(/^word-/)
        .first()
        .click();
      await pressControl("Add to review");
      await waitForText("In your review");
      await page.mouse.click(10, 10);
      await pressControl("Back");
      await driver.returnToTabs();
      await openReview(driver);
      await pressControl(/^Saved words/);
      await pressControl(/^Remove /);
      await waitForText("No saved words");
      await captureScreen("review-saved-words-empty");
    },
  },
];
