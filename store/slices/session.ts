import { createSlice } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
}

const initialState: SessionState = { token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: { expireSession: () => initialState },
  selectors: { selectToken: (state) => state.token },
});

export const { expireSession } = sessionSlice.actions;
export const { selectToken } = sessionSlice.selectors;
