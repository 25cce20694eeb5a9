import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Note } from "@/src/domain/records/types";

export type NoteDraft = Omit<Note, "updatedAt">;

/** Edits that have not reached the database, by note id. */
const initialState: Record<string, NoteDraft> = {};

export const noteDraftsSlice = createSlice({
  name: "noteDrafts",
  initialState,
  reducers: {
    storeNoteDraft(state, action: PayloadAction<NoteDraft>) {
      state[action.payload.id] = action.payload;
    },
    removeNoteDraft(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
    clearNoteDrafts: () => initialState,
  },
});

export const { storeNoteDraft, removeNoteDraft, clearNoteDrafts } = noteDraftsSlice.actions;
