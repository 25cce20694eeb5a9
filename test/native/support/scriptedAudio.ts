import type { AudioMode, AudioPlayerOptions, AudioStatus } from "expo-audio";

import { audioSession, isOutputAudible } from "./audioSession";

const STATUS_INTERVAL_MS = 500;

function createInitialState() {
  return {
    playback: "completes" as "completes" | "emitsError" | "neverStarts" | "throws",
    fileDurationMs: 1000,
    rejectsModeChange: false,
    players: [] as ScriptedPlayer[],
  };
}

/** Scripted expo-audio, without its microphone stream. A test assigns the fields that differ. */
export const nativeAudio = createInitialState();

export function resetNativeAudio() {
  nativeAudio.players.forEach((player) => player.release());
  Object.assign(nativeAudio, createInitialState());
}

class ScriptedPlayer {
  playing = false;
  isAudible = false;
  isRegistered = true;
  isReleased = false;
  private positionMs = 0;
  private timer?: ReturnType<typeof setInterval>;
  private listeners = new Set<(status: Partial<AudioStatus>) => void>();

  constructor(
    readonly uri: string,
    private readonly options: AudioPlayerOptions,
  ) {}

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    if (nativeAudio.playback === "throws") throw new Error("Session activation failed");
    if (nativeAudio.playback === "neverStarts") return;

    audioSession.isActive = true;
    this.playing = true;
    this.isAudible = isOutputAudible();
    this.timer = setInterval(() => this.advancePosition(), STATUS_INTERVAL_MS);
  }

  pause() {
    if (this.isReleased) throw new Error("Cannot use a shared object that was already released");
    clearInterval(this.timer);
    this.playing = false;
    if (!this.options.keepAudioSessionActive) audioSession.isActive = false;
  }

  remove() {
    this.isRegistered = false;
  }

  release() {
    clearInterval(this.timer);
    this.isReleased = true;
  }

  private advancePosition() {
    this.positionMs += STATUS_INTERVAL_MS;
    const error = nativeAudio.playback === "emitsError" ? "Source error" : null;
    const didJustFinish = !error && this.positionMs >= nativeAudio.fileDurationMs;
    if (error || didJustFinish) this.pause();
    this.listeners.forEach((listener) => listener({ playing: this.playing, didJustFinish, error }));
  }
}

export function createAudioPlayer({ uri }: { uri: string }, options: AudioPlayerOptions = {}) {
  const player = new ScriptedPlayer(uri, options);
  nativeAudio.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  if (nativeAudio.rejectsModeChange) throw new Error("Insufficient priority");

  const audibleCategory = mode.allowsRecording ? "playAndRecord" : "playback";
  audioSession.category = mode.playsInSilentMode ? audibleCategory : "ambient";
  // iOS sets the mode only for a category without options.
  if (mode.interruptionMode === "doNotMix" && !mode.allowsRecording) audioSession.mode = "default";
}
