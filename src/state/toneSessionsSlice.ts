import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ToneAttempt } from "@/src/domain/records/types";
import {
  advanceQuestion,
  appendAttempt,
  INITIAL_TONE_SESSION,
  type ToneSession,
} from "@/src/domain/tone-practice/session";

/** The open Tone Practice and Ear training sessions that have an answer, by session id. */
const initialState: Record<string, ToneSession> = {};

function getSession(state: typeof initialState, sessionId: string): ToneSession {
  return state[sessionId] ?? INITIAL_TONE_SESSION;
}

export const toneSessionsSlice = createSlice({
  name: "toneSessions",
  initialState,
  reducers: {
    recordToneAttempt(state, { payload: attempt }: PayloadAction<ToneAttempt>) {
      state[attempt.sessionId] = appendAttempt(getSession(state, attempt.sessionId), attempt);
    },
    advanceToneSession(state, { payload: sessionId }: PayloadAction<string>) {
      state[sessionId] = advanceQuestion(getSession(state, sessionId));
    },
    removeToneSession(state, { payload: sessionId }: PayloadAction<string>) {
      delete state[sessionId];
    },
  },
  selectors: { selectToneSession: getSession },
});

export const { recordToneAttempt, advanceToneSession, removeToneSession } =
  toneSessionsSlice.actions;
export const { selectToneSession } = toneSessionsSlice.selectors;
