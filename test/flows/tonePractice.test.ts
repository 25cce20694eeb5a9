import { screen } from "@testing-library/react-native";

import { describeToneContrast } from "@/src/domain/tone-practice/describeToneContrast";
import {
  launchApp,
  pressControl,
  pressControlImmediately,
  pressControlTwice,
  pressInOneBatch,
  sendEvent,
} from "@/test/support/appDriver";
import { countRows } from "@/test/support/insertRecords";
import {
  advanceToLastQuestion,
  answerQuestion,
  completeSession,
  findSpokenWord,
  openExercise,
  pressChoice,
} from "@/test/support/toneSessionDriver";

describe("a question", () => {
  test("plays once by itself, and again on request", async () => {
    const { speaker } = await openExercise("Tone Practice");

    await pressControl("Play again");

    expect(speaker.utterances).toEqual([speaker.utterances[0], speaker.utterances[0]]);
  });

  test("shows its character only after the answer", async () => {
    const platform = await openExercise("Tone Practice");
    const { hanzi } = await findSpokenWord(platform);
    expect(screen.queryByText(hanzi)).toBeNull();

    await answerQuestion(platform);

    expect(screen.getByText(hanzi)).toBeOnTheScreen();
  });

  test("cannot be skipped", async () => {
    await openExercise("Tone Practice");

    expect(screen.getByLabelText("Next")).toBeDisabled();
  });

  test("confirms a correct answer", async () => {
    const platform = await openExercise("Tone Practice");

    const { target } = await answerQuestion(platform);

    expect(screen.getByText(`Yes, tone ${target.tone}`)).toBeOnTheScreen();
    expect(platform.device.playHaptic).toHaveBeenLastCalledWith("success");
  });

  test("marks and contrasts both tones after an incorrect answer", async () => {
    const platform = await openExercise("Tone Practice");

    const { target, chosenTone } = await answerQuestion(platform, { isCorrect: false });

    const contrast = describeToneContrast(target.tone, chosenTone);
    expect(screen.getByText(contrast, { exact: false })).toBeOnTheScreen();
    expect(screen.getByTestId(`choice-${target.tone}`)).toHaveAccessibleName(/right answer$/);
    expect(screen.getByTestId(`choice-${chosenTone}`)).toHaveAccessibleName(/wrong$/);
  });

  test("compares tones on si after the answer, without changing the answer", async () => {
    const platform = await openExercise("Tone Practice");
    const { target } = await answerQuestion(platform);

    await pressChoice(2);
    await pressChoice(5);

    expect(platform.speaker.utterances.map(({ text }) => text)).toEqual([target.hanzi, "史", "市"]);
    expect(screen.getByText(`Yes, tone ${target.tone}`)).toBeOnTheScreen();
  });
});

describe("a session", () => {
  test("closes without a confirmation before the first answer, and stops its audio", async () => {
    const { speaker } = await openExercise("Tone Practice");

    await pressControl("Close");

    expect(screen.getByText("Tones you hear correctly")).toBeOnTheScreen();
    expect(speaker.isSpeaking).toBe(false);
  });

  test("is saved by its last answer, before the summary opens", async () => {
    const platform = await openExercise("Tone Practice");
    await advanceToLastQuestion(platform);
    expect(await countRows(platform.userDatabase, "tone_attempt")).toBe(0);

    await answerQuestion(platform);

    expect(await countRows(platform.userDatabase, "tone_attempt")).toBe(10);
  });

  test("advances the Tones step by the numbers answered correctly", async () => {
    const platform = await launchApp();
    await pressControl("Step 2, Tones, 0%");

    await completeSession(platform, { mistakeCount: 1 });
    await pressControl("Done");

    expect(screen.getByLabelText("Step 2, Tones, 75%")).toBeOnTheScreen();
  });

  test("ends on a summary whose ten answers play when pressed", async () => {
    const platform = await openExercise("Tone Practice");
    await completeSession(platform);
    const questionUtterances = platform.speaker.utterances.splice(0);

    for (const row of screen.getAllByTestId("summary-answer")) await sendEvent(row, "press");

    expect(platform.speaker.utterances).toEqual(questionUtterances);
  });

  test("is followed by a separate session after Go again", async () => {
    const platform = await openExercise("Tone Practice");
    await completeSession(platform);

    await pressControl("Go again");
    await completeSession(platform);

    const sessions = await platform.userDatabase.queryRows(
      "SELECT count(*) AS attemptCount FROM tone_attempt GROUP BY session_id",
    );
    expect(sessions).toEqual([{ attemptCount: 10 }, { attemptCount: 10 }]);
  });
});

describe("a double tap", () => {
  test("on the last question saves the first choice in one transaction", async () => {
    const platform = await openExercise("Tone Practice", ({ userDatabase }) =>
      jest.spyOn(userDatabase, "runTransaction"),
    );
    await advanceToLastQuestion(platform);
    jest.mocked(platform.userDatabase.runTransaction).mockClear();

    await pressInOneBatch([screen.getByTestId("choice-1"), screen.getByTestId("choice-2")]);

    const lastAttempts = await platform.userDatabase.queryRows(
      "SELECT chosen_tone FROM tone_attempt WHERE question_index >= 9",
    );
    expect(lastAttempts).toEqual([{ chosen_tone: 1 }]);
    expect(platform.userDatabase.runTransaction).toHaveBeenCalledTimes(1);
  });

  test("on Next advances by one question", async () => {
    await answerQuestion(await openExercise("Tone Practice"));

    await pressControlTwice("Next");

    expect(screen.getByText("Question 2 of 10")).toBeOnTheScreen();
  });

  test("on See results does not dismiss the summary", async () => {
    const platform = await openExercise("Tone Practice");
    await advanceToLastQuestion(platform);
    await answerQuestion(platform);

    await pressControl("See results");
    await pressControlImmediately("Go again");

    expect(screen.getByText("10 of 10 correct")).toBeOnTheScreen();
  });
});
