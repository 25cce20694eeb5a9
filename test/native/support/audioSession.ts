import { Platform } from "react-native";

function createInitialState() {
  return { category: "soloAmbient", mode: "default", isActive: false };
}

/** The iOS audio session that speech, playback and recognition share. The silent switch is on. */
export const audioSession = createInitialState();

export function resetAudioSession() {
  Object.assign(audioSession, createInitialState());
}

/** False when a sound that starts now would be muted or quiet. */
export function isOutputAudible() {
  if (Platform.OS !== "ios") return true;
  return audioSession.category === "playback" && audioSession.mode === "default";
}
