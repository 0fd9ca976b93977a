import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { housingFiltersSchema } from '@/utils/housingFilters';
import { createLenientArraySchema } from '@/utils/validation';

const savedSearchSchema = v.object({
  id: v.string(),
  cityId: v.nullable(v.string()),
  filters: housingFiltersSchema,
  openedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The number of matching listings published after `openedAt`, as last counted. */
  newCount: v.number(),
});

export type SavedSearch = v.InferOutput<typeof savedSearchSchema>;

export const savedSearchesSchema = createLenientArraySchema(savedSearchSchema);

const initialState: SavedSearch[] = [];

export const savedSearchesSlice = createSlice({
  name: 'savedSearches',
  initialState,
  reducers: {
    addSavedSearch: (state, action: PayloadAction<SavedSearch>) => [...state, action.payload],
    removeSavedSearch: (state, action: PayloadAction<string>) =>
      state.filter(({ id }) => id !== action.payload),
    markSearchOpened(state, { payload }: PayloadAction<Pick<SavedSearch, 'id' | 'openedAt'>>) {
      const search = state.find(({ id }) => id === payload.id);
      if (search) Object.assign(search, { openedAt: payload.openedAt, newCount: 0 });
    },
    /** Ignores a count that refers to an earlier `openedAt`. */
    setNewCount(
      state,
      { payload }: PayloadAction<Pick<SavedSearch, 'id' | 'openedAt' | 'newCount'>>,
    ) {
      const search = state.find(({ id }) => id === payload.id);
      if (search?.openedAt === payload.openedAt) search.newCount = payload.newCount;
    },
  },
  selectors: {
    selectSavedSearches: (state) => state,
    selectNewListingCount: (state) => state.reduce((sum, search) => sum + search.newCount, 0),
  },
});

export const { addSavedSearch, removeSavedSearch, markSearchOpened, setNewCount } =
  savedSearchesSlice.actions;
export const { selectSavedSearches, selectNewListingCount } = savedSearchesSlice.selectors;
