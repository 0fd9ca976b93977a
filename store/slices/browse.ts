import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BerlinDate } from '@/utils/berlinTime';
import type { DaySelection } from '@/utils/dayWindows';
import type { EventFilters } from '@/utils/eventFilters';

interface BrowseState {
  day: DaySelection;
  /** `cityId` applies to all tabs, the other filters to Start and Radar. */
  filters: EventFilters;
  /** The dates whose long-running events the user has expanded. */
  expandedDates: BerlinDate[];
  /** Listings published after this instant are marked as new; set by opening a saved search. */
  newListingsSince: string | null;
}

const initialState: BrowseState = {
  day: 'today',
  filters: { cityId: null, category: null, price: null },
  expandedDates: [],
  newListingsSince: null,
};

export const browseSlice = createSlice({
  name: 'browse',
  initialState,
  reducers: {
    setDay(state, action: PayloadAction<DaySelection>) {
      state.day = action.payload;
    },
    updateEventFilters(state, action: PayloadAction<Partial<EventFilters>>) {
      Object.assign(state.filters, action.payload);
    },
    setCityId(state, action: PayloadAction<string | null>) {
      state.filters.cityId = action.payload;
    },
    setNewListingsSince(state, action: PayloadAction<string>) {
      state.newListingsSince = action.payload;
    },
    toggleLongRunning(state, { payload: date }: PayloadAction<BerlinDate>) {
      const index = state.expandedDates.indexOf(date);
      if (index === -1) state.expandedDates.push(date);
      else state.expandedDates.splice(index, 1);
    },
  },
  selectors: {
    selectIsNewListing: ({ newListingsSince }, publishedAt: string) =>
      newListingsSince !== null && Date.parse(publishedAt) > Date.parse(newListingsSince),
    selectExpandedDates: (state) => state.expandedDates,
    selectRequestedDay: (state) => state.day,
    selectEventFilters: (state) => state.filters,
    selectCityId: (state) => state.filters.cityId,
  },
});

export const { setDay, updateEventFilters, setCityId, setNewListingsSince, toggleLongRunning } =
  browseSlice.actions;
export const {
  selectRequestedDay,
  selectEventFilters,
  selectCityId,
  selectExpandedDates,
  selectIsNewListing,
} = browseSlice.selectors;
