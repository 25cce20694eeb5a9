import appConfig from "@/app.json";
import contentDatabase from "@/assets/generated/content.db";
import dictionaryDatabase from "@/assets/generated/dictionary.db";
import type { AppPlatform } from "@/src/platform/AppPlatform";
import { computeSha256 } from "@/src/platform/files/computeSha256";
import { createAsyncStorageFlagStore } from "@/src/platform/flags/asyncStorageFlagStore";
import { createAxiosHttpClient } from "@/src/platform/network/axiosHttpClient";

import { readScenario } from "./scenario";
import { createBrowserAudioPlayer } from "./stand-ins/browserAudioPlayer";
import { createBrowserBundledAsset } from "./stand-ins/browserBundledAsset";
import { createBrowserDatabaseFactory } from "./stand-ins/browserDatabaseFactory";
import { createBrowserDevice } from "./stand-ins/browserDevice";
import { createBrowserFileStore } from "./stand-ins/browserFileStore";
import { createBrowserMicrophone } from "./stand-ins/browserMicrophone";
import { createBrowserSpeaker } from "./stand-ins/browserSpeaker";
import { applyDictionaryScenario } from "./stand-ins/dictionaryScenario";
import { createSimulatedRecognizer } from "./stand-ins/simulatedRecognizer";
import { applyStartupScenario } from "./stand-ins/startupScenario";
import { getManifestUrl } from "./update-server/scenarios";

export function createDevPlatform(): AppPlatform {
  const files = createBrowserFileStore();
  const { update } = readScenario();

  return {
    speaker: createBrowserSpeaker(),
    recognizer: createSimulatedRecognizer(files),
    microphone: createBrowserMicrophone(),
    audioPlayer: createBrowserAudioPlayer(files),
    databases: applyStartupScenario(createBrowserDatabaseFactory(files), files),
    files,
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
  };
}
