import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import { restorePlaybackMode } from "@/src/platform/audio/audioMode";
import type { PermissionStatus } from "@/src/platform/audio/MicrophonePermission";
import { toPermissionStatus } from "@/src/platform/audio/toPermissionStatus";
import type { Network } from "@/src/platform/network/Network";

import { createFallbackPlan } from "./fallbackPlan";
import { findDownloadableLocale, requestModelDownload } from "./offlineModel";
import type { RecognitionOptions, RecognitionOutcome, Recognizer } from "./Recognizer";
import { recognizeWithFallback } from "./recognizeWithFallback";

/** On iOS this covers both the microphone and the speech recognition permission. */
async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await ExpoSpeechRecognitionModule.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await ExpoSpeechRecognitionModule.requestPermissionsAsync());
}

export function createExpoRecognizer(network: Network): Recognizer {
  const plan = createFallbackPlan();

  async function recognizeSpeech(options: RecognitionOptions): Promise<RecognitionOutcome> {
    try {
      // iOS would prompt from `start`, and its dialog cancels the press on the record button.
      if ((await getPermission()) !== "granted") return { status: "permissionDenied" };
      return await recognizeWithFallback(plan, network, options);
    } catch {
      return { status: "failed" };
    } finally {
      await restorePlaybackMode();
    }
  }

  return {
    getPermission,
    requestPermission,
    isAvailable: async () => (await plan.refreshCandidates()).length > 0,
    recognizeSpeech,
    canDownloadOfflineModel: async () => (await findDownloadableLocale()) !== undefined,
    async downloadOfflineModel() {
      const outcome = await requestModelDownload();
      await plan.refreshCandidates();
      return outcome;
    },
  };
}
