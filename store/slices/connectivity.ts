import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectivityState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
}

const initialState: ConnectivityState = { isDeviceConnected: true, isServerReachable: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    setDeviceConnected(state, action: PayloadAction<boolean>) {
      state.isDeviceConnected = action.payload;
    },
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: { selectIsOffline: (state) => !state.isDeviceConnected || !state.isServerReachable },
});

export const { setDeviceConnected, setServerReachable } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
