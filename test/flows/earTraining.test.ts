import { screen } from "@testing-library/react-native";

import { removeTones } from "@/src/domain/jyutping/syllable";
import { launchApp, pressControl } from "@/test/support/appDriver";
import { insertToneSession } from "@/test/support/insertRecords";
import {
  answerQuestion,
  completeSession,
  findSpokenWord,
  listChoiceTones,
  openExercise,
  pressChoice,
} from "@/test/support/toneSessionDriver";

test("each choice plays the question's syllable in its own tone after the answer", async () => {
  const platform = await openExercise("Ear training");
  const { target } = await answerQuestion(platform);
  expect(listChoiceTones().length).toBeGreaterThan(1);

  for (const tone of listChoiceTones()) {
    await pressChoice(tone);

    expect((await findSpokenWord(platform)).jyutping).toBe(removeTones(target.jyutping) + tone);
  }
});

test("the choices have identical styles while the question plays", async () => {
  const { speaker } = await openExercise("Ear training");

  const styles = screen.getAllByTestId(/^choice-/).map(({ props }) => JSON.stringify(props.style));
  expect(speaker.isSpeaking).toBe(true);
  expect(new Set(styles).size).toBe(1);
});

test("a session appears in History as Ear training", async () => {
  await completeSession(await openExercise("Ear training"), { mistakeCount: 2 });

  await pressControl("Done");
  await pressControl("History");

  expect(screen.getByLabelText(/^Ear training, 8 of 10 correct/)).toBeOnTheScreen();
});

test("a stored confusion of tones 2 and 5 selects the target", async () => {
  const platform = await openExercise("Ear training", async (testPlatform) => {
    await insertToneSession(testPlatform.userDatabase);
    testPlatform.random = () => 0;
  });

  expect([2, 5]).toContain((await findSpokenWord(platform)).tone);
});

test("a failed read offers Retry", async () => {
  const { userDatabase } = await launchApp();
  await pressControl("Practice");
  await userDatabase.runScript("ALTER TABLE tone_attempt RENAME TO renamed_table");
  await pressControl("Ear training");
  await userDatabase.runScript("ALTER TABLE renamed_table RENAME TO tone_attempt");

  await pressControl("Retry");

  expect(screen.getByText("Which word did you hear?")).toBeOnTheScreen();
});
