import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { contentApi } from '@/store/api/contentApi';
import type { ContentChange } from '@/store/api/generated';
import { type Entry, getEntryKey } from '@/utils/entries';

export type Favourite = Entry & {
  itemId: string;
  savedAt: string;
  /** False while `snapshot` is the list row, which may be partial or from the offline cache. */
  isComplete: boolean;
};

/** Keyed by `getEntryKey`. */
export type Favourites = Record<string, Favourite>;

const initialState: Favourites = {};

function replaceSnapshot(state: Favourites, entry: Entry): void {
  const key = getEntryKey(entry.itemType, entry.snapshot.id);
  const favourite = state[key];
  if (favourite) state[key] = { ...favourite, ...entry, isComplete: true };
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    addFavourite(state, { payload: favourite }: PayloadAction<Favourite>) {
      state[getEntryKey(favourite.itemType, favourite.itemId)] = favourite;
    },
    removeFavourite(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
    applyContentChanges(state, action: PayloadAction<ContentChange[]>) {
      for (const { itemType, itemId, status, event } of action.payload) {
        const favourite = state[getEntryKey(itemType, itemId)];
        if (favourite) Object.assign(favourite.snapshot, event, { status });
      }
    },
    clearFavourites: () => ({}),
  },
  extraReducers: (builder) => {
    const { getEvent, getArticle, getListing } = contentApi.endpoints;
    builder
      .addMatcher(getEvent.matchFulfilled, (state, { payload }) =>
        replaceSnapshot(state, { itemType: 'event', snapshot: payload }),
      )
      .addMatcher(getArticle.matchFulfilled, (state, { payload }) =>
        replaceSnapshot(state, { itemType: 'news', snapshot: payload }),
      )
      .addMatcher(getListing.matchFulfilled, (state, { payload }) =>
        replaceSnapshot(state, { itemType: 'housing', snapshot: payload }),
      );
  },
  selectors: {
    selectFavourites: (state) => state,
    selectFavourite: (state, key: string) => state[key],
  },
});

export const { addFavourite, removeFavourite, applyContentChanges, clearFavourites } =
  favouritesSlice.actions;
export const { selectFavourites, selectFavourite } = favouritesSlice.selectors;
