import { screen } from "@testing-library/react-native";

import {
  launchApp,
  openItem,
  pressControl,
  pressControlImmediately,
  restartApp,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem, openBuiltContent } from "@/test/support/builtContent";
import { setWritesFailing } from "@/test/support/createTestPlatform";
import { pressWord, readTextAloud } from "@/test/support/dictionaryDriver";
import {
  launchWithCards,
  listStoredCards,
  loadMostUsedWords,
  openReview,
  startSessionFromHome,
} from "@/test/support/reviewDriver";

async function openWordSheet(text: string) {
  await readTextAloud(text);
  await pressWord(text);
}

async function openSavedWords() {
  await openReview();
  await pressControl(/^Saved words/);
}

async function scrollToPageEnd() {
  await sendEvent(screen.getByTestId("saved-word-list"), "scroll", {
    nativeEvent: {
      contentOffset: { x: 0, y: 7600 },
      contentSize: { width: 390, height: 8000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
}

async function addItemWords() {
  await launchApp();
  await openItem("Most-used words");
  await pressControl("Add its words");
}

test("Learn 10 new words introduces the next most-used words before it asks any", async () => {
  const { platform } = await launchWithCards(3);
  const expectedWords = (await loadMostUsedWords(13)).slice(3);
  await openReview();

  await pressControl("Learn 10 new words");

  for (const { english } of expectedWords.slice(0, 5)) {
    expect(screen.getByLabelText(/^New word: /)).toHaveTextContent(english, { exact: false });
    await pressControl("Next");
  }
  expect(screen.getByLabelText("Show answer")).toBeVisible();
  expect(screen.getByText("10 words to go")).toBeVisible();
  expect(await listStoredCards(platform)).toHaveLength(13);
});

test("a new word that the learner already knows is scheduled without being asked", async () => {
  await launchApp();
  await openReview();
  await pressControl("Learn 10 new words");

  await pressControl("I already know this");
  await pressControl("Close");

  expect(screen.getByText("9 words due")).toBeVisible();
});

test("no new words are offered once every most-used word is saved", async () => {
  await launchWithCards(Number.MAX_SAFE_INTEGER);

  await openReview();

  expect(screen.getByLabelText("Start review")).toBeVisible();
  expect(screen.queryByLabelText(/^Learn /)).toBeNull();
});

test("Add its words saves a lesson's other words, and Undo removes only those", async () => {
  const { platform } = await launchWithCards(1);
  const item = await loadBuiltItem({ category: "mostUsed" });
  const itemWords = await (await openBuiltContent()).words.listItemWords(item.id);
  const originalCards = await listStoredCards(platform);
  await openItem("Most-used words");

  await pressControl("Add its words");

  expect(await listStoredCards(platform)).toHaveLength(itemWords.length);
  expect(screen.getByText(`${itemWords.length - 1} words added`)).toBeVisible();

  await pressControl("Undo");

  expect(await listStoredCards(platform)).toEqual(originalCards);
});

test("Add its words shows no toast over Go to review", async () => {
  await addItemWords();

  expect(screen.getByLabelText("Go to review")).toBeVisible();
  expect(screen.queryByTestId("toast")).toBeNull();
});

test("a double tap on Add its words does not undo it", async () => {
  await addItemWords();

  await pressControlImmediately("Undo");

  expect(screen.getByText(/^\d+ words added$/)).toBeVisible();
});

test("added words have no Undo after a visit to Review", async () => {
  await addItemWords();

  await pressControl("Go to review");
  await pressControl("Back");

  expect(screen.getByText("All its words are saved")).toBeVisible();
  expect(screen.queryByLabelText("Undo")).toBeNull();
});

test("the word sheet adds a word, and a second tap removes it", async () => {
  const platform = await launchApp();
  await openWordSheet("唔該");

  await pressControl("Add to review");

  expect(await listStoredCards(platform)).toMatchObject([{ wordId: "唔該-m4goi1" }]);

  await pressControl("In your review");

  expect(await listStoredCards(platform)).toEqual([]);
});

test("a word that only the dictionary lists is saved with its meaning and can be reviewed", async () => {
  const platform = await launchApp();
  await openWordSheet("氫氣");
  await pressControl("Add to review");

  await restartApp(platform);
  await startSessionFromHome();

  expect(await listStoredCards(platform)).toMatchObject([{ wordId: "氫氣-hing1hei3" }]);
  expect(screen.getByLabelText(/^New word: 氫氣, hing1 hei3, hydrogen/)).toBeVisible();
});

test("a word without a meaning is asked by its characters under the English prompt", async () => {
  await launchWithCards(1, { schedule: { wordId: "鱻-sin1", hanzi: "鱻", english: "" } });
  await openReview();
  await pressControl("English");

  await pressControl("Start review");

  expect(screen.getByText("鱻")).toBeVisible();
});

test("a failed add is reported and starts no session", async () => {
  const platform = await launchApp();
  await openReview();
  await setWritesFailing(platform, true);

  await pressControl("Learn 10 new words");

  expect(screen.getByText("Couldn’t update your saved words.")).toBeVisible();
  expect(screen.getByLabelText("Learn 10 new words")).toBeVisible();
});

test("removing the last saved word shows the empty state, and Undo restores its schedule", async () => {
  const { platform, words } = await launchWithCards(1, { schedule: { dueDate: "2027-01-20" } });
  const expectedCards = await listStoredCards(platform);
  await openSavedWords();

  await pressControl(`Remove ${words[0].hanzi}`);

  expect(screen.getByText("No saved words")).toBeVisible();

  await pressControl("Undo");

  expect(screen.getByText("In 12 days")).toBeVisible();
  expect(await listStoredCards(platform)).toEqual(expectedCards);
});

test("a saved word opens its word sheet", async () => {
  await launchWithCards(1);
  await openSavedWords();

  await sendEvent(screen.getByTestId("saved-word-row"), "press");

  expect(screen.getByLabelText("In your review")).toBeVisible();
});

test("the saved-word list loads further pages as it is scrolled", async () => {
  const { platform } = await launchWithCards(105);
  const lastCard = (await listStoredCards(platform)).at(-1)!;
  await openSavedWords();

  await scrollToPageEnd();

  expect(screen.getByLabelText(`Remove ${lastCard.hanzi}`)).toBeOnTheScreen();
});

test("a saved-word page that fails to load is reported and can be retried", async () => {
  const { platform } = await launchWithCards(105);
  const lastCard = (await listStoredCards(platform)).at(-1)!;
  await openSavedWords();
  await platform.userDatabase.runScript("ALTER TABLE review_card RENAME TO unreadable_card");
  await scrollToPageEnd();
  expect(screen.getByText("Older words didn’t load")).toBeOnTheScreen();
  await platform.userDatabase.runScript("ALTER TABLE unreadable_card RENAME TO review_card");

  await pressControl("Retry");

  expect(screen.getByLabelText(`Remove ${lastCard.hanzi}`)).toBeOnTheScreen();
  expect(screen.queryByText("Older words didn’t load")).toBeNull();
});
