import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const recentSearchesSchema = v.object({});

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: {},
  reducers: {},
});
