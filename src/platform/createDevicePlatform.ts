import Constants from "expo-constants";

import contentDatabase from "@/assets/generated/content.db";
import dictionaryDatabase from "@/assets/generated/dictionary.db";

import type { AppPlatform } from "./AppPlatform";
import { createExpoAudioPlayer } from "./audio/expoAudioPlayer";
import { createExpoMicrophone } from "./audio/expoMicrophone";
import { createExpoDatabaseFactory } from "./database/expoDatabaseFactory";
import { createExpoDevice } from "./device/expoDevice";
import { computeSha256 } from "./files/computeSha256";
import { createExpoBundledAsset } from "./files/expoBundledAsset";
import { createExpoFileStore } from "./files/expoFileStore";
import { createExpoFileTransfer } from "./files/expoFileTransfer";
import { createAsyncStorageFlagStore } from "./flags/asyncStorageFlagStore";
import { createAxiosHttpClient } from "./network/axiosHttpClient";
import { createExpoNetwork } from "./network/expoNetwork";
import { createExpoRecognizer } from "./speech/expoRecognizer";
import { createExpoSpeaker } from "./speech/expoSpeaker";

export function createDevicePlatform(): AppPlatform {
  const network = createExpoNetwork();
  return {
    speaker: createExpoSpeaker(),
    recognizer: createExpoRecognizer(network),
    microphone: createExpoMicrophone(),
    audioPlayer: createExpoAudioPlayer(),
    databases: createExpoDatabaseFactory(),
    files: createExpoFileStore(),
    fileTransfer: createExpoFileTransfer(),
    flags: createAsyncStorageFlagStore(),
    contentAsset: createExpoBundledAsset(contentDatabase),
    dictionaryAsset: createExpoBundledAsset(dictionaryDatabase),
    http: createAxiosHttpClient(),
    network,
    manifestUrl: process.env.EXPO_PUBLIC_CONTENT_MANIFEST_URL || null,
    computeSha256,
    appVersion: Constants.expoConfig?.version ?? "unknown",
    device: createExpoDevice(),
    clock: () => new Date(),
    random: Math.random,
  };
}
