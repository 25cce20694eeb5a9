import { screen } from "@testing-library/react-native";

import { UTTERANCE_DURATION_MS } from "@/test/fakes/fakeSpeaker";
import { advanceTime, launchApp, pressControl, sendEvent } from "@/test/support/appDriver";

async function openGuide(configurePlatform?: Parameters<typeof launchApp>[0]) {
  const platform = await launchApp(configurePlatform);
  await pressControl(/^Step 1/);
  return platform;
}

test.each([
  ["Initials", /^Initial /, 19],
  ["Finals", /^Final /, 53],
  ["Tones", /^Tone \d/, 6],
])("the %s tab has a card for each unit", async (tabTitle, cardLabel, expectedCount) => {
  await openGuide();

  await pressControl(tabTitle);

  expect(screen.getAllByLabelText(cardLabel)).toHaveLength(expectedCount);
});

test("hearing a unit advances the Jyutping step", async () => {
  await openGuide();

  await pressControl("Initial b");
  await advanceTime(UTTERANCE_DURATION_MS);
  await pressControl("Back");

  expect(screen.getByLabelText("Step 1, Jyutping, 1%")).toBeOnTheScreen();
});

test("a unit that another tap interrupts does not count as heard", async () => {
  await openGuide();

  await pressControl("Initial b");
  await pressControl("Initial p");
  await advanceTime(UTTERANCE_DURATION_MS);

  expect(screen.getByLabelText(/, heard$/)).toHaveAccessibleName("Initial p, heard");
});

test("a long press opens examples that speak when tapped", async () => {
  const { speaker } = await openGuide();

  await sendEvent(screen.getByLabelText("Initial ng"), "longPress");
  await pressControl(/^牛, ngau4/);

  expect(speaker.utterances).toMatchObject([{ text: "牛" }]);
});

test("a missing voice is explained before the first tap", async () => {
  await openGuide(({ speaker }) => (speaker.availability = "missing"));

  expect(screen.getByLabelText("Show me how")).toBeOnTheScreen();
});
