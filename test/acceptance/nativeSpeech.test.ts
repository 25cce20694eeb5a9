import { screen } from "@testing-library/react-native";

import { getSpeechText } from "@/src/domain/content/speechText";
import {
  CANTONESE_VOICE,
  createVoice,
  nativeSpeech,
  OTHER_VOICES,
} from "@/test/native/support/scriptedSpeech";
import { advanceTime, changeAppState, openItem, pressControl } from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { countRows } from "@/test/support/insertRecords";
import { launchWithNativeAudio } from "@/test/support/nativeAudioDriver";

const ADAPTER_TIMEOUT_MS = 5000;
const WHOLE_ITEM_MS = 60_000;
const HELP_TITLE = "Install a Cantonese voice";
const BANNER_TITLE = "No Cantonese voice on this phone";

async function playDialogue(durationMs: number) {
  const platform = await launchWithNativeAudio();
  await openItem("Dialogues");
  await pressControl("Play all");
  await advanceTime(durationMs);
  return platform;
}

test("a voice installed while the app is in the background enables playback on return", async () => {
  nativeSpeech.voices = OTHER_VOICES;
  await launchWithNativeAudio();
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

  await changeAppState("background");
  nativeSpeech.voices = [...OTHER_VOICES, CANTONESE_VOICE];
  await changeAppState("active");

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  await openItem("Dialogues");
  await pressControl("Play all");
  expect(nativeSpeech.utterances).toHaveLength(1);
});

test("a voice listed only as yue-HK is named in every utterance", async () => {
  nativeSpeech.voices = [...OTHER_VOICES, createVoice("yue-hk-x-jar-local", "yue-HK")];

  await playDialogue(WHOLE_ITEM_MS);

  const voiceIdentifiers = new Set(nativeSpeech.utterances.map(({ options }) => options.voice));
  expect([...voiceIdentifiers]).toEqual(["yue-hk-x-jar-local"]);
});

test("the first utterance is audible with the silent switch on", async () => {
  await playDialogue(0);

  expect(nativeSpeech.utterances[0].isAudible).toBe(true);
});

test.each([
  ["never starts", "neverStarts"],
  ["is listed but not downloaded", "emitsError"],
] as const)(
  "a voice that %s offers help, re-enables Play all and records no progress",
  async (_description, playback) => {
    nativeSpeech.playback = playback;

    const { userDatabase } = await playDialogue(ADAPTER_TIMEOUT_MS);

    expect(screen.getByLabelText("Play all")).toBeEnabled();
    expect(await countRows(userDatabase, "played_segment")).toBe(0);
    await pressControl("Get help");
    expect(screen.getByText(HELP_TITLE)).toBeOnTheScreen();
  },
);

test("a voice query that never settles blocks no screen and does not count as a missing voice", async () => {
  nativeSpeech.voiceQuery = "hangs";
  await launchWithNativeAudio();
  expect(screen.getByLabelText(/^Dialogues, /)).toBeOnTheScreen();

  await advanceTime(ADAPTER_TIMEOUT_MS);

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  nativeSpeech.voiceQuery = "resolves";
  await openItem("Dialogues");
  await pressControl("Play all");
  expect(nativeSpeech.utterances).toHaveLength(1);
});

test("a stop that is reported as done starts no further line", async () => {
  const { userDatabase } = await playDialogue(100);

  await pressControl("Stop playback");
  await advanceTime(WHOLE_ITEM_MS);

  expect(nativeSpeech.utterances).toHaveLength(1);
  expect(await countRows(userDatabase, "played_segment")).toBe(0);
});

test("a stop that is reported as done on the last line does not mark the item studied", async () => {
  const { segments } = await loadBuiltItem({ category: "dialogue" });
  await playDialogue(0);
  while (nativeSpeech.utterances.length < segments.length) await advanceTime(200);

  await pressControl("Stop playback");
  await advanceTime(WHOLE_ITEM_MS);

  expect(screen.getByLabelText("Mark studied")).not.toBeChecked();
});

test("Play all stops after the last line and starts no other item", async () => {
  const { segments } = await loadBuiltItem({ category: "dialogue" });

  await playDialogue(WHOLE_ITEM_MS);

  expect(nativeSpeech.utterances.map(({ text }) => text)).toEqual(segments.map(getSpeechText));
  expect(screen.getByLabelText("Play all")).toBeOnTheScreen();
});

test("unmarking an item that playback marked studied lowers the step's percentage", async () => {
  await playDialogue(WHOLE_ITEM_MS);
  await pressControl("Back");
  await pressControl("Back");
  expect(screen.getByLabelText("Step 5, Speaking, 1%")).toBeOnTheScreen();

  await openItem("Dialogues");
  await pressControl("Studied");
  await pressControl("Back");
  await pressControl("Back");

  expect(screen.getByLabelText("Step 5, Speaking, 0%")).toBeOnTheScreen();
});
