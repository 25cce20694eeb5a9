import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

export function useAppStateChange(listener: (isActive: boolean) => void): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      notifyListener(state === "active"),
    );
    return () => subscription.remove();
  }, []);
}
