import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { TranslationKey, TranslationValues } from '@/utils/translation';

export interface Toast {
  messageKey: TranslationKey;
  values?: TranslationValues;
  /** Dispatched when the user taps Undo. */
  undoAction?: UnknownAction;
}

interface ToastState {
  latest: Toast | null;
}

const initialState: ToastState = { latest: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (_state, action: PayloadAction<Toast>) => ({ latest: action.payload }),
  },
  selectors: { selectLatestToast: (state) => state.latest },
});

export const { showToast } = toastSlice.actions;
export const { selectLatestToast } = toastSlice.selectors;
