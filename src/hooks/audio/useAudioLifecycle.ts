import { useAppStateChange } from "@/src/hooks/device/useAppStateChange";
import { useForegroundEffect } from "@/src/hooks/device/useForegroundEffect";
import { useAppDispatch } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import { setVoiceAvailability } from "@/src/state/voiceSlice";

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
