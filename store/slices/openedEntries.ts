import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Entry, getEntryKey } from '@/utils/entries';

const initialState: Record<string, Entry> = {};

/** The list rows that the user tapped, from which detail screens render before any reply. */
export const openedEntriesSlice = createSlice({
  name: 'openedEntries',
  initialState,
  reducers: {
    addOpenedEntry(state, { payload: entry }: PayloadAction<Entry>) {
      state[getEntryKey(entry.itemType, entry.snapshot.id)] = entry;
    },
  },
  selectors: { selectOpenedEntry: (state, key: string) => state[key] },
});

export const { addOpenedEntry } = openedEntriesSlice.actions;
export const { selectOpenedEntry } = openedEntriesSlice.selectors;
