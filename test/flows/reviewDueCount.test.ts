import { screen } from "@testing-library/react-native";

import { advanceTime, changeAppState, pressControl } from "@/test/support/appDriver";
import { launchWithCards, openReview, startSessionFromHome } from "@/test/support/reviewDriver";
import { mockTimeZone } from "@/test/support/timeZone";

const MINUTE_MS = 60_000;

function launchWithCardsDueOn(dueDate: string) {
  return launchWithCards(2, { schedule: { dueDate } });
}

test("Home and Practice show how many words are due", async () => {
  await launchWithCards(14);
  expect(screen.getByText("14 words to review")).toBeVisible();

  await pressControl("Practice");

  expect(screen.getByLabelText("Review: 14 words due. About 3 minutes")).toBeVisible();
});

test.each([
  ["2027-01-09", "Next review tomorrow"],
  ["2027-01-11", "Next review in 3 days"],
])("with nothing due until %s, Home has no count and Review says %p", async (dueDate, text) => {
  await launchWithCardsDueOn(dueDate);
  expect(screen.queryByText(/to review$/)).toBeNull();

  await openReview();

  expect(screen.getByText("All caught up")).toBeVisible();
  expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryByLabelText("Start review")).toBeNull();
});

test("the count appears at local midnight while the app stays open", async () => {
  mockTimeZone("Asia/Hong_Kong");
  jest.setSystemTime(new Date("2027-01-08T23:58+08:00"));
  await launchWithCardsDueOn("2027-01-09");
  await advanceTime(MINUTE_MS);
  expect(screen.queryByText(/to review$/)).toBeNull();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText("2 words to review")).toBeVisible();
});

test("the count refreshes when the app returns to the foreground on a later day", async () => {
  await launchWithCardsDueOn("2027-01-09");
  await changeAppState("background");
  jest.setSystemTime(new Date("2027-01-09T06:00"));

  await changeAppState("active");

  expect(screen.getByText("2 words to review")).toBeVisible();
});

test("a session that starts from a stale count has no words, and Done closes it", async () => {
  await launchWithCardsDueOn("2027-01-08");
  jest.setSystemTime(new Date("2027-01-07T12:00"));
  await startSessionFromHome();
  expect(screen.getByText("No words are due right now.")).toBeVisible();

  await pressControl("Done");

  expect(screen.queryByText("No words are due right now.")).toBeNull();
});

test("the count follows the local date after a change of time zone", async () => {
  mockTimeZone("Europe/London");
  jest.setSystemTime(new Date("2027-01-08T23:00Z"));
  await launchWithCardsDueOn("2027-01-09");
  expect(screen.queryByText(/to review$/)).toBeNull();

  mockTimeZone("Asia/Hong_Kong");
  await changeAppState("active");

  expect(screen.getByText("2 words to review")).toBeVisible();
});
