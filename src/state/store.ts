import { combineSlices, configureStore, type Store } from "@reduxjs/toolkit";

import type { Settings, SpeechRate } from "@/src/domain/settings/settings";

import { noteDraftsSlice } from "./noteDraftsSlice";
import { settingsSlice } from "./settingsSlice";
import { toneSessionsSlice } from "./toneSessionsSlice";
import { voiceSlice } from "./voiceSlice";

const rootReducer = combineSlices(noteDraftsSlice, settingsSlice, toneSessionsSlice, voiceSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createAppStore(settings: Settings): AppStore {
  return configureStore({ reducer: rootReducer, preloadedState: { settings } });
}

export function selectSpeechRate(state: RootState): SpeechRate {
  return state.voice.rateOverride ?? state.settings.speechRate;
}

export function selectIsVoiceMissing(state: RootState): boolean {
  return state.voice.availability === "missing";
}
