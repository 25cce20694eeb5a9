import { screen } from "@testing-library/react-native";

import {
  launchApp,
  pressControl,
  pressControlImmediately,
  pressControlTwice,
  sendEvent,
} from "@/test/support/appDriver";
import {
  openDrill,
  openToneCoach,
  recordTones,
  seedVoiceProfile,
} from "@/test/support/captureDriver";
import type { TestPlatform } from "@/test/support/createTestPlatform";

/** Shadows the content database's `tone_set` table with an empty one. */
function removeToneSets({ databases }: TestPlatform) {
  const { openReadOnlyDatabase } = databases;
  databases.openReadOnlyDatabase = async (path) => {
    const database = await openReadOnlyDatabase(path);
    await database.runScript('CREATE TEMP TABLE tone_set (syllable, words, "order")');
    return database;
  };
}

test("a failing model voice is not autoplayed for the next word", async () => {
  const { speaker } = await openDrill("Tone 2", (platform) => (platform.speaker.isFailing = true));
  const speakText = jest.spyOn(speaker, "speakText");

  await pressControl("Next word");

  expect(speakText).not.toHaveBeenCalled();
});

test("the next word of a pair has the other tone and an empty chart", async () => {
  await recordTones(await openDrill("2 and 5"), 2);

  await pressControl("Next word");

  expect(screen.getByLabelText("Target pitch: from 2 to 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("My recording")).toBeDisabled();
});

test("the summary counts each matched word once, and offers more words", async () => {
  const platform = await openDrill();
  await recordTones(platform, 2, 2);
  for (let wordIndex = 1; wordIndex < 6; wordIndex++) await pressControl("Next word");
  await recordTones(platform, 5);

  await pressControl("Done");
  expect(screen.getByText("1 of 6 correct")).toBeOnTheScreen();

  await pressControl("Go again");
  expect(screen.getByLabelText("Word 1 of 6")).toBeOnTheScreen();
});

test("a word in the summary speaks when pressed", async () => {
  const { speaker } = await openDrill();
  for (let wordIndex = 1; wordIndex < 6; wordIndex++) await pressControl("Next word");
  await pressControl("Done");
  const [firstUtterance] = speaker.utterances.splice(0);

  await sendEvent(screen.getAllByLabelText(/Needs practice$/)[0], "press");

  expect(speaker.utterances).toEqual([firstUtterance]);
});

test("Go back leaves a drill that has no words", async () => {
  await openDrill("Tone 2", removeToneSets);

  await pressControl("Go back");

  expect(screen.getByText("Practise one tone")).toBeOnTheScreen();
});

test("a double tap on a drill opens it once", async () => {
  await launchApp(seedVoiceProfile);
  await openToneCoach();

  await pressControlTwice(/^Tone 2, /);
  await pressControl("Back");

  expect(screen.getByText("Practise one tone")).toBeOnTheScreen();
});

test("a double tap on Next word advances by one word", async () => {
  await openDrill();

  await pressControl("Next word");
  await pressControlImmediately("Next word");

  expect(screen.getByLabelText(/^Word 2 of /)).toBeOnTheScreen();
});
