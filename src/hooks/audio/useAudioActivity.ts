import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/src/hooks/useServices";
import type { AudioActivity } from "@/src/services/audio/audioCoordinator";

type AudioActivityControls<Key> = {
  /** The key of this component's running activity, or null. */
  activeKey: Key | null;
  startActivity<Result>(key: Key, activity: AudioActivity<Result>): Promise<Result>;
  cancelActivity(): void;
};

function createAbortedSignal(): AbortSignal {
  const controller = new AbortController();
  controller.abort();
  return controller.signal;
}

/** Runs audio one activity at a time, and cancels it when the screen blurs or the component unmounts. */
export function useAudioActivity<Key>(): AudioActivityControls<Key> {
  const { audio } = useServices();
  const navigation = useNavigation();
  const [activeKey, setActiveKey] = useState<Key | null>(null);
  const cancelRef = useRef<(() => void) | null>(null);

  const cancelActivity = useCallback(() => cancelRef.current?.(), []);
  useFocusEffect(useCallback(() => cancelActivity, [cancelActivity]));

  function startActivity<Result>(key: Key, activity: AudioActivity<Result>): Promise<Result> {
    // Autoplay follows a load, which can finish after the learner has left.
    if (AppState.currentState === "background" || !navigation.isFocused()) {
      return activity(createAbortedSignal());
    }

    const { result, cancel } = audio.startActivity(activity);
    cancelRef.current = cancel;
    setActiveKey(key);
    return result.finally(() => {
      if (cancelRef.current === cancel) setActiveKey(null);
    });
  }

  return { activeKey, startActivity, cancelActivity };
}
