import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { HousingFilters } from '@/utils/housingFilters';

const initialState: HousingFilters = {};

export const housingFiltersSlice = createSlice({
  name: 'housingFilters',
  initialState,
  reducers: {
    setHousingFilters: (_state, action: PayloadAction<HousingFilters>) => action.payload,
  },
  selectors: { selectHousingFilters: (state) => state },
});

export const { setHousingFilters } = housingFiltersSlice.actions;
export const { selectHousingFilters } = housingFiltersSlice.selectors;
