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
}

const initialState: BrowseState = {
  day: 'today',
  filters: { cityId: null, category: null, price: null },
  expandedDates: [],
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
    toggleLongRunning(state, { payload: date }: PayloadAction<BerlinDate>) {
      const index = state.expandedDates.indexOf(date);
      if (index === -1) state.expandedDates.push(date);
      else state.expandedDates.splice(index, 1);
    },
  },
  selectors: {
    selectExpandedDates: (state) => state.expandedDates,
    selectRequestedDay: (state) => state.day,
    selectEventFilters: (state) => state.filters,
    selectCityId: (state) => state.filters.cityId,
  },
});

export const { setDay, updateEventFilters, setCityId, toggleLongRunning } = browseSlice.actions;
export const { selectRequestedDay, selectEventFilters, selectCityId, selectExpandedDates } =
  browseSlice.selectors;
