import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "@/src/domain/settings/settings";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changeSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { changeSettings } = settingsSlice.actions;
