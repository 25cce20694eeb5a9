import { useCallback, useEffect } from "react";

import { setVoiceAvailability } from "@/src/state/voiceSlice";

import { useAppStateChange } from "./useAppStateChange";
import { useAppDispatch } from "./useAppStore";
import { useServices } from "./useServices";

/** Looks for a Cantonese voice whenever the app becomes active, and stops audio when it leaves. */
export function useAudioLifecycle(): void {
  const { audio, platform } = useServices();
  const dispatch = useAppDispatch();

  const detectVoice = useCallback(async () => {
    dispatch(setVoiceAvailability(await platform.speaker.detectVoice()));
  }, [dispatch, platform]);

  useEffect(() => void detectVoice(), [detectVoice]);

  useAppStateChange((isActive) => {
    if (isActive) void detectVoice();
    else audio.cancelCurrentActivity();
  });
}
