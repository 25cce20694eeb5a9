import { screen } from "@testing-library/react-native";

import { addDays } from "@/src/domain/calendarDate";
import { MAX_SESSION_WORD_COUNT } from "@/src/domain/review/session";
import { MATURE_CARD } from "@/test/fixtures/reviewCards";
import {
  pressControl,
  pressControlImmediately,
  pressControlTwice,
  restartApp,
} from "@/test/support/appDriver";
import { openBuiltContent } from "@/test/support/builtContent";
import { listSpokenTexts, setWritesFailing } from "@/test/support/createTestPlatform";
import {
  answerQuestion,
  launchWithCards,
  listStoredCards,
  openReview,
  startSessionFromHome,
} from "@/test/support/reviewDriver";

async function startSession(cardCount: number, speakerState = {}) {
  const result = await launchWithCards(cardCount, {
    configurePlatform: ({ speaker }) => Object.assign(speaker, speakerState),
  });
  await startSessionFromHome();
  return { ...result, word: result.words[0] };
}

test("the sound prompt speaks the word and shows it only on request", async () => {
  const { platform, word } = await startSession(1);

  expect(listSpokenTexts(platform)).toEqual([word.speechText ?? word.hanzi]);
  expect(screen.queryByText(word.hanzi)).toBeNull();

  await pressControl("Show it in writing");

  expect(screen.getByText(word.jyutping)).toBeVisible();
  expect(screen.queryByText(word.english)).toBeNull();
});

test.each([
  ["Characters", "hanzi", "english"],
  ["English", "english", "hanzi"],
])(
  "the %s prompt survives a restart and gives only the %s",
  async (label, shownField, hiddenField) => {
    const { platform, words } = await launchWithCards(1);
    await openReview();
    await pressControl(label);

    await restartApp(platform);
    await startSessionFromHome();

    expect(screen.getByText(words[0][shownField])).toBeVisible();
    expect(screen.queryByText(words[0][hiddenField])).toBeNull();
    expect(screen.queryByText(words[0].jyutping)).toBeNull();
    expect(listSpokenTexts(platform)).toEqual([]);
  },
);

test.each([
  ["missing", { availability: "missing" }],
  ["failing", { isFailing: true }],
])("with a %s voice, the session runs on characters and Jyutping", async (_state, speakerState) => {
  const { words } = await startSession(2, speakerState);

  for (const { hanzi, jyutping } of words) {
    expect(screen.getByText(hanzi)).toBeVisible();
    expect(screen.getByText(jyutping)).toBeVisible();
    await answerQuestion("Good");
  }

  expect(screen.getByText("2 words reviewed")).toBeVisible();
});

test("the answer shows the word and a lesson sentence, and speaks each", async () => {
  const { platform, word } = await startSession(1);
  const [example] = await (await openBuiltContent()).words.listExampleSegments(word.id, 1);

  await pressControl("Show answer");
  await pressControl(/^In a lesson: /);

  for (const text of [word.hanzi, word.jyutping, word.english]) {
    expect(screen.getByLabelText(/^Answer: /)).toHaveTextContent(text, { exact: false });
  }
  expect(screen.getByText(example.english)).toBeVisible();
  expect(listSpokenTexts(platform).slice(1)).toEqual(
    [word, example].map(({ speechText, hanzi }) => speechText ?? hanzi),
  );
});

test.each(["Hard", "Good", "Easy"])(
  "%s stores the interval shown on its button",
  async (rating) => {
    const { platform } = await startSession(1);
    await pressControl("Show answer");
    const label = new RegExp(`^${rating}, next review: (\\d+) days$`);
    const dayCount = Number(label.exec(screen.getByLabelText(label).props.accessibilityLabel)![1]);
    expect(screen.getByText(`${dayCount} days`)).toBeVisible();

    await pressControl(label);

    expect(await listStoredCards(platform)).toMatchObject([
      { dueDate: addDays("2027-01-08", dayCount) },
    ]);
    expect(screen.getByText(`All caught up · Next review in ${dayCount} days`)).toBeVisible();
  },
);

