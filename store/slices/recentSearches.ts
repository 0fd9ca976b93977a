import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { MAX_RECENT_SEARCH_COUNT } from '@/constants/search';
import { createLenientArraySchema } from '@/utils/validation';

export const recentSearchesSchema = v.object({
  /** Newest first. */
  queries: createLenientArraySchema(v.string()),
});

const initialState: v.InferOutput<typeof recentSearchesSchema> = { queries: [] };

function removeQuery(queries: string[], query: string): string[] {
  return queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(state, { payload: query }: PayloadAction<string>) {
      const queries = [query, ...removeQuery(state.queries, query)];
      state.queries = queries.slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    removeRecentSearch(state, { payload: query }: PayloadAction<string>) {
      state.queries = removeQuery(state.queries, query);
    },
  },
  selectors: { selectRecentSearches: (state) => state.queries },
});

export const { addRecentSearch, removeRecentSearch } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
