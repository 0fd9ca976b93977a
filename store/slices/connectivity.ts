import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isDeviceConnected: true, isServerReachable: true },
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
