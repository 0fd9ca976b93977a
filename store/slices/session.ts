import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from '@/services/types/members';

export interface SessionState {
  /** False until the token storage has been read. */
  isRestored: boolean;
  credentials: Credentials | null;
  /** The server rejected the token, and the member has not yet seen Sign in. */
  hasExpired: boolean;
  /** The last magic link was requested through "Forgot your password?". */
  isResettingPassword: boolean;
  lastPublishedPostId: string | null;
}

const initialState: SessionState = {
  isRestored: false,
  credentials: null,
  hasExpired: false,
  isResettingPassword: false,
  lastPublishedPostId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setCredentials: (_state, action: PayloadAction<Credentials | null>) => ({
      ...initialState,
      isRestored: true,
      credentials: action.payload,
    }),
    expireSession(state) {
      state.credentials = null;
      state.hasExpired = true;
    },
    acknowledgeExpiry(state) {
      state.hasExpired = false;
    },
    setResettingPassword(state, action: PayloadAction<boolean>) {
      state.isResettingPassword = action.payload;
    },
    setLastPublishedPostId(state, action: PayloadAction<string>) {
      state.lastPublishedPostId = action.payload;
    },
  },
  selectors: {
    selectSession: (state) => state,
    selectToken: (state) => state.credentials?.token ?? null,
    selectUserId: (state) => state.credentials?.userId ?? null,
  },
});

export const {
  setCredentials,
  expireSession,
  acknowledgeExpiry,
  setResettingPassword,
  setLastPublishedPostId,
} = sessionSlice.actions;
export const { selectSession, selectToken, selectUserId } = sessionSlice.selectors;
