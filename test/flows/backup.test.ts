import { screen } from "@testing-library/react-native";
import mapValues from "lodash/mapValues";

import { MAX_BACKUP_BYTES } from "@/src/domain/backup/backupFile";
import { DOUBLE_TAP_INTERVAL_MS } from "@/src/hooks/ui/useDoubleTapFilter";
import { createPickedFile } from "@/test/fakes/fakeFileTransfer";
import {
  advanceTime,
  launchApp,
  openDrawerScreen,
  pressControl,
  pressControlImmediately,
  pressControlTwice,
} from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";
import { setWritesFailing, type TestPlatform } from "@/test/support/createTestPlatform";
import { insertFavorite, insertNote } from "@/test/support/insertRecords";
import { BACKUP_FIXTURE, readUserRecords } from "@/test/support/userDatabase";

async function openBackupScreen(configurePlatform?: (platform: TestPlatform) => unknown) {
  const platform = await launchApp(configurePlatform);
  await openDrawerScreen("Settings");
  await pressControl("Back up and restore");
  return platform;
}

function chooseFile({ fileTransfer }: TestPlatform, file = createPickedFile(BACKUP_FIXTURE)) {
  fileTransfer.pickedFile = file;
  return pressControl("Choose a file");
}

test("2 favourites and 1 note move to a fresh install", async () => {
  const dialogue = await loadBuiltItem({ category: "dialogue" });
  const article = await loadBuiltItem({ category: "article" });
  const oldPhone = await openBackupScreen(async ({ userDatabase }) => {
    await insertFavorite(userDatabase, dialogue.id);
    await insertFavorite(userDatabase, article.id);
    await insertNote(userDatabase, dialogue.id, "搭𨋢");
  });
  expect(screen.getByText("Recordings stay on this phone")).toBeVisible();
  await pressControl("Save a backup");
  screen.unmount();

  const newPhone = await openBackupScreen();
  await chooseFile(newPhone, createPickedFile(oldPhone.fileTransfer.sharedFiles[0].text));
  await pressControl("Restore");

  expect(screen.getByText("2 favourites and 1 note restored.")).toBeVisible();
  const { favorite, note } = await readUserRecords(oldPhone.userDatabase);
  expect(await readUserRecords(newPhone.userDatabase)).toMatchObject({ favorite, note });
});

test("choosing a backup shows what it holds, and Cancel changes nothing", async () => {
  const platform = await openBackupScreen();
  const expectedRecords = await readUserRecords(platform.userDatabase);

  await chooseFile(platform);

  for (const text of [
    /^Backup from \d December 2026$/,
    "2 favourites",
    "1 note",
    "4 saved words",
    "15 practice results",
    "Your progress",
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  await pressControl("Cancel");
  expect(await readUserRecords(platform.userDatabase)).toEqual(expectedRecords);
});

test("restored settings and records show without a restart", async () => {
  await chooseFile(await openBackupScreen());
  await pressControl("Restore");
  await pressControl("Done");

  await pressControl("Back");
  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();

  await pressControl("Back");
  expect(screen.getByText("4 words to review")).toBeVisible();
  expect(screen.getByText(/^Line 3 of /)).toBeVisible();
});

test("a backup whose only new records are heard sounds is reported as progress", async () => {
  const fixture = JSON.parse(BACKUP_FIXTURE);
  const records = mapValues(fixture.records, (rows, name) => (name === "heardUnits" ? rows : []));
  const file = createPickedFile(JSON.stringify({ ...fixture, records, settings: {} }));
  await chooseFile(await openBackupScreen(), file);

  await pressControl("Restore");

  expect(screen.getByText("Your progress restored.")).toBeVisible();
});

test("restoring the same file again says that nothing is new", async () => {
  const platform = await openBackupScreen();
  await chooseFile(platform);
  await pressControl("Restore");
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressControl("Done");

  await chooseFile(platform);
  await pressControl("Restore");

  expect(screen.getByText("Everything in this backup is already on this phone.")).toBeVisible();
});

test.each([
  ["This backup is incomplete", createPickedFile(BACKUP_FIXTURE.slice(0, 2000))],
  ["This isn’t a Hoi Hau backup", createPickedFile('{"cards":[]}')],
  [
    "This backup needs a newer app",
    createPickedFile(BACKUP_FIXTURE.replace('"version": 1', '"version": 2')),
  ],
  [
    "This backup is damaged",
    createPickedFile(BACKUP_FIXTURE.replace('"score": 83', '"score": 830')),
  ],
  ["This file is over 50 MB", { ...createPickedFile(""), sizeBytes: MAX_BACKUP_BYTES + 1 }],
  ["This file is empty", createPickedFile("")],
])("a refused file changes nothing and gets the message %p", async (title, file) => {
  const platform = await openBackupScreen();
  const expectedRecords = await readUserRecords(platform.userDatabase);

  await chooseFile(platform, file);

  expect(screen.getByText(title)).toBeVisible();
  expect(await readUserRecords(platform.userDatabase)).toEqual(expectedRecords);
});

test("cancelling the picker leaves the screen ready", async () => {
  await chooseFile(await openBackupScreen(), null);

  expect(screen.getByLabelText("Choose a file")).toBeEnabled();
});

test("a failed restore is reported, and Retry completes it", async () => {
  const platform = await openBackupScreen();
  await chooseFile(platform);
  await setWritesFailing(platform, true);
  await pressControl("Restore");
  expect(screen.getByText("Couldn’t restore the backup. Nothing was changed.")).toBeVisible();

  await setWritesFailing(platform, false);
  await pressControl("Retry");

  expect(screen.getByText("Backup restored")).toBeVisible();
});

test("a backup that cannot be written is reported", async () => {
  const { fileTransfer } = await openBackupScreen();
  jest.spyOn(fileTransfer, "shareJsonFile").mockRejectedValue(new Error("ENOSPC"));

  await pressControl("Save a backup");

  expect(screen.getByText("The backup wasn’t saved")).toBeVisible();
});

test("a double tap opens one share sheet", async () => {
  const { fileTransfer } = await openBackupScreen();

  await pressControlTwice("Save a backup");

  expect(fileTransfer.sharedFiles).toHaveLength(1);
});

test("a double tap on Restore reports the restored records", async () => {
  await chooseFile(await openBackupScreen());

  await pressControlTwice("Restore");

  expect(screen.getByText("Backup restored")).toBeVisible();
});

test("a double tap on Restore does not dismiss the outcome", async () => {
  await chooseFile(await openBackupScreen());
  await pressControl("Restore");

  await pressControlImmediately("Done");

  expect(screen.getByText("Backup restored")).toBeVisible();
});
