import { screen } from "@testing-library/react-native";

import { getSpeechText } from "@/src/domain/content/speechText";
import type { FakeRecognizer } from "@/test/fakes/fakeRecognizer";
import { changeAppState, pressControl, pressControlImmediately } from "@/test/support/appDriver";
import { listSpokenTexts } from "@/test/support/createTestPlatform";
import { startRolePlay, waitForPartnerTurn } from "@/test/support/rolePlayDriver";
import { holdRecordButton, listSavedAttempts, RECORD_BUTTON } from "@/test/support/speakingDriver";

function startAsFirstSpeaker(recognizerState: Partial<FakeRecognizer>, ...choices: string[]) {
  return startRolePlay({
    choices: ["Speaker A", ...choices],
    configurePlatform: ({ recognizer }) => Object.assign(recognizer, recognizerState),
  });
}

test("without a recogniser, each line is said, then revealed and heard, and nothing is saved", async () => {
  const { platform, lines } = await startAsFirstSpeaker({ hasCantonese: false }, "English only");

  for (const line of lines) {
    if (line.speaker === "B") {
      await waitForPartnerTurn();
    } else {
      await pressControl("Say it, then reveal it");
      await pressControl("Continue");
    }
  }

  expect(listSpokenTexts(platform)).toEqual(lines.map(getSpeechText));
  expect(screen.getByText("End of the conversation")).toBeOnTheScreen();
  expect(await listSavedAttempts(platform)).toEqual([]);
});

test("with neither a recogniser nor a voice, Continue reaches the summary and Done leaves", async () => {
  const { lines } = await startRolePlay({
    configurePlatform({ recognizer, speaker }) {
      recognizer.hasCantonese = false;
      speaker.availability = "missing";
    },
  });

  for (let turnIndex = 0; turnIndex < lines.length; turnIndex++) await pressControl("Continue");
  await pressControl("Done");

  expect(screen.getByLabelText("Play all")).toBeOnTheScreen();
});

test("without a recogniser, Start requests no permission", async () => {
  const { platform } = await startAsFirstSpeaker({
    hasCantonese: false,
    permission: "undetermined",
  });

  expect(platform.recognizer.permission).toBe("undetermined");
});

test.each([
  ["granted", "Hold to record"],
  ["denied", "Say it, then hear it"],
] as const)(
  'a permission that is %s at Start leads to "%s"',
  async (promptAnswer, expectedLabel) => {
    await startAsFirstSpeaker({ permission: "undetermined", promptAnswer });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test("Allow prompts again after a refusal that is not final", async () => {
  const { platform } = await startAsFirstSpeaker({
    permission: "undetermined",
    promptAnswer: "undetermined",
  });
  platform.recognizer.promptAnswer = "granted";

  await pressControl("Allow");

  expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
});

test("granting the permission in Settings turns scoring on in mid-conversation", async () => {
  const { platform } = await startAsFirstSpeaker({ permission: "denied" });
  await pressControl("Open Settings");

  platform.recognizer.permission = "granted";
  await changeAppState("active");

  expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
});

test("going offline continues unscored on later lines until Try again", async () => {
  await startAsFirstSpeaker({ queuedOutcomes: [{ status: "offline" }] });
  await holdRecordButton();
  await pressControl("Say it, then hear it");
  await pressControl("Continue");
  await waitForPartnerTurn();
  expect(screen.getByText("Not scored: you’re offline.")).toBeOnTheScreen();

  await pressControl("Try again");

  expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
});

test("a double tap that plays the learner's line does not end the turn", async () => {
  const { platform, lines } = await startAsFirstSpeaker({ hasCantonese: false });

  await pressControl("Say it, then hear it");
  await pressControlImmediately("Continue");

  expect(listSpokenTexts(platform)).toEqual([getSpeechText(lines[0])]);
});
