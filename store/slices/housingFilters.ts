import { createSlice } from '@reduxjs/toolkit';

export const housingFiltersSlice = createSlice({
  name: 'housingFilters',
  initialState: {},
  reducers: {},
});
