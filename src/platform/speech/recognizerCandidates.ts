import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { waitWithTimeout } from "./boundedWait";

/** The start options that select one of the phone's recognisers. */
export type RecognizerCandidate = {
  lang: string;
  requiresOnDeviceRecognition: boolean;
  androidRecognitionServicePackage?: string;
};

type SupportedLocales = { locales: string[]; installedLocales: string[] };

const LOCALE_LIST_TIMEOUT_MS = 2000;
const IOS_LOCALES = ["zh-HK", "yue-CN"];
const ANDROID_LOCALE = "yue-Hant-HK";
const GOOGLE_NETWORK_SERVICES = [
  "com.google.android.tts",
  "com.google.android.googlequicksearchbox",
];

/** Empty lists mean unknown: Android reports none below version 13, and the query can hang. */
export async function listSupportedLocales(): Promise<SupportedLocales> {
  const supportedLocales = await waitWithTimeout(
    ExpoSpeechRecognitionModule.getSupportedLocales({}),
    LOCALE_LIST_TIMEOUT_MS,
  );
  return supportedLocales ?? { locales: [], installedLocales: [] };
}

export function findYueLocale(locales: string[]): string | undefined {
  if (locales.includes(ANDROID_LOCALE)) return ANDROID_LOCALE;
  return locales.find((locale) => /^yue($|[-_])/i.test(locale));
}

/** iOS rejects an unlisted locale, and does not say which locales have an on-device model. */
function listIosCandidates({ locales }: SupportedLocales): RecognizerCandidate[] {
  return IOS_LOCALES.filter((lang) => locales.length === 0 || locales.includes(lang)).flatMap(
    (lang) => [
      { lang, requiresOnDeviceRecognition: true },
      { lang, requiresOnDeviceRecognition: false },
    ],
  );
}

/** Android lists only its on-device service's locales, and the default service may be that one. */
function listAndroidCandidates(supportedLocales: SupportedLocales): RecognizerCandidate[] {
  const installedLocale = findYueLocale(supportedLocales.installedLocales);
  const onDeviceCandidates = installedLocale
    ? [{ lang: installedLocale, requiresOnDeviceRecognition: true }]
    : [];
  if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return onDeviceCandidates;

  const defaultCandidate = {
    lang: findYueLocale(supportedLocales.locales) ?? ANDROID_LOCALE,
    requiresOnDeviceRecognition: false,
  };
  const defaultService = ExpoSpeechRecognitionModule.getDefaultRecognitionService().packageName;
  const installedServices = ExpoSpeechRecognitionModule.getSpeechRecognitionServices();
  const googleCandidates = GOOGLE_NETWORK_SERVICES.filter(
    (service) => service !== defaultService && installedServices.includes(service),
  ).map((service) => ({ ...defaultCandidate, androidRecognitionServicePackage: service }));
  return [...onDeviceCandidates, defaultCandidate, ...googleCandidates];
}

/** Lists the recognisers that may support Cantonese, most preferred first. */
export async function listRecognizerCandidates(): Promise<RecognizerCandidate[]> {
  const supportedLocales = await listSupportedLocales();
  return Platform.OS === "ios"
    ? listIosCandidates(supportedLocales)
    : listAndroidCandidates(supportedLocales);
}
