import { screen } from "@testing-library/react-native";

import { getSpeechText } from "@/src/domain/content/speechText";
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
  sendEvent,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { listSpokenTexts, setWritesFailing } from "@/test/support/createTestPlatform";
import { startRolePlay, waitForPartnerTurn } from "@/test/support/rolePlayDriver";
import {
  holdRecordButton,
  listSavedAttempts,
  RECORD_BUTTON,
  recordTranscript,
} from "@/test/support/speakingDriver";

const WRONG_TRANSCRIPT = "企鵝";
const IDLE_MS = 10_000;

type RolePlay = Awaited<ReturnType<typeof startRolePlay>>;

/** Plays B's part to the summary, and says only the line at `wrongLineIndex` wrongly. */
async function completeConversation({ platform, lines }: RolePlay, wrongLineIndex?: number) {
  for (const line of lines) {
    if (line.speaker === "A") {
      await waitForPartnerTurn();
    } else {
      await recordTranscript(
        platform,
        line.index === wrongLineIndex ? WRONG_TRANSCRIPT : line.hanzi,
      );
      await pressControl("Continue");
    }
  }
}

test("the Practice tab leads to the set-up of the chosen dialogue", async () => {
  const item = await loadBuiltItem({ category: "dialogue" }, 1);
  await launchApp();
  await pressControl("Practice");
  await pressControl("Role-play");

  await sendEvent(screen.getAllByTestId("item-row")[1], "press");

  expect(screen.getByText(item.english)).toBeOnTheScreen();
  expect(screen.getByLabelText("Speaker B")).toBeChecked();
});

test("the app speaks the other side, and each of the learner's lines is saved", async () => {
  const { platform, lines } = await startRolePlay();

  await completeConversation({ platform, lines });

  const listLines = (role: string) => lines.filter((line) => line.speaker === role);
  expect(listSpokenTexts(platform)).toEqual(listLines("A").map(getSpeechText));
  expect(await listSavedAttempts(platform)).toMatchObject(
    listLines("B").map(({ id }) => ({ segmentId: id, score: 100 })),
  );
  expect(screen.getByLabelText(/^Great\. Score 100\. Your average/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/weak line/)).toBeNull();
});

test("a weak line is offered again after its cue, and its new score replaces the old", async () => {
  const { platform, lines } = await startRolePlay();
  await completeConversation({ platform, lines }, 3);

  await pressControl("Retry 1 weak line");
  await waitForPartnerTurn();
  await recordTranscript(platform, lines[3].hanzi);
  await pressControl("Continue");

  expect(listSpokenTexts(platform).at(-1)).toBe(getSpeechText(lines[2]));
  expect(screen.getByLabelText(/^Great\. Score 100\. Your average/)).toBeOnTheScreen();
});

test("Play again returns to the set-up", async () => {
  await completeConversation(await startRolePlay());

  await pressControl("Play again");

  expect(screen.getByLabelText("Start")).toBeOnTheScreen();
});

test("the summary saves every attempt whose save had failed", async () => {
  const { platform, lines } = await startRolePlay();
  await setWritesFailing(platform, true);
  await completeConversation({ platform, lines });
  await setWritesFailing(platform, false);

  await pressControl("Save again");

  expect(await listSavedAttempts(platform)).toHaveLength(
    screen.getAllByTestId("summary-line").length,
  );
});

test("a failed save stays in a notice on the next turn, without a toast", async () => {
  const { platform } = await startRolePlay({ choices: ["Speaker A"] });
  await setWritesFailing(platform, true);
  await recordTranscript(platform, WRONG_TRANSCRIPT);

  await pressControl("Continue");

  expect(screen.getByText("1 attempt not saved")).toBeOnTheScreen();
  expect(screen.queryByTestId("toast")).toBeNull();
});

test("Play again keeps the notice of unsaved attempts", async () => {
  const { platform, lines } = await startRolePlay();
  await setWritesFailing(platform, true);
  await completeConversation({ platform, lines });

  await pressControl("Play again");

  expect(screen.getByText(/attempts not saved$/)).toBeOnTheScreen();
});

