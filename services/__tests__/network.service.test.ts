import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { networkService } from '../network.service';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function subscribeWhileConnected() {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  const states: boolean[] = [];
  networkService.subscribe((isConnected) => states.push(isConnected));
  await Promise.resolve();
  return states;
}

function emitNetworkState(isConnected: boolean) {
  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected });
}

test('reports a repeated state once', async () => {
  const states = await subscribeWhileConnected();

  emitNetworkState(true);
  emitNetworkState(false);
  emitNetworkState(false);

  expect(states).toEqual([true, false]);
});

test('reads the state again on return to the foreground', async () => {
  const states = await subscribeWhileConnected();
  emitNetworkState(false);

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await Promise.resolve();

  expect(states).toEqual([true, false, true]);
});
