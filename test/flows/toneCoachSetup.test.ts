import { screen } from "@testing-library/react-native";

import { TONES } from "@/src/domain/jyutping/tones";
import { synthesizeSilence, synthesizeTone } from "@/test/audio/synthesize";
import { launchApp, openItem, pressControl, restartApp, sendEvent } from "@/test/support/appDriver";
import {
  listCoachAttempts,
  loadVoiceProfile,
  openToneCoach,
  recordSignal,
  recordTones,
  seedVoiceProfile,
} from "@/test/support/captureDriver";

const FIRST_DRILL = /^Tone 1, /;

async function startSetup(configurePlatform?: Parameters<typeof launchApp>[0]) {
  const platform = await launchApp(configurePlatform);
  await openToneCoach();
  await pressControl("Start");
  return platform;
}

async function repeatSetup() {
  const platform = await launchApp(seedVoiceProfile);
  await openToneCoach();
  await pressControl("Set up your voice again");
  await pressControl("Start");
  return platform;
}

test("the set-up speaks six numbers, saves no attempt and then offers the drills", async () => {
  const platform = await startSetup();

  await recordTones(platform, ...TONES);
  await pressControl("Start practising");

  expect(platform.speaker.utterances.map(({ text }) => text).join("")).toBe("三九四零五二");
  expect(await listCoachAttempts(platform)).toEqual([]);
  expect(screen.getAllByLabelText(/^(Tone \d|2 and 5|3 and 6|4 and 6), /)).toHaveLength(9);
});

test("a finished set-up is not asked for again after a restart", async () => {
  const platform = await startSetup();
  await recordTones(platform, ...TONES);

  await restartApp(platform);
  await openToneCoach();

  expect(screen.getByLabelText(FIRST_DRILL)).toBeOnTheScreen();
});

test("a beginner who says every number on one tone can still be coached", async () => {
  const platform = await startSetup();
  await recordTones(platform, 3, 3, 3, 3, 3, 3);
  await pressControl("Start practising");

  await pressControl(FIRST_DRILL);
  await recordTones(platform, 1);

  expect(screen.getByText("That’s tone 1")).toBeOnTheScreen();
});

test("a silent recording asks for the same number again", async () => {
  const platform = await startSetup();

  await recordSignal(platform, synthesizeSilence(1000));

  expect(screen.getByText("We didn’t hear a voice")).toBeOnTheScreen();
  expect(screen.getByTestId("coached-word")).toHaveTextContent("三");
});

test("the set-up completes when one unheard number is skipped", async () => {
  const platform = await startSetup();

  await recordTones(platform, 1, 2, 3);
  await recordSignal(platform, synthesizeSilence(1000));
  await pressControl("Skip this one");
  await recordTones(platform, 5, 6);

  expect(await loadVoiceProfile(platform)).not.toBeNull();
});

test("a set-up with only two voiced numbers keeps the old profile and can be restarted", async () => {
  const platform = await repeatSetup();
  const oldProfile = await loadVoiceProfile(platform);

  await recordTones(platform, 1, 2);
  for (let skippedCount = 0; skippedCount < 4; skippedCount++) {
    await recordSignal(platform, synthesizeSilence(1000));
    await pressControl("Skip this one");
  }
  await pressControl("Start again");

  expect(await loadVoiceProfile(platform)).toEqual(oldProfile);
  expect(screen.getByTestId("coached-word")).toHaveTextContent("三");
});

test("repeating the set-up adapts the coach to a lower voice", async () => {
  const platform = await repeatSetup();
  for (const tone of TONES) await recordSignal(platform, synthesizeTone(tone, { centerHz: 130 }));
  await pressControl("Start practising");

  await pressControl(FIRST_DRILL);
  await recordSignal(platform, synthesizeTone(1, { centerHz: 130 }));

  expect(screen.getByText("That’s tone 1")).toBeOnTheScreen();
});

test("a refused microphone offers Settings instead of the record button", async () => {
  await startSetup(({ microphone }) => {
    microphone.permission = "undetermined";
    microphone.promptAnswer = "denied";
  });

  await pressControl("Continue");

  expect(screen.getByLabelText("Open Settings")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Hold to /)).toBeNull();
});

test("a word from the word sheet is coached after the set-up, and Done returns to its lesson", async () => {
  const platform = await launchApp();
  await openItem("Dialogues");
  await sendEvent(screen.getAllByTestId("word-我")[0], "press");
  await pressControl("Tone Coach");
  await pressControl("Start");
  await recordTones(platform, ...TONES);
  await pressControl("Start practising");

  await recordTones(platform, 5);
  await pressControl("Done");

  expect(await listCoachAttempts(platform)).toMatchObject([
    { hanzi: "我", jyutping: "ngo5", target_tone: 5, heard_tone: 5 },
  ]);
  expect(screen.getByLabelText("Practise speaking")).toBeOnTheScreen();
});
