import { screen } from "@testing-library/react-native";

import { launchApp, openItem, pressControl, restartApp } from "@/test/support/appDriver";

const BANNER_TITLE = "No Cantonese voice on this phone";

const launchWithoutVoice = () => launchApp(({ speaker }) => (speaker.availability = "missing"));

test("the banner shows on one launch only", async () => {
  const platform = await launchWithoutVoice();
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

  await restartApp(platform);

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test("the banner can be dismissed", async () => {
  await launchWithoutVoice();

  await pressControl("Dismiss");

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test("a playback button opens the installation steps instead of speaking", async () => {
  const { speaker } = await launchWithoutVoice();
  await openItem("Dialogues");

  await pressControl("Play all");

  expect(screen.getByText("Install a Cantonese voice")).toBeOnTheScreen();
  expect(speaker.utterances).toEqual([]);
});

test("Show large offers the installation steps instead of playback", async () => {
  await launchWithoutVoice();
  await openItem("Dialogues");
  await pressControl("Show large");

  await pressControl("Install a voice");

  expect(screen.getByText("Install a Cantonese voice")).toBeOnTheScreen();
});

test("lines can still be stepped through", async () => {
  await launchWithoutVoice();
  await openItem("Dialogues");

  await pressControl("Next line");

  expect(screen.getByTestId("line-1")).toBeSelected();
});

test("Repeat says that it is unavailable", async () => {
  await launchWithoutVoice();

  await openItem("Dialogues");

  expect(screen.getByLabelText("Repeat").props.accessibilityHint).toMatch(/^Unavailable/);
});
