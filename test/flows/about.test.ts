import { screen } from "@testing-library/react-native";

import { launchApp, openDrawerScreen, pressControl } from "@/test/support/appDriver";

async function launchAbout() {
  const platform = await launchApp();
  await openDrawerScreen("About");
  return platform;
}

test("About states the version, the use of the network and how the lessons were made", async () => {
  const { appVersion } = await launchAbout();

  expect(screen.getByText(`Version ${appVersion}`)).toBeOnTheScreen();
  expect(screen.getByText(/speech recogniser may send what you say/)).toBeOnTheScreen();
  expect(screen.getByText("Written by an AI model")).toBeOnTheScreen();
  expect(screen.getByText("Not reviewed by a native speaker")).toBeOnTheScreen();
});

test("a credit links to its licence", async () => {
  const { device } = await launchAbout();

  await pressControl("CC BY-SA 4.0");

  expect(device.openUrl).toHaveBeenCalledWith("https://spdx.org/licenses/CC-BY-SA-4.0.html");
});

test("a phone without a browser shows where to find the licence", async () => {
  const { device } = await launchAbout();
  jest.mocked(device.openUrl).mockRejectedValue(new Error("No activity handles the intent."));

  await pressControl("CC BY-SA 4.0");

  expect(screen.getByText(/^Couldn’t open a browser.*spdx\.org/)).toBeOnTheScreen();
});

test("the list of libraries expands", async () => {
  await launchAbout();
  expect(screen.queryByText(/expo-sqlite/)).toBeNull();

  await pressControl("Open-source libraries");

  expect(screen.getByText(/expo-sqlite/)).toBeOnTheScreen();
});