test("a word rated Again returns in the session and is listed in the summary", async () => {
  const { word } = await startSession(2);
  await answerQuestion("Again");
  await answerQuestion("Good");
  expect(screen.getByText("1 word to go")).toBeVisible();

  await answerQuestion("Good");

  expect(screen.getByText("1 remembered first time")).toBeVisible();
  expect(screen.getByLabelText(`${word.hanzi}, ${word.jyutping}, ${word.english}`)).toBeVisible();
});

test("Undo steps back from the summary through every answer and restores the schedules", async () => {
  const { platform } = await startSession(2);
  const expectedCards = await listStoredCards(platform);
  await answerQuestion("Easy");
  await answerQuestion("Hard");

  await pressControl("Undo last answer");
  await pressControl("Undo last answer");

  expect(screen.getByText("2 words to go")).toBeVisible();
  expect(screen.queryByLabelText("Undo last answer")).toBeNull();
  expect(await listStoredCards(platform)).toEqual(expectedCards);
});

test("leaving midway keeps the answers so far, and a forgotten word stays due", async () => {
  await startSession(3);
  await answerQuestion("Good");
  await answerQuestion("Again");

  await pressControl("Close");

  expect(screen.getByText("2 words to review")).toBeVisible();
});

test("a double tap on a rating counts once", async () => {
  const { platform } = await startSession(1);
  await pressControl("Show answer");

  await pressControlTwice(/^Good, /);

  expect(await listStoredCards(platform)).toMatchObject([
    { reviewCount: MATURE_CARD.reviewCount + 1 },
  ]);
});

test("a double tap on Show answer does not rate the word", async () => {
  await startSession(1);

  await pressControl("Show answer");
  await pressControlImmediately(/^Good, /);

  expect(screen.getByLabelText(/^Answer: /)).toBeVisible();
});

test("a double tap on the last rating does not dismiss the summary", async () => {
  await startSession(1);

  await answerQuestion("Good");
  await pressControlImmediately("Done");

  expect(screen.getByText("1 word reviewed")).toBeVisible();
});

test("a failed write keeps the answer on screen, and Retry stores it", async () => {
  const { platform } = await startSession(1);
  await setWritesFailing(platform, true);
  await answerQuestion("Good");
  expect(screen.getByText("Couldn’t save your answer.")).toBeVisible();
  expect(screen.getByLabelText(/^Answer: /)).toBeVisible();

  await setWritesFailing(platform, false);
  await pressControl("Retry");

  expect(screen.getByText(/^All caught up/)).toBeVisible();
});

test("Retry does not overwrite a later answer", async () => {
  const { platform } = await startSession(1);
  await setWritesFailing(platform, true);
  await answerQuestion("Again");
  await setWritesFailing(platform, false);
  await pressControl(/^Good, /);
  const expectedCards = await listStoredCards(platform);

  await pressControl("Retry");

  expect(await listStoredCards(platform)).toEqual(expectedCards);
  expect(screen.getByText("1 word reviewed")).toBeVisible();
});

test("a session that fails to load offers Retry", async () => {
  const { platform } = await launchWithCards(1);
  await platform.userDatabase.runScript("ALTER TABLE review_card RENAME TO unavailable");
  await startSessionFromHome();
  await platform.userDatabase.runScript("ALTER TABLE unavailable RENAME TO review_card");

  await pressControl("Retry");

  expect(screen.getByText("1 word to go")).toBeVisible();
});

test("a backlog is split into sessions, and the summary offers the next", async () => {
  await startSession(MAX_SESSION_WORD_COUNT + 1);
  for (let index = 0; index < MAX_SESSION_WORD_COUNT; index++) await answerQuestion("Good");

  await pressControl("Keep going");

  expect(screen.getByText("1 word to go")).toBeVisible();
});
