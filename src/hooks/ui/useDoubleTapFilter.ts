import { useRef } from "react";

import { useServices } from "@/src/hooks/useServices";

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that calls `action` at most once in DOUBLE_TAP_INTERVAL_MS. */
export function useDoubleTapFilter<Input = void>(
  action: (input: Input) => void,
): (input: Input) => void {
  const { clock } = useServices().platform;
  const lastCallTimeMsRef = useRef(-Infinity);

  return (input) => {
    const timeMs = clock().getTime();
    // The system time can move backwards.
    if (Math.abs(timeMs - lastCallTimeMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastCallTimeMsRef.current = timeMs;
    action(input);
  };
}
