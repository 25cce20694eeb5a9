import { act, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";

import { decodeWav } from "@/scripts/eval/tones/decodeWav";
import { MAX_RECORDING_MS } from "@/src/services/speaking/recordSpeech";
import { joinSignals, synthesizeSilence, synthesizeTone } from "@/test/audio/synthesize";
import { UTTERANCE_DURATION_MS } from "@/test/fakes/fakeSpeaker";
import {
  advanceTime,
  launchApp,
  openCategory,
  pressControl,
  restartApp,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import {
  finishCapture,
  listCoachAttempts,
  recordSignal,
  startCapture,
} from "@/test/support/captureDriver";
import { listRecordingFiles } from "@/test/support/createTestPlatform";
import { practiseDialogue, practiseText } from "@/test/support/speakingDriver";

const THREE_SYLLABLES = joinSignals(synthesizeTone(5), synthesizeTone(2), synthesizeTone(3));

async function openRecordAndCompare({ hasVoice = true, openPractice = practiseDialogue } = {}) {
  const platform = await launchApp(({ recognizer, speaker }) => {
    recognizer.isAvailable = async () => false;
    speaker.availability = hasVoice ? "available" : "missing";
  });
  await openPractice();
  await pressControl("Record and compare");
  return platform;
}

test("the chart shows the tones of the line", async () => {
  const { segments } = await loadBuiltItem({ category: "dialogue" });

  await openRecordAndCompare();

  const expectedTones = segments[0].jyutping.match(/\d/g)!.join(", ");
  expect(screen.getByLabelText(`Tones ${expectedTones}`)).toBeOnTheScreen();
});

test("the pitch of each syllable is drawn live, without a voice set-up", async () => {
  await startCapture(await openRecordAndCompare(), THREE_SYLLABLES);

  expect(screen.getAllByTestId("pitch-trace")).toHaveLength(3);
});

describe("while a long line is being recorded", () => {
  const LONG_TEXT = "我想買兩個蛋撻".repeat(4);
  const LINE_HEIGHT = 1000;

  async function speakLongLine(speechMs: number) {
    const platform = await openRecordAndCompare({ openPractice: () => practiseText(LONG_TEXT) });
    await sendEvent(screen.getByLabelText(LONG_TEXT), "layout", {
      nativeEvent: { layout: { y: 0, height: LINE_HEIGHT } },
    });
    const speech = synthesizeTone(3, { durationMs: speechMs });
    await startCapture(platform, joinSignals(synthesizeSilence(3000), speech));
  }

  test.each([
    [0, 0],
    [4500, 200],
    [9000, 500],
  ])("%i ms of speech after a pause scrolls to offset %i", async (speechMs, expectedOffset) => {
    await speakLongLine(speechMs);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: expect.closeTo(expectedOffset, -2) }),
    );
  });

  test("the live pitch replaces the chart", async () => {
    await speakLongLine(1000);

    expect(screen.getByTestId("pitch-trace")).toBeOnTheScreen();
    expect(screen.queryByText("The tones")).toBeNull();
  });
});

describe("on a short screen", () => {
  const defaultWindow = Dimensions.get("window");
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test("the live pitch replaces the chart while recording", async () => {
    await startCapture(await openRecordAndCompare(), THREE_SYLLABLES);

    expect(screen.getAllByTestId("pitch-trace")).toHaveLength(3);
    expect(screen.queryByText("The tones")).toBeNull();
  });

  test("a long line hides its English only while it is being recorded", async () => {
    const { segments } = await loadBuiltItem({ category: "dialogue", level: 3 });
    const [{ hanzi, english }] = segments;
    const platform = await openRecordAndCompare({
      async openPractice() {
        await openCategory("Dialogues");
        await pressControl("Level 3");
        await sendEvent(screen.getAllByTestId("item-row")[0], "press");
        await pressControl("Practise speaking");
      },
    });

    await startCapture(platform, THREE_SYLLABLES);
    expect(screen.getByLabelText(hanzi)).toBeOnTheScreen();
    expect(screen.queryByText(english)).toBeNull();

    await finishCapture();
    expect(screen.getByText(english)).toBeOnTheScreen();
  });

  test("the chart returns after the recording", async () => {
    await recordSignal(await openRecordAndCompare(), THREE_SYLLABLES);

    expect(screen.getByText("The tones")).toBeOnTheScreen();
  });
});

