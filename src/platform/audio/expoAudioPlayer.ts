import { type AudioPlayer as NativePlayer, createAudioPlayer } from "expo-audio";
import once from "lodash/once";

import { getDocumentFile } from "@/src/platform/files/documentFiles";

import { restorePlaybackMode } from "./audioMode";
import type { AudioPlayer, PlaybackOutcome } from "./AudioPlayer";
import { hasAudioSamples } from "./hasAudioSamples";

const START_TIMEOUT_MS = 5000;
/** A player reports its status every 500 ms while it plays. */
const PROGRESS_TIMEOUT_MS = 2000;

function playUntilEnd(player: NativePlayer, signal: AbortSignal): Promise<PlaybackOutcome> {
  return new Promise((resolve) => {
    const settlePlayback = once((outcome: PlaybackOutcome) => {
      clearTimeout(timer);
      subscription.remove();
      signal.removeEventListener("abort", handleAbort);
      resolve(outcome);
    });
    const handleAbort = (): void => settlePlayback("cancelled");
    let timer = setTimeout(() => settlePlayback("failed"), START_TIMEOUT_MS);

    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.error) settlePlayback("failed");
      else if (status.didJustFinish) settlePlayback("completed");
      else if (status.playing) {
        // The system pauses a player for a call or unplugged headphones, with no event of its own.
        clearTimeout(timer);
        timer = setTimeout(() => settlePlayback("cancelled"), PROGRESS_TIMEOUT_MS);
      }
    });
    signal.addEventListener("abort", handleAbort);

    try {
      player.play();
    } catch {
      // iOS throws when it cannot activate the audio session.
      settlePlayback("failed");
    }
  });
}

async function playFile(path: string, signal: AbortSignal): Promise<PlaybackOutcome> {
  await restorePlaybackMode();
  if (signal.aborted) return "cancelled";

  const file = getDocumentFile(path);
  if (!hasAudioSamples(file)) return "failed";

  // Without keepAudioSessionActive, iOS deactivates the session under the next activity.
  const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
  try {
    return await playUntilEnd(player, signal);
  } finally {
    // A retained player would not rewind, and would resume when the app returns to the foreground.
    player.pause();
    player.remove();
    player.release();
  }
}

export function createExpoAudioPlayer(): AudioPlayer {
  return { playFile: (path, signal) => playFile(path, signal).catch(() => "failed") };
}
