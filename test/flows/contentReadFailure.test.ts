import { screen } from "@testing-library/react-native";

import {
  launchApp,
  openCategory,
  pressControl,
  searchFor,
  sendEvent,
} from "@/test/support/appDriver";
import { DICTIONARY_ERROR_TITLE, readTextAloud } from "@/test/support/dictionaryDriver";

/** Returns a function that runs `action` while every content read fails, then presses Retry. */
async function launchWithReadFailures() {
  let isFailing = false;
  await launchApp(({ databases }) => {
    const { openReadOnlyDatabase } = databases;
    databases.openReadOnlyDatabase = async (path) => {
      const database = await openReadOnlyDatabase(path);
      return {
        ...database,
        queryRows: (sql, parameters) =>
          isFailing
            ? Promise.reject(new Error("disk I/O error"))
            : database.queryRows(sql, parameters),
      };
    };
  });

  return async (action: () => Promise<void>) => {
    isFailing = true;
    await action();
    isFailing = false;
    await pressControl("Retry");
  };
}

test("Retry loads a list that had failed", async () => {
  const failAndRetryAction = await launchWithReadFailures();

  await failAndRetryAction(() => openCategory("Dialogues"));

  expect(screen.getAllByTestId("item-row")[0]).toBeOnTheScreen();
  expect(screen.getByLabelText("All topics")).toBeOnTheScreen();
});

test("Retry loads a lesson that had failed", async () => {
  const failAndRetryAction = await launchWithReadFailures();
  await openCategory("Dialogues");

  await failAndRetryAction(() => sendEvent(screen.getAllByTestId("item-row")[0], "press"));

  expect(screen.getByTestId("line-0")).toBeOnTheScreen();
});

test("one Retry after a failed search finds both words and lessons", async () => {
  const failAndRetryAction = await launchWithReadFailures();
  await pressControl("Search");

  await failAndRetryAction(() => searchFor("唔該"));

  expect(screen.getAllByLabelText(/^(Words|Lessons) · [1-9]/)).toHaveLength(2);
  expect(screen.queryByText(DICTIONARY_ERROR_TITLE)).toBeNull();
});

test("one Retry after pasted text failed to load also reads the dictionary", async () => {
  const failAndRetryAction = await launchWithReadFailures();

  await failAndRetryAction(() => readTextAloud("鈾"));

  expect(screen.getByTestId("line-0")).toHaveTextContent(/^jau\d鈾$/);
});
