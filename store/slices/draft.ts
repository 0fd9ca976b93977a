import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const draftSchema = v.object({});

export const draftSlice = createSlice({ name: 'draft', initialState: {}, reducers: {} });