describe("on the learner's turn", () => {
  const startAsFirstSpeaker = (...choices: string[]) =>
    startRolePlay({ choices: ["Speaker A", ...choices] });

  test("a permission revoked during a recording does not ask for another attempt", async () => {
    const { platform } = await startAsFirstSpeaker();
    await holdRecordButton();
    await changeAppState("background");
    expect(screen.getByText("The recording was interrupted")).toBeOnTheScreen();

    platform.recognizer.getPermission = async () => "denied";
    await changeAppState("active");

    expect(screen.getByLabelText("Open Settings")).toBeOnTheScreen();
    expect(screen.queryByText("The recording was interrupted")).toBeNull();
  });

  test("a perfect line is answered without a press", async () => {
    const { platform, lines } = await startAsFirstSpeaker();

    await recordTranscript(platform, lines[0].hanzi);
    await advanceTime(IDLE_MS);

    expect(listSpokenTexts(platform)).toEqual([getSpeechText(lines[1])]);
  });

  test("playing the recording of a perfect line postpones the answer", async () => {
    const { platform, lines } = await startAsFirstSpeaker();
    await recordTranscript(platform, lines[0].hanzi);

    await pressControl("My recording");
    await advanceTime(IDLE_MS);

    expect(listSpokenTexts(platform)).toEqual([]);
    expect(screen.getByLabelText("Continue")).toBeOnTheScreen();
  });

  test("a line with a mistake waits for the learner", async () => {
    const { platform } = await startAsFirstSpeaker();

    await recordTranscript(platform, WRONG_TRANSCRIPT);
    await advanceTime(IDLE_MS);

    expect(screen.getByLabelText("Hold to try again")).toBeOnTheScreen();
  });

  test("a line can be skipped after the app was backgrounded during its recording", async () => {
    const { platform, lines } = await startAsFirstSpeaker();
    await holdRecordButton();
    await changeAppState("background");
    await changeAppState("active");

    await pressControl("Skip this line");

    expect(screen.getByText("You · skipped")).toBeOnTheScreen();
    expect(listSpokenTexts(platform)).toEqual([getSpeechText(lines[1])]);
  });

  test("English only hides the Cantonese until the line is scored", async () => {
    const { platform, lines } = await startAsFirstSpeaker("English only");
    expect(screen.getByText(lines[0].english)).toBeOnTheScreen();
    expect(screen.queryByText(/\p{Script=Han}/u)).toBeNull();

    await recordTranscript(platform, WRONG_TRANSCRIPT);

    expect(
      screen.getByLabelText(`Your turn: ${lines[0].hanzi}`, { exact: false }),
    ).toBeOnTheScreen();
  });

  test("tapping the English prompt reveals the Cantonese", async () => {
    const { lines } = await startAsFirstSpeaker("English only");

    await pressControl(/^Say in Cantonese/);

    expect(
      screen.getByLabelText(`Your turn: ${lines[0].hanzi}`, { exact: false }),
    ).toBeOnTheScreen();
  });
});

describe("on the partner's turn", () => {
  test.each(["Skip", "Back"])("%s stops the voice", async (label) => {
    const { platform } = await startRolePlay();
    expect(platform.speaker.isSpeaking).toBe(true);

    await pressControl(label);

    expect(platform.speaker.isSpeaking).toBe(false);
  });

  test("backgrounding pauses the conversation, and Listen resumes it", async () => {
    await startRolePlay();
    await changeAppState("background");
    await advanceTime(IDLE_MS);
    await changeAppState("active");
    expect(screen.queryByLabelText(RECORD_BUTTON)).toBeNull();

    await pressControl("Listen");
    await waitForPartnerTurn();

    expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
  });

  test.each([
    ["fails", { isFailing: true }],
    ["is missing", { availability: "missing" }],
  ])("Continue moves on when the voice %s", async (_description, speakerState) => {
    await startRolePlay({
      configurePlatform: ({ speaker }) => Object.assign(speaker, speakerState),
    });

    await pressControl("Continue");

    expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
    expect(screen.queryByText("Install a Cantonese voice")).toBeNull();
  });
});
