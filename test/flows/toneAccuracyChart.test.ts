import { screen } from "@testing-library/react-native";
import noop from "lodash/noop";

import { launchApp, pressControl } from "@/test/support/appDriver";
import { insertToneSession } from "@/test/support/insertRecords";
import { completeSession, openExercise } from "@/test/support/toneSessionDriver";

async function openChartWithSession() {
  await launchApp(({ userDatabase }) => insertToneSession(userDatabase));
  await pressControl("Practice");
}

test("names the exercises that fill it before any answer", async () => {
  await launchApp();

  await pressControl("Practice");

  expect(screen.getByText(/^Finish Tone Practice or Ear training/)).toBeOnTheScreen();
});

test("distinguishes a tone without answers from a tone at 0%", async () => {
  await openChartWithSession();

  expect(screen.getByLabelText("Tone 4: no answers yet")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tone 5: 0% correct")).toBeOnTheScreen();
});

test("updates after a session", async () => {
  await completeSession(await openExercise("Tone Practice"));

  await pressControl("Done");

  expect(screen.getAllByLabelText(/^Tone \d: 100% correct$/)).toHaveLength(6);
});

test("excludes a session that is deleted from History", async () => {
  await openChartWithSession();
  await pressControl("History");

  await pressControl(/^Delete Tone Practice/);
  await pressControl("Back");

  expect(screen.getAllByLabelText(/no answers yet$/)).toHaveLength(6);
});

test("shows its heading and no bars while it loads", async () => {
  const { userDatabase } = await launchApp();
  // Every query waits for an open transaction.
  void userDatabase.runTransaction(() => new Promise(noop));

  await pressControl("Practice");

  expect(screen.getByText("Tones you hear correctly")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Tone \d: /)).toBeNull();
});
