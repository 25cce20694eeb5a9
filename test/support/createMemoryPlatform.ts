import memoize from "lodash/memoize";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { createRandom } from "@/scripts/shared/createRandom";
import { CONTENT_DATABASE_PATH, DICTIONARY_DATABASE_PATH } from "@/scripts/shared/paths";
import { openMemoryDatabase } from "@/scripts/shared/sqlJsDatabase";
import type { AppPlatform } from "@/src/platform/AppPlatform";
import { createFakeMicrophone } from "@/test/fakes/fakeMicrophone";
import { createFakeRecognizer } from "@/test/fakes/fakeRecognizer";
import { createFakeSpeaker } from "@/test/fakes/fakeSpeaker";
import { createMemoryFileStore } from "@/test/fakes/memoryFileStore";

const readAsset = memoize((filePath: string) => readFileSync(filePath));

/** The part of the test platform that needs no Jest mock, which the benchmarks also use. */
export async function createMemoryPlatform() {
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
    databases: {
      openUserDatabase: async () => ({ ...userDatabase, close: async () => {} }),
      openReadOnlyDatabase: async (path) => openMemoryDatabase(await files.readBytes(path)),
    },
    files,
    flags: {
      hasFlag: async (flag) => flags.has(flag),
      setFlag: async (flag) => void flags.add(flag),
    },
    contentAsset: createAsset(CONTENT_DATABASE_PATH),
    dictionaryAsset: createAsset(DICTIONARY_DATABASE_PATH),
    network: { isOnline: async () => false },
    manifestUrl: null as string | null,
    computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    appVersion: "1.2.3",
    clock: () => new Date(),
    random: createRandom(1),
  } satisfies Partial<AppPlatform>;

  return { ...platform, userDatabase };
}
