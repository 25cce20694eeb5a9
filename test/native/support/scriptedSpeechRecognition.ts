import { Platform } from "react-native";

import {
  abortSession,
  nativeRecognition,
  recognitionEvents,
  startSession,
  stopSession,
} from "./recognitionService";

async function getPermissionsAsync() {
  const { permission, refusalCount } = nativeRecognition;
  // Android prompts until the second refusal.
  const canAskAgain = permission !== "denied" || (Platform.OS === "android" && refusalCount === 1);
  return { status: permission, granted: permission === "granted", canAskAgain, expires: "never" };
}

/** Scripted expo-speech-recognition. Tests control it through recognitionService.ts. */
export const ExpoSpeechRecognitionModule = {
  start: startSession,
  stop: stopSession,
  abort: abortSession,

  addListener(eventName: string, listener: (event: unknown) => void) {
    recognitionEvents.on(eventName, listener);
    return { remove: () => recognitionEvents.off(eventName, listener) };
  },

  getPermissionsAsync,
  async requestPermissionsAsync() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) {
      nativeRecognition.permission = nativeRecognition.promptAnswer;
      if (nativeRecognition.promptAnswer === "denied") nativeRecognition.refusalCount += 1;
    }
    return getPermissionsAsync();
  },

  async getSupportedLocales() {
    const { localeQuery, locales, installedLocales } = nativeRecognition;
    if (localeQuery === "rejects") throw new Error("error_14");
    if (localeQuery === "hangs") await new Promise(() => undefined);
    return { locales, installedLocales: Platform.OS === "ios" ? locales : installedLocales };
  },

  supportsRecording: () => nativeRecognition.supportsRecording,
  isRecognitionAvailable: () => Platform.OS === "ios" || nativeRecognition.services.length > 0,
  getSpeechRecognitionServices: () => nativeRecognition.services,
  getDefaultRecognitionService: () => ({ packageName: nativeRecognition.services[0] ?? "" }),

  async androidTriggerOfflineModelDownload({ locale }: { locale: string }) {
    const status = nativeRecognition.modelDownload;
    if (status.startsWith("error_")) throw Object.assign(new Error(status), { code: status });
    if (status === "hangs") await new Promise(() => undefined);
    if (status === "download_success") nativeRecognition.installedLocales = [locale];
    return { status, message: "" };
  },
};
