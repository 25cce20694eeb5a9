import {
  type AndroidIntentOptions,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
  type RecordingOptions,
} from "expo-speech-recognition";
import { Platform } from "react-native";

import { listSpokenCharacters } from "@/src/domain/scoring/characters";
import { prepareDestinationFile } from "@/src/platform/files/documentFiles";

import type { RecognitionOptions } from "./Recognizer";
import type { RecognizerCandidate } from "./recognizerCandidates";

const ANDROID_13_API_LEVEL = 33;
/** Dictation mode often drops one or two syllables. */
const MAX_SHORT_TARGET_LENGTH = 2;
const LEVEL_INTERVAL_MS = 100;
const RECORDING_SAMPLE_RATE_HZ = 16_000;

function prepareRecording(recordingPath: string): RecordingOptions {
  if (!ExpoSpeechRecognitionModule.supportsRecording()) return { persist: false };

  // Android neither creates the output directory nor percent-decodes it.
  const file = prepareDestinationFile(recordingPath);
  return {
    persist: true,
    outputDirectory: decodeURIComponent(file.parentDirectory.uri.replace("file://", "")),
    outputFileName: file.name,
    outputSampleRate: RECORDING_SAMPLE_RATE_HZ,
    outputEncoding: "pcmFormatInt16",
  };
}

function createIntentOptions(isShortTarget: boolean): Partial<AndroidIntentOptions> {
  // The module resolves each key by reflection, and fails to start on one that the OS lacks.
  const canDisableMasking = Platform.OS === "android" && Platform.Version >= ANDROID_13_API_LEVEL;
  return {
    EXTRA_LANGUAGE_MODEL: isShortTarget ? "web_search" : "free_form",
    // Slang that is transcribed as asterisks could never match its target.
    ...(canDisableMasking && { EXTRA_MASK_OFFENSIVE_WORDS: false }),
  };
}

/** Omits `contextualStrings`: biasing the recogniser towards the target would inflate scores. */
export function prepareStartOptions(
  candidate: RecognizerCandidate,
  { targetText, recordingPath }: RecognitionOptions,
): ExpoSpeechRecognitionOptions {
  const isShortTarget = listSpokenCharacters(targetText).length <= MAX_SHORT_TARGET_LENGTH;
  return {
    ...candidate,
    interimResults: true,
    maxAlternatives: 1,
    // Otherwise a pause of two or three seconds ends the session while the button is held.
    continuous: true,
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    recordingOptions: prepareRecording(recordingPath),
    androidIntentOptions: createIntentOptions(isShortTarget),
    iosTaskHint: isShortTarget ? "confirmation" : "dictation",
    // The module's own default, measurement mode, makes later playback quiet.
    iosCategory: {
      category: "playAndRecord",
      categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
      mode: "default",
    },
  };
}
