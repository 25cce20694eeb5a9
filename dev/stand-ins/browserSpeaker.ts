import { readScenario } from "@/dev/scenario";
import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";
import type { Speaker, SpeechOptions } from "@/src/platform/speech/Speaker";
import { waitForDelay } from "@/src/services/audio/waitForDelay";

const SILENT_CHARACTER_DURATION_MS = 220;
const STALL_MS = 3_600_000;

function findBrowserVoice(): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find((voice) => /^(yue|zh[-_](Hant[-_])?HK)/i.test(voice.lang));
}

function speakAloud(
  text: string,
  voice: SpeechSynthesisVoice,
  { rate, signal }: SpeechOptions,
): Promise<PlaybackOutcome> {
  return new Promise((resolve) => {
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
      voice,
      rate,
      lang: voice.lang,
    });
    utterance.onend = () => resolve("completed");
    utterance.onerror = () => resolve("failed");
    signal.addEventListener("abort", () => {
      resolve("cancelled");
      speechSynthesis.cancel();
    });
    speechSynthesis.speak(utterance);
  });
}

async function speakSilently(
  text: string,
  { rate, signal }: SpeechOptions,
): Promise<PlaybackOutcome> {
  await waitForDelay((text.length * SILENT_CHARACTER_DURATION_MS) / rate, signal);
  return signal.aborted ? "cancelled" : "completed";
}

/** Uses the browser's Cantonese voice, or without one stays silent for as long as speech would take. */
export function createBrowserSpeaker(): Speaker {
  // The first call makes Chromium start loading its voices.
  findBrowserVoice();

  return {
    async detectVoice() {
      const { voice } = readScenario();
      return voice === "missing" || voice === "unknown" ? voice : "available";
    },
    async speakText(text, options) {
      if (readScenario().voice === "stalled") await waitForDelay(STALL_MS, options.signal);
      if (options.signal.aborted) return "cancelled";
      if (readScenario().voice !== "installed") return "failed";
      const voice = findBrowserVoice();
      return voice ? speakAloud(text, voice, options) : speakSilently(text, options);
    },
  };
}
