import { useEffect, useEffectEvent, useRef } from "react";

import type { Speakable } from "@/src/domain/content/speechText";

import { useIsVoiceMissing } from "./useIsVoiceMissing";
import { useSpeech } from "./useSpeech";

/**
 * Speaks each new `expression`, unless the voice is missing or failed last time. Returns a function
 * that speaks it again.
 */
export function useAutoplayedSpeech(expression: Speakable): () => void {
  const { startSpeech } = useSpeech();
  const isVoiceMissing = useIsVoiceMissing();
  const hasFailedRef = useRef(false);

  async function speakExpression(): Promise<void> {
    hasFailedRef.current = (await startSpeech(expression)) === "failed";
  }

  const autoplayExpression = useEffectEvent(() => {
    if (!isVoiceMissing && !hasFailedRef.current) void speakExpression();
  });
  useEffect(() => autoplayExpression(), [expression.hanzi]);

  return speakExpression;
}
