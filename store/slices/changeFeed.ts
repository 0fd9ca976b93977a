import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { BerlinDate } from '@/utils/berlinTime';

export const changeFeedSchema = v.object({
  /** The last date on which `/content-changes` was applied to the favourites. */
  syncedDate: v.nullable(v.pipe(v.string(), v.isoDate())),
});

const initialState: v.InferOutput<typeof changeFeedSchema> = { syncedDate: null };

export const changeFeedSlice = createSlice({
  name: 'changeFeed',
  initialState,
  reducers: {
    setSyncedDate(state, action: PayloadAction<BerlinDate>) {
      state.syncedDate = action.payload;
    },
  },
  selectors: { selectSyncedDate: (state) => state.syncedDate },
});

export const { setSyncedDate } = changeFeedSlice.actions;
export const { selectSyncedDate } = changeFeedSlice.selectors;
