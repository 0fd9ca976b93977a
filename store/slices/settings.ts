import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { LANGUAGES } from '@/utils/translation';

/** A missing or invalid field gets its default and leaves the other fields intact. */
export const settingsSchema = v.object({
  defaultCityId: v.fallback(v.nullable(v.string()), null),
  /** Null follows the phone's language. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  locationEnabled: v.fallback(v.boolean(), true),
  remindersEnabled: v.fallback(v.boolean(), false),
  installId: v.fallback(v.pipe(v.string(), v.uuid()), () => randomUUID()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => v.parse(settingsSchema, {}),
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
