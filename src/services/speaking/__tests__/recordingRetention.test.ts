import {
  deleteOrphanedRecordings,
  MAX_RETAINED_RECORDINGS,
  saveSpeakingAttempt,
} from "@/src/services/speaking/recordingRetention";
import { createSpeakingAttemptRepository } from "@/src/storage/speakingAttemptRepository";
import { createMemoryFileStore } from "@/test/fakes/memoryFileStore";
import { countRows } from "@/test/support/insertRecords";
import { openUserDatabase } from "@/test/support/userDatabase";

let database;
let repository;
let files;

beforeEach(async () => {
  database = await openUserDatabase();
  repository = createSpeakingAttemptRepository(database);
  files = createMemoryFileStore();
});

async function saveAttempt(index: number, audioUri: string | null = `recordings/${index}.wav`) {
  if (audioUri) await files.writeBytes(audioUri, new Uint8Array(100));
  await saveSpeakingAttempt(repository, files, {
    id: `attempt-${index}`,
    segmentId: null,
    targetText: "你好",
    recognizedText: "你好",
    score: 100,
    audioUri,
    createdAt: new Date(index * 1000).toISOString(),
  });
}

async function saveAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await saveAttempt(index);
}

test("a recording beyond the limit deletes the oldest file", async () => {
  await saveAttempts(MAX_RETAINED_RECORDINGS + 1);

  expect(await files.getFileSize("recordings/0.wav")).toBeNull();
  expect(await files.listFileNames("recordings")).toHaveLength(MAX_RETAINED_RECORDINGS);
});

test("an attempt outlives its deleted recording", async () => {
  await saveAttempts(MAX_RETAINED_RECORDINGS + 1);

  expect(await repository.listRecordingPaths()).not.toContain("recordings/0.wav");
  expect(await countRows(database, "speaking_attempt")).toBe(MAX_RETAINED_RECORDINGS + 1);
});

test("an attempt without audio does not count towards the limit", async () => {
  await saveAttempts(MAX_RETAINED_RECORDINGS);

  await saveAttempt(MAX_RETAINED_RECORDINGS, null);

  expect(await files.listFileNames("recordings")).toHaveLength(MAX_RETAINED_RECORDINGS);
});

test("a file that cannot be deleted does not fail the save", async () => {
  jest.spyOn(files, "deleteFile").mockRejectedValue(new Error("EBUSY"));

  await expect(saveAttempts(MAX_RETAINED_RECORDINGS + 1)).resolves.toBeUndefined();
});

test("only files that no attempt refers to are deleted as orphans", async () => {
  await saveAttempt(0);
  await files.writeBytes("recordings/orphan.wav", new Uint8Array(100));

  await deleteOrphanedRecordings(repository, files);

  expect(await files.listFileNames("recordings")).toEqual(["0.wav"]);
});

test("no file is deleted as an orphan when the attempts cannot be read", async () => {
  await saveAttempt(0);
  jest.spyOn(repository, "listRecordingPaths").mockRejectedValue(new Error("SQLITE_IOERR"));

  await deleteOrphanedRecordings(repository, files);

  expect(await files.listFileNames("recordings")).toEqual(["0.wav"]);
});
