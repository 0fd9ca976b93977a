import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const blockedAuthorsSchema = v.object({});

export const blockedAuthorsSlice = createSlice({
  name: 'blockedAuthors',
  initialState: {},
  reducers: {},
});
