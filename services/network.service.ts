import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from './types/device';

export const networkService: NetworkService = {
  subscribe(listener) {
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
