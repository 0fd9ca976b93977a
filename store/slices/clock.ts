import { createSelector, createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';

import { getBerlinDate } from '@/utils/berlinTime';

interface ClockState {
  nowMs: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ nowMs: Date.now() }),
  reducers: {
    setNow: (_state, action: PayloadAction<number>) => ({ nowMs: action.payload }),
  },
  selectors: { selectNowMs: (state) => state.nowMs },
});

export const { setNow } = clockSlice.actions;
export const { selectNowMs } = clockSlice.selectors;
export const selectToday = createSelector([selectNowMs], getBerlinDate, { memoize: lruMemoize });
