import { getAvailableVoicesAsync, type Voice } from "expo-speech";

import { restorePlaybackMode } from "@/src/platform/audio/audioMode";
import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";

import { waitUnlessAborted, waitWithTimeout } from "./boundedWait";
import { selectCantoneseVoice } from "./selectCantoneseVoice";
import type { Speaker, SpeechOptions, VoiceAvailability } from "./Speaker";
import { speakUtterance, stopSpeech } from "./speakUtterance";

/** Android lists voices only once its engine has initialised, which may never happen. */
const VOICE_LIST_TIMEOUT_MS = 5000;

export function createExpoSpeaker(): Speaker {
  let selectedVoice: Voice | null = null;

  async function detectVoice(): Promise<VoiceAvailability> {
    const voices = await waitWithTimeout(getAvailableVoicesAsync(), VOICE_LIST_TIMEOUT_MS);
    selectedVoice = selectCantoneseVoice(voices ?? []);
    if (voices === null) return "unknown";
    return selectedVoice ? "available" : "missing";
  }

  async function speakText(text: string, options: SpeechOptions): Promise<PlaybackOutcome> {
    if (!selectedVoice) await waitUnlessAborted(detectVoice(), options.signal);
    const voice = selectedVoice;
    if (voice) await Promise.all([stopSpeech(), restorePlaybackMode()]);
    if (options.signal.aborted) return "cancelled";
    if (!voice) return "failed";

    const outcome = await speakUtterance(text, voice, options);
    // The voice may have been uninstalled, so the next utterance lists the voices again.
    if (outcome === "failed") selectedVoice = null;
    return outcome;
  }

  return { detectVoice, speakText };
}
