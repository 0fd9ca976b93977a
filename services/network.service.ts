import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkService } from './types/device';

export const networkService: NetworkService = {
  subscribe(listener) {
    let wasConnected: boolean | undefined;

    // Android also emits the state whenever signal strength or bandwidth changes.
    function reportChange(state: NetworkState): void {
      const isConnected = state.isConnected !== false;
      if (isConnected !== wasConnected) listener(isConnected);
      wasConnected = isConnected;
    }
    function readState(): void {
      void getNetworkStateAsync().then(reportChange);
    }

    readState();
    const subscriptions = [
      addNetworkStateListener(reportChange),
      // Android reports no network to an app that it blocks in the background, and emits nothing
      // when the block ends.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') readState();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
