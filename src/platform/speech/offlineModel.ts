import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import { waitWithTimeout } from "./boundedWait";
import type { ModelDownloadOutcome } from "./Recognizer";
import { findYueLocale, listSupportedLocales } from "./recognizerCandidates";

/** Android 14 answers only when the download ends. The system continues it after this timeout. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Never finds one on iOS, which reports every supported locale as installed. */
export async function findDownloadableLocale(): Promise<string | undefined> {
  const { locales, installedLocales } = await listSupportedLocales();
  return findYueLocale(installedLocales) ? undefined : findYueLocale(locales);
}

export async function requestModelDownload(): Promise<ModelDownloadOutcome> {
  const locale = findYueLocale((await listSupportedLocales()).locales);
  if (!locale) return "failed";

  const download = ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale }).then(
    ({ status }): ModelDownloadOutcome => (status === "download_success" ? "installed" : "pending"),
    (): ModelDownloadOutcome => "failed",
  );
  return (await waitWithTimeout(download, DOWNLOAD_TIMEOUT_MS)) ?? "pending";
}
