import { screen } from "@testing-library/react-native";

import { MAX_WORD_CAPTURE_MS } from "@/src/domain/tone-coach/assessTone";
import { RELEASE_DELAY_MS } from "@/src/services/audio/captureVoice";
import {
  synthesizeHum,
  synthesizeNoise,
  synthesizeSilence,
  synthesizeTone,
  synthesizeUtterance,
  synthesizeVoice,
} from "@/test/audio/synthesize";
import { advanceTime, changeAppState, pressControl } from "@/test/support/appDriver";
import {
  listCoachAttempts,
  loadVoiceProfile,
  openDrill,
  recordSignal,
  recordTones,
  startCapture,
} from "@/test/support/captureDriver";
import { listRecordingFiles, setWritesFailing } from "@/test/support/createTestPlatform";

const BETWEEN_2_AND_5 = synthesizeUtterance([-1.45, -2.35, -1.85, -0.1, 1.7]);
const UNLIKE_ANY_TONE = synthesizeUtterance([6, 5, -5, -6, 6]);

test("the contour is drawn over the target while the button is held", async () => {
  await startCapture(await openDrill(), synthesizeTone(5));

  expect(
    screen.getByLabelText("Target pitch: from 2 to 5. Your pitch: from 2 to 3"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Finish higher")).toBeNull();
});

test.each([
  ["Tone 2", "That’s tone 2", /heard a high rising tone/, synthesizeTone(2)],
  ["Tone 2", "Finish higher", /closer to tone 5/, synthesizeTone(5)],
  ["Tone 2", "Start lower", /closer to tone 1/, synthesizeTone(1)],
  ["Tone 2", "Start lower", /match any tone/, UNLIKE_ANY_TONE],
  ["Tone 3", "Keep it level", /closer to tone 2/, synthesizeTone(2)],
  ["Tone 5", "Finish lower", /between 2 and 5/, BETWEEN_2_AND_5],
  ["Tone 6", "Say it lower", /closer to tone 3/, synthesizeTone(3)],
])("the %s drill says “%s” with %s", async (drillTitle, expectedTitle, expectedMessage, signal) => {
  await recordSignal(await openDrill(drillTitle), signal);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ["silence", "We didn’t hear a voice", synthesizeSilence(1000)],
  ["mains hum", "We didn’t hear a voice", synthesizeHum(100, 1000)],
  ["noise", "We didn’t hear a voice", synthesizeNoise(1000)],
  ["a tap", "Keep holding the button", synthesizeVoice([-2, -1], { durationMs: 300 })],
])("%s gets no verdict and saves no attempt", async (_name, expectedTitle, signal) => {
  const platform = await openDrill();

  await recordSignal(platform, signal);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByTestId("pitch-trace")).toBeNull();
  expect(await listCoachAttempts(platform)).toEqual([]);
});

test("every kind of verdict appears in History", async () => {
  const platform = await openDrill();
  await recordTones(platform, 2);
  await recordSignal(platform, BETWEEN_2_AND_5);
  await recordSignal(platform, UNLIKE_ANY_TONE);

  await pressControl("Back");
  await pressControl("Back");
  await pressControl("History");

  expect(screen.getByText("Sounded like tone 2")).toBeOnTheScreen();
  expect(screen.getByText("Between tones 2 and 5")).toBeOnTheScreen();
  expect(screen.getByText("Didn’t match any tone")).toBeOnTheScreen();
});

test("the stored profile follows a voice that has drifted upwards", async () => {
  const platform = await openDrill();
  const oldProfile = await loadVoiceProfile(platform);

  await recordSignal(platform, synthesizeTone(2, { centerHz: 220 }));

  expect((await loadVoiceProfile(platform))!.centerSemitones).toBeGreaterThan(
    oldProfile!.centerSemitones,
  );
});

test("Retry saves every verdict whose save failed", async () => {
  const platform = await openDrill();
  await setWritesFailing(platform, true);
  await recordTones(platform, 5, 2);

  await setWritesFailing(platform, false);
  await pressControl("Retry");

  expect(await listCoachAttempts(platform)).toMatchObject([{ heard_tone: 5 }, { heard_tone: 2 }]);
});

test("both voices can be played after a verdict, and no file remains", async () => {
  const platform = await openDrill();
  await recordTones(platform, 2);

  await pressControl("Listen");
  await pressControl("My recording");

  const [autoplayedUtterance, repeatedUtterance] = platform.speaker.utterances;
  expect(repeatedUtterance.text).toBe(autoplayedUtterance.text);
  expect(platform.audioPlayer.playFile).toHaveBeenCalledTimes(1);
  expect(await listRecordingFiles(platform)).toEqual([]);
});

test("a recording that is never released gets its verdict at the time limit", async () => {
  await startCapture(await openDrill(), synthesizeTone(2));

  await advanceTime(MAX_WORD_CAPTURE_MS);

  expect(screen.getByText("That’s tone 2")).toBeOnTheScreen();
});

test.each([
  ["the screen", () => pressControl("Back")],
  ["the app", () => changeAppState("background")],
])(
  "leaving %s while recording releases the microphone and saves nothing",
  async (_name, interruptCapture) => {
    const platform = await openDrill();
    await startCapture(platform, synthesizeTone(2));

    await interruptCapture();

    expect(platform.microphone.isCapturing).toBe(false);
    expect(await listCoachAttempts(platform)).toEqual([]);
  },
);

test("a microphone failure is explained, and the next recording works", async () => {
  const platform = await openDrill();

  await startCapture(platform, "failed");
  expect(screen.getByText("That didn’t record")).toBeOnTheScreen();

  await recordTones(platform, 2);
  expect(screen.getByText("That’s tone 2")).toBeOnTheScreen();
});

test("with a screen reader, taps start and stop the recording", async () => {
  const platform = await openDrill("Tone 2", ({ device }) => (device.isScreenReaderEnabled = true));
  platform.microphone.queueTones(2);

  await pressControl("Tap to record");
  await pressControl("Tap to check");
  await advanceTime(RELEASE_DELAY_MS);

  expect(screen.getByText("That’s tone 2")).toBeOnTheScreen();
});
