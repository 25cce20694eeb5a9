import appConfig from "@/app.json";
import contentDatabase from "@/assets/generated/content.db";
import dictionaryDatabase from "@/assets/generated/dictionary.db";
import { createRandom } from "@/scripts/shared/createRandom";
import type { AppPlatform } from "@/src/platform/AppPlatform";
import { computeSha256 } from "@/src/platform/files/computeSha256";
import { createAsyncStorageFlagStore } from "@/src/platform/flags/asyncStorageFlagStore";
import { createAxiosHttpClient } from "@/src/platform/network/axiosHttpClient";

import { QUESTION_SEED, readScenario } from "./scenario";
import { createBrowserAudioPlayer } from "./stand-ins/browserAudioPlayer";
import { createBrowserBundledAsset } from "./stand-ins/browserBundledAsset";
import { createBrowserDatabaseFactory } from "./stand-ins/browserDatabaseFactory";
import { createBrowserDevice } from "./stand-ins/browserDevice";
import { createBrowserFileStore } from "./stand-ins/browserFileStore";
import { createBrowserFileTransfer } from "./stand-ins/browserFileTransfer";
import { createBrowserMicrophone } from "./stand-ins/browserMicrophone";
import { createBrowserSpeaker } from "./stand-ins/browserSpeaker";
import { applyDictionaryScenario } from "./stand-ins/dictionaryScenario";
import { applyMicrophoneScenario } from "./stand-ins/microphoneScenario";
import { createSimulatedRecognizer } from "./stand-ins/simulatedRecognizer";
import { applyStartupScenario } from "./stand-ins/startupScenario";
import { getManifestUrl } from "./update-server/scenarios";

export function createDevPlatform(): AppPlatform {
  const files = createBrowserFileStore();
  const { questionOrder, update } = readScenario();

  return {
    speaker: createBrowserSpeaker(),
    recognizer: createSimulatedRecognizer(files),
    microphone: applyMicrophoneScenario(createBrowserMicrophone()),
    audioPlayer: createBrowserAudioPlayer(files),
    databases: applyStartupScenario(createBrowserDatabaseFactory(files), files),
    files,
    fileTransfer: createBrowserFileTransfer(),
    flags: createAsyncStorageFlagStore(),
    contentAsset: createBrowserBundledAsset(contentDatabase, files),
    dictionaryAsset: applyDictionaryScenario(createBrowserBundledAsset(dictionaryDatabase, files)),
    http: createAxiosHttpClient(),
    network: { isOnline: async () => navigator.onLine },
    manifestUrl: update === "noSource" ? null : getManifestUrl(update),
    computeSha256,
    appVersion: appConfig.expo.version,
    device: createBrowserDevice(),
    clock: () => new Date(),
    random: questionOrder === "seeded" ? createRandom(QUESTION_SEED) : Math.random,
  };
}
