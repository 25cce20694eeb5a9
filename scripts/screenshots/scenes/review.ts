import type { Scene, SceneDriver } from "@/scripts/screenshots/Scene";
import { captureFullDeck } from "@/scripts/screenshots/steps/captureFullDeck";
import { captureStalledRead } from "@/scripts/screenshots/steps/captureStalledRead";
import { captureFailedRead, captureFailedWrite } from "@/scripts/screenshots/steps/storageSteps";

const MONTH_MS = 30 * 86_400_000;

async function openReview({ pressControl }: SceneDriver): Promise<void> {
  await pressControl("Practice");
  await pressControl(/^Review: /);
}

async function skipIntroductions(driver: SceneDriver, remainingCounts: number[]): Promise<void> {
  for (const remainingCount of remainingCounts) {
    await driver.pressControl("I already know this");
    await driver.waitForText(new RegExp(`^${remainingCount} words? to go`));
  }
}

async function openFirstQuestion(driver: SceneDriver): Promise<void> {
  await driver.pressControl("Next");
  await skipIntroductions(driver, [9, 8, 7, 6]);
}

/** Starts on the Practice tab, with ten words that fall due within a month. */
async function captureDueWords(driver: SceneDriver): Promise<void> {
  const { page, pressControl, captureScreen, waitForText, returnToTabs, changeScenario } = driver;
  await changeScenario({ userDatabase: "failing" });
  await page.clock.setSystemTime(Date.now() + MONTH_MS);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await waitForText("See what’s due");
  await captureScreen("review-practice-unavailable");
  await captureFailedRead(driver, /^Review: /, "review");
  await waitForText("Test me with");
  await captureScreen("review-due");
  await returnToTabs();
  await captureScreen("review-practice-due");
  await pressControl("Home");
  await captureScreen("review-home");

  await changeScenario({ userDatabase: "stalled" });
  await pressControl("10 words to review");
  // Retry then reads the words for today, when none is due.
  await page.clock.setSystemTime(Date.now());
  await captureStalledRead(driver, "userDatabase", "review-session");
  await waitForText("No words are due");
  await captureScreen("review-session-empty");
}

export const REVIEW_SCENES: Scene[] = [
  {
    name: "review-session",
    async run(driver) {
      const { pressControl, captureScreen, waitForText, returnToTabs } = driver;
      await pressControl("Practice");
      await waitForText("Make words stick");
      await captureScreen("review-practice-empty");
      await pressControl(/^Review: /);
      await waitForText("Learn 10 new words");
      await captureScreen("review-empty");
      await pressControl("Learn 10 new words");
      await waitForText("10 words to go");
      await captureScreen("review-new-word");
      await driver.scrollToEnd();
      await captureScreen("review-new-word-end");
      await openFirstQuestion(driver);
      await captureScreen("review-prompt-sound");
      await pressControl("Show answer");
      await captureScreen("review-answer");
      await captureFailedWrite(driver, /^Again, /, "review-save-error");
      await skipIntroductions(driver, [5, 4, 3, 2]);
      await pressControl("Show answer");
      await pressControl(/^Good, /);
      await pressControl("I already know this");
      await waitForText("10 words reviewed");
      await captureScreen("review-summary");
      await pressControl("Done");
      await captureScreen("review-caught-up");
      await captureFailedRead(driver, /^Saved words/, "review-saved-words");
      await waitForText("Tomorrow");
      await captureScreen("review-saved-words");
      await returnToTabs();
      await captureScreen("review-practice-caught-up");
      await captureDueWords(driver);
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
        await captureScreen(`review-choice-${prompt.toLowerCase()}`);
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
      await waitForText(/^Characters$/);
      await captureScreen("review-word-sheet-saved");
      await pressControl("In your review");
      await waitForText("Add to review");
      await captureScreen("review-word-sheet-removed");
      await pressControl("Undo");
      await page.mouse.click(10, 10);
      await pressControl("Go to review");
      await captureFailedWrite(driver, "Learn 10 new words", "review-add-error");
      await skipIntroductions(driver, [9, 8, 7, 6, 5, 4, 3, 2, 1]);
      await pressControl("I already know this");
      await waitForText("Keep going");
      await captureScreen("review-summary-more-due");
      await pressControl("Close");
      await pressControl("Back");
      await waitForText("All its words are saved");
      await scrollToEnd();
      await captureScreen("review-lesson-words-saved");
    },
  },
  {
    name: "review-removing",
    async run(driver) {
      const { page, pressControl, captureScreen, waitForText } = driver;
      await pressControl(/^Hong Kong slang, /);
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
      await pressControl("Start review");
      await waitForText("1 word to go");
      await captureScreen("review-new-slang");
      await pressControl("Close");
      await pressControl(/^Saved words/);
      await pressControl(/^Remove /);
      await waitForText("No saved words");
      await captureScreen("review-saved-words-empty");
      await captureFullDeck(driver);
    },
  },
];
