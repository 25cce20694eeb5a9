import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";

export const SPEECH_LANGUAGE = "zh-HK";

/** "unknown" means that the speech engine did not answer. */
export type VoiceAvailability = "available" | "missing" | "unknown";

export type SpeechOptions = {
  rate: number;
  signal: AbortSignal;
};

export type Speaker = {
  /** Lists the installed voices again and selects a Cantonese one. Never rejects. */
  detectVoice(): Promise<VoiceAvailability>;
  /** Speaks `text` in Cantonese until it ends or `signal` aborts. Never rejects. */
  speakText(text: string, options: SpeechOptions): Promise<PlaybackOutcome>;
};
