import { screen } from "@testing-library/react-native";

import { launchApp, openItem, pressControl, restartApp } from "@/test/support/appDriver";

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

test("a first launch that is interrupted while copying the content recovers on the next", async () => {
  const platform = await launchApp(({ contentAsset, files }) => {
    jest.spyOn(contentAsset, "copyTo").mockImplementationOnce(async (path) => {
      await files.writeBytes(path, new Uint8Array(4096));
      await new Promise(() => {});
    });
  });

  await restartApp(platform);

  expect(screen.getByText("Start with the Jyutping Guide")).toBeOnTheScreen();
});

test("a start-up failure shows a screen with Retry", async () => {
  await launchApp(({ contentAsset }) =>
    jest.spyOn(contentAsset, "copyTo").mockRejectedValue(new Error("ENOSPC")),
  );

  expect(screen.getByText("Hoi Hau couldn’t start")).toBeOnTheScreen();
  expect(screen.getByLabelText("Retry")).toBeOnTheScreen();
});

test("Retry after a start-up failure opens the app with the learner's progress", async () => {
  const platform = await launchApp();
  await openItem("Dialogues");
  await pressControl("Mark studied");
  jest
    .spyOn(platform.databases, "openUserDatabase")
    .mockRejectedValueOnce(new Error("SQLITE_BUSY"));
  await restartApp(platform);

  await pressControl("Retry");

  expect(screen.getByLabelText("Step 5, Speaking, 1%")).toBeOnTheScreen();
});
