import type { Speakable } from "@/src/domain/content/speechText";
import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";

import { useAudioActivity } from "./useAudioActivity";
import { useSpeakExpression } from "./useSpeakExpression";

type SpeechControls = {
  /** The hanzi being spoken through this hook, or null. */
  spokenHanzi: string | null;
  startSpeech(expression: Speakable): Promise<PlaybackOutcome>;
  stopSpeech(): void;
};

export function useSpeech(): SpeechControls {
  const { activeKey, startActivity, cancelActivity } = useAudioActivity<string>();
  const speakExpression = useSpeakExpression();

  return {
    spokenHanzi: activeKey,
    startSpeech: (expression) =>
      startActivity(expression.hanzi, (signal) => speakExpression(expression, signal)),
    stopSpeech: cancelActivity,
  };
}
