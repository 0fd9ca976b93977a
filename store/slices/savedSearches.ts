import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const savedSearchesSchema = v.object({});

export const savedSearchesSlice = createSlice({
  name: 'savedSearches',
  initialState: {},
  reducers: {},
});
