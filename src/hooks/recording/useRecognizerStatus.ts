import { useState } from "react";

import { useForegroundEffect } from "@/src/hooks/device/useForegroundEffect";
import { useServices } from "@/src/hooks/useServices";

/** The failures that another attempt would repeat, and that therefore hide the record button. */
export type BlockingFailure = "unavailable" | "offline" | "permissionDenied";

type RecognizerStatus = {
  /** False until the phone has been found to have a recogniser. */
  hasRecognizer: boolean;
  blockingFailure: BlockingFailure | null;
  setBlockingFailure(failure: BlockingFailure | null): void;
};

/** Resets on every return to the foreground, because the learner may have fixed the cause. */
export function useRecognizerStatus(): RecognizerStatus {
  const { recognizer } = useServices().platform;
  const [hasRecognizer, setHasRecognizer] = useState(false);
  const [blockingFailure, setBlockingFailure] = useState<BlockingFailure | null>(null);

  useForegroundEffect(async () => {
    const isAvailable = await recognizer.isAvailable();
    setHasRecognizer(isAvailable);
    setBlockingFailure(isAvailable ? null : "unavailable");
  });

  return { hasRecognizer, blockingFailure, setBlockingFailure };
}
