import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import type { Language } from '@/utils/translation';

export function readDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'de' ? 'de' : 'en';
}

export const deviceLanguageSlice = createSlice({
  name: 'deviceLanguage',
  initialState: readDeviceLanguage,
  reducers: {
    setDeviceLanguage: (_state, action: PayloadAction<Language>) => action.payload,
  },
});

export const { setDeviceLanguage } = deviceLanguageSlice.actions;
