import { screen } from "@testing-library/react-native";

import type { FakeRecognizer } from "@/test/fakes/fakeRecognizer";
import { changeAppState, launchApp, pressControl, restartApp } from "@/test/support/appDriver";
import {
  holdRecordButton,
  listSavedAttempts,
  practiseDialogue,
  RECORD_BUTTON,
  releaseRecordButton,
  UNAVAILABLE_MESSAGE,
} from "@/test/support/speakingDriver";

const NETWORK_NOTICE_TITLE = "This may use the internet";

async function openPractice(recognizerState: Partial<FakeRecognizer> = {}) {
  const platform = await launchApp(({ recognizer }) => Object.assign(recognizer, recognizerState));
  await practiseDialogue();
  return platform;
}

describe("permission", () => {
  test("is explained before it is requested", async () => {
    const { recognizer } = await openPractice({ permission: "undetermined" });

    expect(screen.getByText(/you’ll be asked twice/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(RECORD_BUTTON)).toBeNull();
    expect(recognizer.permission).toBe("undetermined");
  });

  test.each([
    ["granted", "Hold to record"],
    ["denied", "Open Settings"],
  ] as const)("that is %s at the prompt leads to %s", async (promptAnswer, expectedLabel) => {
    await openPractice({ permission: "undetermined", promptAnswer });

    await pressControl("Continue");

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("that is granted in Settings shows the record button on return", async () => {
    const { recognizer } = await openPractice({ permission: "denied" });

    await changeAppState("background");
    recognizer.permission = "granted";
    await changeAppState("active");

    expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
  });

  test("that the recogniser reports as denied shows the explanation", async () => {
    await openPractice({ queuedOutcomes: [{ status: "permissionDenied" }] });

    await holdRecordButton();

    expect(screen.getByLabelText("Open Settings")).toBeOnTheScreen();
  });
});

test("without a recogniser, the message replaces the record button and the permission request", async () => {
  await openPractice({ hasCantonese: false, permission: "undetermined" });

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByLabelText(RECORD_BUTTON)).toBeNull();
  expect(screen.getByLabelText("Record and compare")).toBeOnTheScreen();
});

describe("offline", () => {
  test("the record button is hidden until Try again", async () => {
    await openPractice({ queuedOutcomes: [{ status: "offline" }] });
    await holdRecordButton();
    expect(screen.queryByLabelText(RECORD_BUTTON)).toBeNull();

    await pressControl("Try again");

    expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
  });

  test("Record and compare opens at the current line", async () => {
    await openPractice({ queuedOutcomes: [{ status: "offline" }] });
    await pressControl("Next line");
    await holdRecordButton();

    await pressControl("Record and compare");

    expect(screen.getByRole("heading", { name: "Record and compare" })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Line 2 of /)).toBeOnTheScreen();
  });

  test("installing the offline model restores the record button", async () => {
    await openPractice({ queuedOutcomes: [{ status: "offline" }], downloadOutcome: "installed" });
    await holdRecordButton();

    await pressControl("Download");

    expect(screen.getByText("Cantonese is downloaded")).toBeOnTheScreen();
    expect(screen.getByLabelText(RECORD_BUTTON)).toBeOnTheScreen();
  });
});

test("a model download that the system defers says so", async () => {
  await openPractice({ downloadOutcome: "pending" });

  await pressControl("Download");

  expect(screen.getByText("Download requested")).toBeOnTheScreen();
});

test("no model is offered on a phone that lists none", async () => {
  await openPractice();

  expect(screen.queryByLabelText("Download")).toBeNull();
});

test.each([
  ["We didn’t hear anything", 1000],
  ["Keep holding the button", 0],
])('"%s" follows %i ms of silence, and nothing is saved', async (expectedTitle, holdMs) => {
  const platform = await openPractice();

  await holdRecordButton(holdMs);
  await releaseRecordButton();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(await listSavedAttempts(platform)).toEqual([]);
});

test.each([
  ["failed", "That didn’t record"],
  ["cancelled", "The recording was interrupted"],
] as const)("a %s recording is explained and can be repeated", async (status, expectedTitle) => {
  await openPractice({ queuedOutcomes: [{ status }] });

  await holdRecordButton();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByLabelText("Hold to try again")).toBeEnabled();
});

test("the notice about network use shows on one launch only", async () => {
  const platform = await openPractice();
  expect(screen.getByText(NETWORK_NOTICE_TITLE)).toBeOnTheScreen();

  await restartApp(platform);
  await practiseDialogue();

  expect(screen.queryByText(NETWORK_NOTICE_TITLE)).toBeNull();
});

test("the notice about network use waits until there is a recogniser", async () => {
  const platform = await openPractice({
    isAvailable: () => new Promise((resolve) => setTimeout(resolve, 30, false)),
  });
  platform.recognizer.isAvailable = async () => true;

  await restartApp(platform);
  await practiseDialogue();

  expect(screen.getByText(NETWORK_NOTICE_TITLE)).toBeOnTheScreen();
});

test("without a voice, Listen opens the installation steps", async () => {
  await launchApp(({ speaker }) => (speaker.availability = "missing"));
  await practiseDialogue();

  await pressControl("Listen");

  expect(screen.getByText("Install a Cantonese voice")).toBeOnTheScreen();
});
