import { screen } from "@testing-library/react-native";
import noop from "lodash/noop";

import { changeAppState, pressControl } from "@/test/support/appDriver";
import { setWritesFailing } from "@/test/support/createTestPlatform";
import { countRows } from "@/test/support/insertRecords";
import {
  answerQuestion,
  completeSession,
  listChoiceTones,
  openExercise,
} from "@/test/support/toneSessionDriver";

describe("without a Cantonese voice", () => {
  const openWithoutVoice = () =>
    openExercise("Tone Practice", ({ speaker }) => (speaker.availability = "missing"));

  test("the installation steps are offered instead of a question", async () => {
    await openWithoutVoice();
    expect(listChoiceTones()).toEqual([]);

    await pressControl("How to install it");

    expect(screen.getByText("Install a Cantonese voice")).toBeOnTheScreen();
  });

  test("the first question plays once a voice is installed", async () => {
    const { speaker } = await openWithoutVoice();

    speaker.availability = "available";
    await changeAppState("active");

    expect(screen.getByText("Question 1 of 10")).toBeOnTheScreen();
    expect(speaker.utterances).toHaveLength(1);
  });
});

test("a question that fails to play has no choices until a retry plays it", async () => {
  const platform = await openExercise("Tone Practice");
  await answerQuestion(platform);
  platform.speaker.isFailing = true;
  await pressControl("Next");
  expect(listChoiceTones()).toEqual([]);

  platform.speaker.isFailing = false;
  await pressControl("Try again");

  expect(screen.getByText("Question 2 of 10")).toBeOnTheScreen();
  expect(platform.speaker.utterances).toHaveLength(2);
});

test("a question that fails to play is reported without a toast", async () => {
  await openExercise("Tone Practice", ({ speaker }) => (speaker.isFailing = true));

  expect(screen.getByText("The question didn’t play")).toBeOnTheScreen();
  expect(screen.queryByTestId("toast")).toBeNull();
});

test("a failed replay of an answered question is reported in a toast", async () => {
  const platform = await openExercise("Tone Practice");
  await answerQuestion(platform);
  platform.speaker.isFailing = true;

  await pressControl("Play again");

  expect(screen.getByText("The Cantonese voice didn’t play.")).toBeOnTheScreen();
});

test("a save that fails after the session has closed is reported in a toast", async () => {
  const platform = await openExercise("Tone Practice");
  let releaseDatabase = noop;
  void platform.userDatabase.runTransaction(
    () => new Promise((resolve) => (releaseDatabase = resolve)),
  );
  void setWritesFailing(platform, true);
  await completeSession(platform);
  await pressControl("Done");

  releaseDatabase();

  expect(await screen.findByText("Couldn’t save your answers.")).toBeOnTheScreen();
});

describe("after a failed save", () => {
  async function completeUnsavedSession() {
    const platform = await openExercise("Tone Practice");
    await setWritesFailing(platform, true);
    await completeSession(platform);
    return platform;
  }

  test("the summary reports it without a toast", async () => {
    await completeUnsavedSession();

    expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
    expect(screen.queryByTestId("toast")).toBeNull();
  });

  test("Save again stores the session and removes the warning", async () => {
    const platform = await completeUnsavedSession();
    expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
    await setWritesFailing(platform, false);

    await pressControl("Save again");

    expect(await countRows(platform.userDatabase, "tone_attempt")).toBe(10);
    expect(screen.queryByText("Not saved yet")).toBeNull();
  });

  test("leaving the summary needs a confirmation", async () => {
    await completeUnsavedSession();

    await pressControl("Done");

    expect(screen.getByText("Leave this session?")).toBeOnTheScreen();
  });
});
