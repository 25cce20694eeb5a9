import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  advanceTime,
  launchApp,
  openCategory,
  openDrawerScreen,
  pressControl,
  restartApp,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { setWritesFailing } from "@/test/support/createTestPlatform";
import {
  insertFavorite,
  insertNote,
  insertSpeakingAttempt,
  insertStudiedItem,
} from "@/test/support/insertRecords";
import {
  copyBuiltPack,
  DOWNLOAD_DURATION_MS,
  enableUpdates,
  installPack,
  NEW_VERSION,
  publishPack,
} from "@/test/support/updateHost";
import { buildTestPack } from "@/test/updater/support/testPacks";

const NEW_VERSION_TEXT = `Content version ${NEW_VERSION}`;

async function openSettingsWithUpdate({ isCorrupted = false, packSql = "" } = {}) {
  const platform = await launchApp(enableUpdates);
  await publishPack(platform, NEW_VERSION, await buildTestPack(NEW_VERSION, packSql), {
    isCorrupted,
  });
  await openDrawerScreen("Settings");
  return platform;
}

async function runUpdate(buttonLabel = "Check for updates") {
  await pressControl(buttonLabel);
  await advanceTime(DOWNLOAD_DURATION_MS);
}

test("a build without a manifest URL says so and offers no check", async () => {
  await launchApp();

  await openDrawerScreen("Settings");

  expect(screen.getByText("This build has no update source")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Check for updates")).toBeNull();
});

test("opening Settings makes no request", async () => {
  const { http } = await openSettingsWithUpdate();

  expect(http.getJson).not.toHaveBeenCalled();
});

test("a manifest that is not newer reports that the lessons are up to date", async () => {
  const platform = await openSettingsWithUpdate();
  await publishPack(platform, 1, await buildTestPack(1));

  await pressControl("Check for updates");

  expect(screen.getByText("You’re up to date")).toBeOnTheScreen();
});

test("a pending manifest request shows that the app is checking", async () => {
  const { http } = await openSettingsWithUpdate();
  http.getJson.mockReturnValue(new Promise(() => {}));

  await pressControl("Check for updates");

  expect(screen.getByText("Looking for new lessons…")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Check for updates")).toBeNull();
});

test.each([
  [{ receivedBytes: 1_234_567, totalBytes: 6_500_000 }, "1.2 MB of 6.5 MB"],
  [{ receivedBytes: 345_000, totalBytes: null }, "345 kB so far"],
])("download progress %j reads %s", async (progress, expectedText) => {
  const { files } = await openSettingsWithUpdate();
  files.downloadFile = (_url, _path, { onProgress }) => new Promise(() => onProgress(progress));

  await pressControl("Check for updates");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a download that is being verified says so", async () => {
  const { files } = await openSettingsWithUpdate();
  files.readBytes = () => new Promise(() => {});

  await runUpdate();

  expect(screen.getByText("Checking the download…")).toBeOnTheScreen();
});

test("cancelling a download keeps the old version and reports no failure", async () => {
  await openSettingsWithUpdate();
  await pressControl("Check for updates");

  await runUpdate("Cancel");

  expect(screen.queryByText(NEW_VERSION_TEXT)).toBeNull();
  expect(screen.queryByText("Update failed")).toBeNull();
  expect(screen.getByLabelText("Check for updates")).toBeOnTheScreen();
});

test("an installed update is announced, and shows its version and item count", async () => {
  await openSettingsWithUpdate();

  await runUpdate();

  expect(screen.getByText(NEW_VERSION_TEXT)).toBeOnTheScreen();
  expect(screen.getByText("2 items on this phone")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Update installed/),
  );
});

test("checking in flight mode asks for a connection and offers Retry", async () => {
  const { http, network } = await openSettingsWithUpdate();
  http.getJson.mockRejectedValue(new Error("Network Error"));
  network.isOnline = async () => false;

  await pressControl("Check for updates");

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Retry")).toBeOnTheScreen();
});

test("a failure survives a restart, and Retry installs the repaired pack", async () => {
  const platform = await openSettingsWithUpdate({ isCorrupted: true });
  await runUpdate();
  await restartApp(platform);
  await publishPack(platform, NEW_VERSION, await buildTestPack(NEW_VERSION));
  await openDrawerScreen("Settings");

  await runUpdate("Retry");

  expect(screen.getByText(NEW_VERSION_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText("Update failed")).toBeNull();
});

test("a pack for a newer app offers a later check instead of Retry", async () => {
  await openSettingsWithUpdate({ packSql: "PRAGMA user_version = 999" });

  await runUpdate();

  expect(screen.getByText(/need a newer version of Hoi Hau/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Retry")).toBeNull();
  expect(screen.getByLabelText("Check for updates")).toBeOnTheScreen();
});

test("an update that cannot be recorded asks for free space", async () => {
  const platform = await openSettingsWithUpdate();
  await setWritesFailing(platform, true);

  await runUpdate();

  expect(screen.getByText(/^The update couldn’t be saved/)).toBeOnTheScreen();
});

test("an open list shows the new content when the download ends after Settings was closed", async () => {
  await openSettingsWithUpdate();
  await pressControl("Check for updates");
  await pressControl("Back");
  await openCategory("Sentences");
  expect(screen.queryByText(`pack ${NEW_VERSION}`)).toBeNull();

  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(screen.getByText(`pack ${NEW_VERSION}`)).toBeOnTheScreen();
  expect(screen.getAllByTestId("item-row")).toHaveLength(2);
});

test("the records of a removed item are hidden, and return with the item", async () => {
  const item = await loadBuiltItem({ category: "story" });
  const platform = await launchApp(async (services) => {
    enableUpdates(services);
    await insertFavorite(services.userDatabase, item.id);
    await insertNote(services.userDatabase, item.id, "Read again");
    await insertStudiedItem(services.userDatabase, item.id);
    await insertSpeakingAttempt(services.userDatabase, { segment_id: item.segments[1].id });
  });

  async function countVisibleRecords() {
    await pressControl("Home");
    const progress = screen.queryAllByLabelText(/^Step 4, Reading, [1-9]/).length;
    await openDrawerScreen("History");
    const attempts = screen.queryAllByTestId("history-row").length;
    await pressControl("Back");
    await pressControl("Favourites");
    const favorites = screen.queryAllByTestId("item-row").length;
    return { progress, attempts, favorites, notes: screen.queryAllByTestId("note-row").length };
  }
  const originalCounts = await countVisibleRecords();
  expect(originalCounts).toEqual({ progress: 1, attempts: 1, favorites: 1, notes: 1 });

  await installPack(platform, NEW_VERSION, await buildTestPack(NEW_VERSION));
  expect(await countVisibleRecords()).toEqual({ progress: 0, attempts: 0, favorites: 0, notes: 0 });

  await restartApp(platform);
  await installPack(platform, NEW_VERSION + 1, await copyBuiltPack(NEW_VERSION + 1));
  expect(await countVisibleRecords()).toEqual(originalCounts);
});
