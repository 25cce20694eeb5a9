import memoize from "lodash/memoize";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { createRandom } from "@/scripts/shared/createRandom";
import { CONTENT_DATABASE_PATH, DICTIONARY_DATABASE_PATH } from "@/scripts/shared/paths";
import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import type { AppPlatform } from "@/src/platform/AppPlatform";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { createFakeFileTransfer } from "@/test/fakes/fakeFileTransfer";
import { createFakeMicrophone } from "@/test/fakes/fakeMicrophone";
import { createFakeRecognizer } from "@/test/fakes/fakeRecognizer";
import { createFakeSpeaker } from "@/test/fakes/fakeSpeaker";
import { createMemoryFileStore } from "@/test/fakes/memoryFileStore";

const readAsset = memoize((filePath: string) => readFileSync(filePath));

/**
 * A phone in flight mode with a fresh install: the built content over real SQLite, and fakes for
 * the hardware. Its files and user database outlive an app restart.
 */
export async function createTestPlatform() {
  const files = createMemoryFileStore();
  const userDatabase = await openMemoryDatabase();
  const flags = new Set<string>();

  const createAsset = (filePath: string) => ({
    fingerprint: "test",
    copyTo: (path: string) => files.writeBytes(path, readAsset(filePath)),
  });

  const platform = {
    speaker: createFakeSpeaker(),
    recognizer: createFakeRecognizer(files),
    microphone: createFakeMicrophone(),
    audioPlayer: { playFile: jest.fn().mockResolvedValue("completed") },
    databases: {
      openUserDatabase: async () => ({ ...userDatabase, close: async () => {} }),
      openReadOnlyDatabase: async (path) => openMemoryDatabase(await files.readBytes(path)),
    },
    files,
    fileTransfer: createFakeFileTransfer(),
    flags: {
      hasFlag: async (flag) => flags.has(flag),
      setFlag: async (flag) => void flags.add(flag),
    },
    contentAsset: createAsset(CONTENT_DATABASE_PATH),
    dictionaryAsset: createAsset(DICTIONARY_DATABASE_PATH),
    http: { getJson: jest.fn().mockRejectedValue(new Error("Network Error")) },
    network: { isOnline: async () => false },
    manifestUrl: null as string | null,
    computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    appVersion: "1.2.3",
    device: createFakeDevice(),
    clock: () => new Date(),
    random: createRandom(1),
  } satisfies AppPlatform;

  return { ...platform, userDatabase };
}

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;

/** Makes every write to the user database fail, or succeed again. */
export function setWritesFailing(platform: TestPlatform, isFailing: boolean) {
  return platform.userDatabase.runScript(`PRAGMA query_only = ${isFailing}`);
}
