import { RECORDINGS_DIRECTORY } from "@/src/services/files/recordingFiles";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { createFakeFileTransfer } from "@/test/fakes/fakeFileTransfer";

import { createMemoryPlatform } from "./createMemoryPlatform";

/**
 * A phone in flight mode with a fresh install: the built content over real SQLite, and fakes for
 * the hardware. Its files and user database outlive an app restart.
 */
export async function createTestPlatform() {
  return {
    ...(await createMemoryPlatform()),
    audioPlayer: { playFile: jest.fn().mockResolvedValue("completed") },
    fileTransfer: createFakeFileTransfer(),
    http: { getJson: jest.fn().mockRejectedValue(new Error("Network Error")) },
    device: createFakeDevice(),
  };
}

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;

/** Makes every write to the user database fail, or succeed again. */
export function setWritesFailing(platform: TestPlatform, isFailing: boolean) {
  return platform.userDatabase.runScript(`PRAGMA query_only = ${isFailing}`);
}

export function listRecordingFiles({ files }: TestPlatform) {
  return files.listFileNames(RECORDINGS_DIRECTORY);
}

export function listSpokenTexts({ speaker }: TestPlatform) {
  return speaker.utterances.map((utterance) => utterance.text);
}
