import { screen } from "@testing-library/react-native";

import { getSpeechText } from "@/src/domain/content/speechText";
import { UTTERANCE_DURATION_MS } from "@/test/fakes/fakeSpeaker";
import {
  advanceTime,
  changeAppState,
  launchApp,
  openItem,
  pressControl,
  restartApp,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { listSpokenTexts } from "@/test/support/createTestPlatform";

const WHOLE_ITEM_MS = 60_000;

async function openDialogue() {
  const { segments } = await loadBuiltItem({ category: "dialogue" });
  const platform = await launchApp();
  await openItem("Dialogues");
  const getSpokenTexts = () => listSpokenTexts(platform);
  return { platform, getSpokenTexts, lineTexts: segments.map(getSpeechText) };
}

async function choosePlaybackOption(label: string) {
  await pressControl(/^Playback options/);
  await pressControl(label);
  await pressControl("Done");
}

test("Play all speaks each line once and stops at the end of the item", async () => {
  const { getSpokenTexts, lineTexts } = await openDialogue();

  await pressControl("Play all");
  await advanceTime(WHOLE_ITEM_MS);

  expect(getSpokenTexts()).toEqual(lineTexts);
});

test("Play all highlights the line being spoken", async () => {
  await openDialogue();

  await pressControl("Play all");
  await advanceTime(1.5 * UTTERANCE_DURATION_MS);

  expect(screen.getByTestId("line-0")).not.toBeSelected();
  expect(screen.getByTestId("line-1")).toBeSelected();
});

test("playing every line marks the item studied", async () => {
  await openDialogue();

  await pressControl("Play all");
  await advanceTime(WHOLE_ITEM_MS);

  expect(screen.getByLabelText("Studied")).toBeChecked();
});

test("unmarking a played item takes it out of the step's percentage", async () => {
  await openDialogue();
  await pressControl("Play all");
  await advanceTime(WHOLE_ITEM_MS);

  await pressControl("Studied");
  await pressControl("Back");
  await pressControl("Back");

  expect(screen.getByLabelText("Step 5, Speaking, 0%")).toBeOnTheScreen();
});

test("a line's play button speaks only that line", async () => {
  const { getSpokenTexts, lineTexts } = await openDialogue();

  await sendEvent(screen.getByLabelText("Play line 2", { includeHiddenElements: true }), "press");
  await advanceTime(WHOLE_ITEM_MS);

  expect(getSpokenTexts()).toEqual([lineTexts[1]]);
});

test.each([0.75, 1.25])("the speed option %s× sets the speech rate", async (rate) => {
  const { platform } = await openDialogue();

  await choosePlaybackOption(`${rate}×`);
  await pressControl("Play all");

  expect(platform.speaker.utterances).toMatchObject([{ rate }]);
});

test.each([
  ["the stop button", () => pressControl("Stop playback")],
  ["going back", () => pressControl("Back")],
  ["opening another screen", () => pressControl("Show large")],
  ["leaving the app", () => changeAppState("background")],
])("%s stops playback", async (_description, interruptPlayback) => {
  const { getSpokenTexts } = await openDialogue();
  await pressControl("Play all");

  await interruptPlayback();
  await advanceTime(WHOLE_ITEM_MS);

  expect(getSpokenTexts()).toHaveLength(1);
});

test("Repeat speaks the same line again and again", async () => {
  const { getSpokenTexts, lineTexts } = await openDialogue();

  await pressControl("Repeat");
  await advanceTime(4 * UTTERANCE_DURATION_MS);

  expect(getSpokenTexts()).toEqual([lineTexts[0], lineTexts[0], lineTexts[0]]);
});

test("the pause option waits after a line and prompts the learner", async () => {
  const { getSpokenTexts } = await openDialogue();
  await choosePlaybackOption("Pause after each line");

  await pressControl("Play all");
  await advanceTime(2.5 * UTTERANCE_DURATION_MS);

  expect(getSpokenTexts()).toHaveLength(1);
  expect(screen.getByText("Your turn: say it back")).toBeOnTheScreen();
});

test("the screen stays awake only while playing", async () => {
  const { platform } = await openDialogue();

  await pressControl("Play all");
  expect(platform.device.isKeptAwake).toBe(true);
  await advanceTime(WHOLE_ITEM_MS);

  expect(platform.device.isKeptAwake).toBe(false);
});

test("the continue card resumes at the last line after a restart", async () => {
  const { platform } = await openDialogue();
  await pressControl("Next line");
  await pressControl("Next line");

  await restartApp(platform);
  await pressControl(/^Continue.*Line 3 of/);

  expect(screen.getByTestId("line-2")).toBeSelected();
});
