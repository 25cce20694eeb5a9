import {
  type Speaker,
  SPEECH_LANGUAGE,
  type VoiceAvailability,
} from "@/src/platform/speech/Speaker";
import { waitForDelay } from "@/src/services/audio/waitForDelay";

export const UTTERANCE_DURATION_MS = 1000;

/** A test scripts the speaker by assigning `availability` and `isFailing`. */
type FakeSpeaker = Speaker & {
  availability: VoiceAvailability;
  isFailing: boolean;
  isSpeaking: boolean;
  utterances: { text: string; rate: number; language: string }[];
};

export function createFakeSpeaker(): FakeSpeaker {
  const speaker: FakeSpeaker = {
    availability: "available",
    isFailing: false,
    isSpeaking: false,
    utterances: [],
    detectVoice: async () => speaker.availability,
    async speakText(text, { rate, signal }) {
      if (signal.aborted) return "cancelled";
      if (speaker.isFailing) return "failed";

      speaker.utterances.push({ text, rate, language: SPEECH_LANGUAGE });
      speaker.isSpeaking = true;
      await waitForDelay(UTTERANCE_DURATION_MS, signal);
      speaker.isSpeaking = false;
      return signal.aborted ? "cancelled" : "completed";
    },
  };
  return speaker;
}
