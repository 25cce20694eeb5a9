import type { SceneDriver } from "@/scripts/screenshots/Scene";
import { CONTENT_DATABASE_PATH } from "@/scripts/shared/paths";
import { openDatabaseFile } from "@/scripts/shared/sqlJsDatabase";
import { createWordRepository } from "@/src/data/content/wordRepository";
import { toCalendarDate } from "@/src/domain/calendarDate";
import type { ReviewCard, WordSnapshot } from "@/src/domain/review/types";
import { MATURE_CARD, NEW_CARD } from "@/test/fixtures/reviewCards";

import { chooseFile, downloadBackup, openBackupScreen } from "./backupSteps";

const WEEK_MS = 7 * 86_400_000;
/** No lesson uses this word, so it has no example sentence. */
const DICTIONARY_WORD = {
  id: "氫氣-hing1hei3",
  hanzi: "氫氣",
  jyutping: "hing1 hei3",
  english: "hydrogen",
};

function createCard(
  { id, hanzi, jyutping, english }: WordSnapshot,
  baseCard: ReviewCard,
): ReviewCard {
  return { ...baseCard, wordId: id, hanzi, jyutping, english };
}

/** Both offsets are relative to the current time. */
function createDates(
  creationOffsetMs: number,
  dueOffsetMs: number,
): Pick<ReviewCard, "createdAt" | "dueDate"> {
  return {
    createdAt: new Date(Date.now() + creationOffsetMs).toISOString(),
    dueDate: toCalendarDate(new Date(Date.now() + dueOffsetMs)),
  };
}

/** Returns a due card with the longest gloss, a new card, and every most-used word due in a week. */
async function createFullDeck(): Promise<ReviewCard[]> {
  const database = await openDatabaseFile(CONTENT_DATABASE_PATH);
  const mostUsedWords = await createWordRepository(database).listMostUsedWords(
    Number.MAX_SAFE_INTEGER,
    [],
  );
  const [longestGlossWord] = await database.queryRows<WordSnapshot>(
    "SELECT * FROM word WHERE most_used_rank IS NULL ORDER BY length(english) DESC LIMIT 1",
  );
  const scheduledCard = { ...MATURE_CARD, ...createDates(-2 * WEEK_MS, WEEK_MS) };
  return [
    createCard(longestGlossWord, { ...MATURE_CARD, ...createDates(-WEEK_MS, 0) }),
    createCard(DICTIONARY_WORD, { ...NEW_CARD, ...createDates(0, 0) }),
    ...mostUsedWords.map((word) => createCard(word, scheduledCard)),
  ];
}

async function restoreFullDeck(driver: SceneDriver): Promise<void> {
  await driver.returnToTabs();
  await openBackupScreen(driver);
  const backup = JSON.parse(await downloadBackup(driver));
  backup.records.reviewCards = await createFullDeck();
  await chooseFile(driver, JSON.stringify(backup));
  await driver.pressControl("Restore");
  await driver.pressControl("Done");
  await driver.returnToTabs();
}

/** Captures Review with every most-used word saved. Requires the Practice tab to be selected. */
export async function captureFullDeck(driver: SceneDriver): Promise<void> {
  const { pressControl, captureScreen, waitForText, changeScenario, scrollToEnd } = driver;
  await restoreFullDeck(driver);
  await pressControl(/^Review: /);
  await pressControl("English");
  await captureScreen("review-all-saved");

  await pressControl(/^Saved words/);
  await waitForText(DICTIONARY_WORD.english);
  await captureScreen("review-saved-words-badges");
  await changeScenario({ userDatabase: "failing" });
  await scrollToEnd();
  await waitForText("Older words didn’t load");
  await scrollToEnd();
  await captureScreen("review-saved-words-page-error");
  await changeScenario({ userDatabase: "available" });
  await pressControl("Back");

  await pressControl("Start review");
  await waitForText("How do you say it in Cantonese?");
  await captureScreen("review-prompt-long-english");
  await pressControl("Show answer");
  await captureScreen("review-answer-long-english");
  await pressControl(/^Easy, /);
  await waitForText("I already know this");
  await captureScreen("review-no-example");
  await pressControl("I already know this");
  await pressControl("Done");
  await captureScreen("review-all-saved-caught-up");
}
