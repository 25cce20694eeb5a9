import type { Speakable } from "@/src/domain/content/expressions";
import type { PlaybackOutcome } from "@/src/platform/audio/AudioPlayer";

import { useAudioActivity } from "./useAudioActivity";
import { useVoice } from "./useVoice";

type SpeechControls = {
  /** The hanzi being spoken through this hook, or null. */
  spokenHanzi: string | null;
  startSpeech(expression: Speakable): Promise<PlaybackOutcome>;
  stopSpeech(): void;
};

export function useSpeech(): SpeechControls {
  const { activeKey, startActivity, cancelActivity } = useAudioActivity<string>();
  const speakExpression = useVoice();

  return {
    spokenHanzi: activeKey,
    startSpeech: (expression) =>
      startActivity(expression.hanzi, (signal) => speakExpression(expression, signal)),
    stopSpeech: cancelActivity,
  };
}
