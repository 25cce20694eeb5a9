import { getSpeechText, isSpeakable, type Speakable } from "@/src/domain/content/speechText";
import { useToast } from "@/src/hooks/ui/useToast";
import { useAppStore } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";
import { selectIsVoiceMissing, selectSpeechRate } from "@/src/state/store";
import { openVoiceHelp } from "@/src/state/voiceSlice";

type SpeakExpression = (expression: Speakable, signal: AbortSignal) => Promise<PlaybackOutcome>;

/**
 * Returns one step of an audio activity: it speaks at the learner's speed, and explains a missing
 * or failing voice. For a single tap-to-hear button, use `useSpeech`.
 */
export function useSpeakExpression(): SpeakExpression {
  const { speaker } = useServices().platform;
  const store = useAppStore();
  const showToast = useToast();

  return async (expression, signal) => {
    const state = store.getState();
    if (selectIsVoiceMissing(state)) {
      store.dispatch(openVoiceHelp());
      return "failed";
    }

    if (!isSpeakable(expression)) return "completed";

    const rate = selectSpeechRate(state);
    const outcome = await speaker.speakText(getSpeechText(expression), { rate, signal });
    if (outcome === "failed") {
      showToast({
        message: "The Cantonese voice didn’t play.",
        action: { label: "Get help", onPress: () => store.dispatch(openVoiceHelp()) },
      });
    }
    return outcome;
  };
}
