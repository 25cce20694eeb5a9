import { setVoiceAvailability } from "@/src/state/voiceSlice";

import { useAppStateChange } from "./useAppStateChange";
import { useAppDispatch } from "./useAppStore";
import { useForegroundEffect } from "./useForegroundEffect";
import { useServices } from "./useServices";

/** Looks for a Cantonese voice whenever the app becomes active, and stops audio when it leaves. */
export function useAudioLifecycle(): void {
  const { audio, platform } = useServices();
  const dispatch = useAppDispatch();

  useForegroundEffect(async () => {
    dispatch(setVoiceAvailability(await platform.speaker.detectVoice()));
  });

  useAppStateChange((isActive) => {
    if (!isActive) audio.cancelCurrentActivity();
  });
}
