import { setAudioModeAsync } from "expo-audio";

/**
 * Makes playback audible under the iOS silent switch and undoes the recording category that speech
 * recognition and the microphone stream leave behind. Never rejects: iOS refuses the change during
 * a phone call, and the activity that follows reports its own failure.
 */
export async function restorePlaybackMode(): Promise<void> {
  // iOS resets omitted fields to their defaults, and only "doNotMix" resets the session's mode.
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "doNotMix",
  }).catch(() => undefined);
}