test("the recording plays after the model voice, and again with Play both", async () => {
  const platform = await openRecordAndCompare();
  const { speaker, audioPlayer } = platform;

  await recordSignal(platform, THREE_SYLLABLES);
  expect(speaker.isSpeaking).toBe(true);
  expect(audioPlayer.playFile).not.toHaveBeenCalled();

  await advanceTime(UTTERANCE_DURATION_MS);
  await pressControl("Play both");
  await advanceTime(UTTERANCE_DURATION_MS);
  expect(speaker.utterances).toHaveLength(2);
  expect(audioPlayer.playFile).toHaveBeenCalledTimes(2);
});

test("without a model voice, the whole recording plays alone", async () => {
  const platform = await openRecordAndCompare({ hasVoice: false });
  const writeBytes = jest.spyOn(platform.files, "writeBytes");

  await recordSignal(platform, THREE_SYLLABLES);

  const [path, bytes] = writeBytes.mock.lastCall!;
  expect(platform.audioPlayer.playFile).toHaveBeenCalledWith(path, expect.anything());
  expect(decodeWav(Buffer.from(bytes)).samples).toHaveLength(THREE_SYLLABLES.length);
  expect(screen.queryByLabelText("Play both")).toBeNull();
});

test("the recording still plays when the model voice fails", async () => {
  const platform = await openRecordAndCompare();
  platform.speaker.isFailing = true;

  await recordSignal(platform, THREE_SYLLABLES);

  expect(platform.audioPlayer.playFile).toHaveBeenCalledTimes(1);
});

test("a comparison leaves no attempt and no file", async () => {
  const platform = await openRecordAndCompare();

  await recordSignal(platform, THREE_SYLLABLES);
  await advanceTime(UTTERANCE_DURATION_MS);

  expect(await platform.userDatabase.queryRows("SELECT * FROM speaking_attempt")).toEqual([]);
  expect(await listCoachAttempts(platform)).toEqual([]);
  expect(await listRecordingFiles(platform)).toEqual([]);
});

test("a file left by termination during playback is deleted at the next launch", async () => {
  const platform = await openRecordAndCompare({ hasVoice: false });
  platform.audioPlayer.playFile.mockReturnValue(new Promise(() => {}));
  await recordSignal(platform, THREE_SYLLABLES);
  expect(await listRecordingFiles(platform)).toHaveLength(1);

  await restartApp(platform);

  expect(await listRecordingFiles(platform)).toEqual([]);
});

test("a full disk reports the failed playback and keeps the chart", async () => {
  const platform = await openRecordAndCompare({ hasVoice: false });
  jest.spyOn(platform.files, "writeBytes").mockRejectedValue(new Error("ENOSPC"));

  await recordSignal(platform, THREE_SYLLABLES);

  expect(screen.getByText("Your recording couldn’t be played.")).toBeOnTheScreen();
  expect(screen.getAllByTestId("pitch-trace")).toHaveLength(3);
});

test("the recording ends by itself after 15 seconds", async () => {
  const platform = await openRecordAndCompare();
  await startCapture(platform, THREE_SYLLABLES);

  await advanceTime(MAX_RECORDING_MS - 500);
  expect(screen.getByText("0:14 / 0:15")).toBeOnTheScreen();

  await advanceTime(500);
  expect(platform.microphone.isCapturing).toBe(false);
  expect(screen.getByLabelText("Play both")).toBeOnTheScreen();
});

test("silence is explained and not played back", async () => {
  const platform = await openRecordAndCompare({ hasVoice: false });

  await recordSignal(platform, synthesizeSilence(1000));

  expect(screen.getByText("We didn’t hear a voice")).toBeOnTheScreen();
  expect(platform.audioPlayer.playFile).not.toHaveBeenCalled();
});

test("a permission revoked after the screen opened offers Open Settings", async () => {
  const platform = await openRecordAndCompare();
  platform.microphone.permission = "denied";
  await startCapture(platform, THREE_SYLLABLES);

  await pressControl("Open Settings");

  expect(platform.device.openAppSettings).toHaveBeenCalledTimes(1);
});

test("Next line stops the comparison and clears the chart", async () => {
  const platform = await openRecordAndCompare();
  await recordSignal(platform, THREE_SYLLABLES);

  await pressControl("Next line");
  await advanceTime(UTTERANCE_DURATION_MS);

  expect(screen.getByLabelText(/^Line 2 of /)).toBeOnTheScreen();
  expect(screen.queryByTestId("pitch-trace")).toBeNull();
  expect(platform.audioPlayer.playFile).not.toHaveBeenCalled();
});
