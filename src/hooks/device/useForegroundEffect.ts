import { useEffect, useEffectEvent } from "react";

import { useAppStateChange } from "./useAppStateChange";

/** Runs `effect` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => Promise<void>): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => void runEffect(), []);

  useAppStateChange((isActive) => {
    if (isActive) void effect();
  });
}
