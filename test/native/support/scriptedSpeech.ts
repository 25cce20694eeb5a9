import type { SpeechOptions, Voice } from "expo-speech";
import { Platform } from "react-native";

import { isOutputAudible } from "./audioSession";

const START_DELAY_MS = 50;

export function createVoice(identifier: string, language: string, quality = "Default") {
  return { identifier, name: identifier, language, quality } as Voice;
}

export const CANTONESE_VOICE =
  Platform.OS === "ios"
    ? createVoice("com.apple.voice.compact.zh-HK.Sinji", "zh-HK")
    : createVoice("yue-hk-x-jar-local", "yue-HK");

export const OTHER_VOICES = [
  createVoice("en-us-x-sfg-local", "en-US"),
  createVoice("cmn-cn-x-ccc-local", "zh-CN"),
  createVoice("cmn-tw-x-ctc-local", "zh-TW"),
];

function createInitialState() {
  return {
    voices: [...OTHER_VOICES, CANTONESE_VOICE],
    voiceQuery: "resolves" as "resolves" | "rejects" | "hangs",
    playback: "completes" as "completes" | "emitsError" | "neverStarts" | "neverEnds",
    utteranceDurationMs: 500,
    /** Every call of `speak`. */
    utterances: [] as { text: string; options: SpeechOptions; isAudible: boolean }[],
    /** The current utterance, followed by those that wait for it. */
    queue: [] as SpeechOptions[],
  };
}

/** Scripted expo-speech. A test assigns the fields that differ on its phone. */
export const nativeSpeech = createInitialState();

let timer: ReturnType<typeof setTimeout> | undefined;

export function resetNativeSpeech() {
  clearTimeout(timer);
  Object.assign(nativeSpeech, createInitialState());
}

function dequeueUtterance() {
  const options = nativeSpeech.queue.shift();
  if (nativeSpeech.queue.length > 0) timer = setTimeout(startUtterance, START_DELAY_MS);
  return options;
}

function startUtterance() {
  const { playback, queue, utteranceDurationMs } = nativeSpeech;
  if (playback === "neverStarts") return;
  if (playback === "emitsError") {
    // iOS has no error event, and Android's carries no reason.
    if (Platform.OS === "android") dequeueUtterance()?.onError?.(new Error());
    return;
  }

  queue[0].onStart?.();
  if (playback === "completes") {
    timer = setTimeout(() => dequeueUtterance()?.onDone?.(), utteranceDurationMs);
  }
}

export async function getAvailableVoicesAsync() {
  if (nativeSpeech.voiceQuery === "rejects") throw new Error("Unable to get voices");
  if (nativeSpeech.voiceQuery === "hangs") await new Promise(() => undefined);
  return nativeSpeech.voices;
}

export function speak(text: string, options: SpeechOptions) {
  nativeSpeech.utterances.push({ text, options, isAudible: isOutputAudible() });
  const hasVoice = nativeSpeech.voices.some(({ identifier }) => identifier === options.voice);
  // iOS rejects a promise that expo-speech discards; Android substitutes another voice.
  if (Platform.OS === "ios" && options.voice && !hasVoice) return;

  nativeSpeech.queue.push(options);
  if (nativeSpeech.queue.length === 1) timer = setTimeout(startUtterance, START_DELAY_MS);
}

export async function stop() {
  clearTimeout(timer);
  for (const options of nativeSpeech.queue.splice(0)) {
    // iOS reports a stopped utterance as done.
    if (Platform.OS === "ios") options.onDone?.();
    else options.onStopped?.();
  }
}
