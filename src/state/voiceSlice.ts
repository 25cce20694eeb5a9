import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SpeechRate } from "@/src/domain/settings/settings";
import type { VoiceAvailability } from "@/src/platform/speech/Speaker";

import { changeSettings } from "./settingsSlice";

type VoiceState = {
  availability: VoiceAvailability;
  isHelpOpen: boolean;
  /** The speed chosen in a player. It lasts until the app closes or the default speed changes. */
  rateOverride: SpeechRate | null;
};

const initialState: VoiceState = { availability: "unknown", isHelpOpen: false, rateOverride: null };

export const voiceSlice = createSlice({
  name: "voice",
  initialState,
  reducers: {
    setVoiceAvailability(state, action: PayloadAction<VoiceAvailability>) {
      state.availability = action.payload;
    },
    openVoiceHelp(state) {
      state.isHelpOpen = true;
    },
    closeVoiceHelp(state) {
      state.isHelpOpen = false;
    },
    overrideSpeechRate(state, action: PayloadAction<SpeechRate>) {
      state.rateOverride = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(changeSettings, (state, action) => {
      if (action.payload.speechRate) state.rateOverride = null;
    });
  },
});

export const { setVoiceAvailability, openVoiceHelp, closeVoiceHelp, overrideSpeechRate } =
  voiceSlice.actions;
