import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressAndroidBack, pressControl, sendEvent } from "@/test/support/appDriver";
import { countRows } from "@/test/support/insertRecords";
import { answerQuestion, completeSession, openExercise } from "@/test/support/toneSessionDriver";

/** iOS cancels the swipe on a screen that has `preventNativeDismiss`, then emits this event. */
function swipeBack() {
  const nativeScreen = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1);
  return sendEvent(nativeScreen, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
}

test("3. the summary's correct count matches ten attempts in History", async () => {
  const platform = await openExercise("Tone Practice");
  await completeSession(platform, { mistakeCount: 3 });
  expect(screen.getByText("7 of 10 correct")).toBeOnTheScreen();

  await pressControl("Done");
  await pressControl("History");
  await pressControl(/^Tone Practice, 7 of 10 correct/);

  const labels = screen.getAllByTestId("session-answer").map(({ props }) => props["aria-label"]);
  expect(labels.map(([char]) => char)).toEqual(platform.speaker.utterances.map(({ text }) => text));
  expect(labels).toHaveLength(10);
  expect(labels.filter((label) => label.endsWith("Correct"))).toHaveLength(7);
});

describe.each([
  ["the header button", () => pressControl("Close")],
  Platform.OS === "android" ? ["Android Back", pressAndroidBack] : ["the iOS swipe", swipeBack],
])("leaving a started session with %s", (_description, leaveScreen) => {
  async function leaveSecondQuestion() {
    const platform = await openExercise("Tone Practice");
    await answerQuestion(platform);
    await pressControl("Next");
    await leaveScreen();
    return platform;
  }

  test("keeps the session when the confirmation is cancelled", async () => {
    await leaveSecondQuestion();

    await pressControl("Stay");

    expect(screen.getByText("Question 2 of 10")).toBeOnTheScreen();
  });

  test("asks again after a cancelled confirmation", async () => {
    await leaveSecondQuestion();
    await pressControl("Stay");

    await leaveScreen();

    expect(screen.getByText("Leave this session?")).toBeOnTheScreen();
  });

  test("discards the session when confirmed", async () => {
    const { userDatabase } = await leaveSecondQuestion();

    await pressControl("Leave");
    await pressControl("Tone Practice");

    expect(screen.getByText("Question 1 of 10")).toBeOnTheScreen();
    expect(await countRows(userDatabase, "tone_attempt")).toBe(0);
    expect(await countRows(userDatabase, "identified_number")).toBe(0);
  });
});
