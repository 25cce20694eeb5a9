import { File } from "expo-file-system";
import type { ExpoSpeechRecognitionOptions as StartOptions } from "expo-speech-recognition";
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

import { audioSession } from "./audioSession";
import { nativeNetwork } from "./scriptedNetwork";

export const ON_DEVICE_SERVICE = "com.google.android.as";
export const NETWORK_SERVICE = "com.google.android.tts";
/** The delay between `start`, `stop` or `abort` and the events that answer it. */
const RESPONSE_DELAY_MS = 50;

const SILENCE_TIMEOUT_MS = 3000;
const IS_IOS = Platform.OS === "ios";

function createInitialState() {
  return {
    permission: "granted" as "granted" | "undetermined" | "denied",
    promptAnswer: "granted" as "granted" | "denied",
    refusalCount: 0,
    /** iOS lists every locale; Android, only those of its on-device service. */
    locales: IS_IOS ? ["en-US", "yue-CN", "zh-CN", "zh-HK"] : ["cmn-Hans-CN", "en-US"],
    /** The locales that work without a connection. */
    installedLocales: ["en-US"],
    localeQuery: "resolves" as "resolves" | "rejects" | "hangs",
    /** Android's recognition services, the default first. */
    services: IS_IOS ? [] : [NETWORK_SERVICE, ON_DEVICE_SERVICE],
    /** A download status, an `error_N` code or "hangs". */
    modelDownload: "download_success",
    supportsRecording: true,
    recordingBytes: 32_044,
    /** A test replaces these to script other answers to `start` and `stop`. */
    answerStart,
    answerStop,

    startCalls: [] as StartOptions[],
    isListening: false,
    interimText: "",
    hasResult: false,
  };
}

/** The phone behind the scripted module. A test assigns the fields that differ on its phone. */
export const nativeRecognition = createInitialState();
export const recognitionEvents = new EventEmitter();

let activeOptions: StartOptions | null = null;
let timers: ReturnType<typeof setTimeout>[] = [];

export function resetNativeRecognition() {
  timers.forEach(clearTimeout);
  timers = [];
  activeOptions = null;
  recognitionEvents.removeAllListeners();
  Object.assign(nativeRecognition, createInitialState());
}

function scheduleResponse(respond: () => void, delayMs = RESPONSE_DELAY_MS) {
  timers.push(setTimeout(respond, delayMs));
}

export function emitEvent(eventName: string, event: unknown = null) {
  // An EventEmitter throws on an "error" event that has no listener.
  if (recognitionEvents.listenerCount(eventName) > 0) recognitionEvents.emit(eventName, event);
}

export function emitError(error: string) {
  emitEvent("error", { error, message: error });
}

/** The learner says `transcript`. Unless a test finalises it first, `stop` does. */
export function emitInterimResult(transcript: string) {
  Object.assign(nativeRecognition, { interimText: transcript, hasResult: true });
  emitEvent("result", { isFinal: false, results: [{ transcript }] });
}

export function emitFinalResult(transcript: string) {
  Object.assign(nativeRecognition, { interimText: "", hasResult: true });
  emitEvent("result", { isFinal: true, results: [{ transcript }] });
}

function writeRecording() {
  const recording = activeOptions?.recordingOptions;
  if (!recording?.persist || !nativeRecognition.supportsRecording) return null;

  // Like Android, this neither percent-decodes the directory nor creates it.
  const directory = recording.outputDirectory?.replace("file://", "");
  const file = new File(encodeURI(`file://${directory}/${recording.outputFileName}`));
  if (!file.parentDirectory.exists) return null;
  file.write(new Uint8Array(nativeRecognition.recordingBytes));
  return file.uri;
}

export function endSession() {
  emitEvent("audioend", { uri: writeRecording() });
  activeOptions = null;
  nativeRecognition.isListening = false;
  emitEvent("end");
}

export function failSession(error: string) {
  emitError(error);
  endSession();
}

export function beginListening() {
  nativeRecognition.isListening = true;
  for (const eventName of IS_IOS ? ["start", "audiostart"] : ["audiostart", "start"]) {
    emitEvent(eventName);
  }
}

function answerStart(options: StartOptions): void {
  const { permission, locales, installedLocales, services } = nativeRecognition;
  const { lang = "en-US", androidRecognitionServicePackage: service = services[0] } = options;
  if (permission !== "granted") return failSession("not-allowed");
  if (IS_IOS && !locales.includes(lang)) return failSession("language-not-supported");

  beginListening();
  if (installedLocales.includes(lang)) return;
  // Without a model, iOS silently uses the network even when on-device recognition is required.
  if (!IS_IOS && (options.requiresOnDeviceRecognition || service === ON_DEVICE_SERVICE)) {
    failSession("language-not-supported");
  } else if (!nativeNetwork.isOnline) {
    failSession(IS_IOS ? "service-not-allowed" : "network");
  }
}

function answerStop(): void {
  if (!nativeRecognition.hasResult) {
    if (!IS_IOS) emitEvent("nomatch");
    emitError("no-speech");
  } else if (nativeRecognition.interimText !== "") {
    emitFinalResult(nativeRecognition.interimText);
  }
  endSession();
}

export function startSession(options: StartOptions) {
  nativeRecognition.startCalls.push(options);
  Object.assign(nativeRecognition, { interimText: "", hasResult: false });
  scheduleResponse(() => {
    activeOptions = options;
    // The module never restores the audio session.
    audioSession.category = options.iosCategory?.category ?? "playAndRecord";
    audioSession.mode = options.iosCategory?.mode ?? "measurement";
    nativeRecognition.answerStart(options);
  });
  if (!options.continuous) scheduleResponse(stopSession, SILENCE_TIMEOUT_MS);
}

/** A call that overtakes `start` is lost. */
export function stopSession() {
  if (activeOptions) scheduleResponse(() => nativeRecognition.answerStop());
}

/** A call that overtakes `start` is acknowledged, but the session still starts. */
export function abortSession() {
  scheduleResponse(() => failSession("aborted"), activeOptions ? RESPONSE_DELAY_MS : 0);
}
