import { MAX_BACKUP_BYTES } from "@/src/domain/backup/backupFile";
import { createBackupTransfer } from "@/src/services/backup/backupTransfer";
import { createBackupRepository } from "@/src/storage/backupRepository";
import { createFakeFileTransfer, createPickedFile } from "@/test/fakes/fakeFileTransfer";
import { BACKUP_FIXTURE, openUserDatabase } from "@/test/support/userDatabase";

async function createTransfer(pickedFile = null) {
  const database = await openUserDatabase();
  const repository = createBackupRepository(database);
  const fileTransfer = Object.assign(createFakeFileTransfer(), { pickedFile });
  const clock = () => new Date("2027-01-08T23:59");
  const transfer = createBackupTransfer({ repository, fileTransfer, clock });
  return { ...transfer, database, repository, fileTransfer };
}

test("the shared file is named after the local date", async () => {
  const { shareBackup, fileTransfer } = await createTransfer();

  await shareBackup();

  expect(fileTransfer.sharedFiles).toMatchObject([{ fileName: "hoi-hau-backup-2027-01-08.json" }]);
});

test("a backup can be shared while the database refuses writes", async () => {
  const { shareBackup, database } = await createTransfer();
  await database.runScript("PRAGMA query_only = ON");

  expect(await shareBackup()).toBeNull();
});

test("a backup too large to restore is not shared", async () => {
  const { shareBackup, repository, fileTransfer } = await createTransfer();
  const notes = [{ text: "字".repeat(MAX_BACKUP_BYTES / 3) }];
  jest.spyOn(repository, "exportUserData").mockResolvedValue({ settings: {}, records: { notes } });

  expect(await shareBackup()).toBe("tooMuchData");
  expect(fileTransfer.sharedFiles).toHaveLength(0);
});

test("a file over the size limit is refused unread, and its copy is deleted", async () => {
  const file = { ...createPickedFile(BACKUP_FIXTURE), sizeBytes: MAX_BACKUP_BYTES + 1 };
  const { pickBackup } = await createTransfer(file);

  expect(await pickBackup()).toEqual({ failure: "tooLarge" });
  expect(file.readText).not.toHaveBeenCalled();
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test("a file at the size limit is read, and its copy is deleted", async () => {
  const file = { ...createPickedFile(BACKUP_FIXTURE), sizeBytes: MAX_BACKUP_BYTES };
  const { pickBackup } = await createTransfer(file);

  expect(await pickBackup()).toHaveProperty("backup");
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test("a file that cannot be decoded is reported as unreadable, and its copy is deleted", async () => {
  const file = createPickedFile("");
  file.readText.mockRejectedValue(new Error("The text encoding could not be determined."));
  const { pickBackup } = await createTransfer(file);

  expect(await pickBackup()).toEqual({ failure: "unreadable" });
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});
