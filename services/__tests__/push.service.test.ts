import { AppState, type AppStateStatus } from 'react-native';

import { createPushService } from '../push.service';

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  close = jest.fn();
  constructor(public url: string) {
    sockets.push(this);
  }
}

let sockets: FakeSocket[];

function registerService() {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeSocket });
  const service = createPushService('https://api.ringsum.test');
  const unregister = service.register();
  const setAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  return { service, unregister, setAppState: setAppState as (state: AppStateStatus) => void };
}

function measureReconnectDelay() {
  const startMs = Date.now();
  sockets.at(-1)?.onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('connects to /live over TLS', () => {
  registerService();

  expect(sockets.map(({ url }) => url)).toEqual(['wss://api.ringsum.test/live']);
});

test('delivers known messages and ignores other frames', () => {
  const listener = jest.fn();
  registerService().service.onMessage(listener);

  for (const data of ['{', '{"type":"future"}', '{"type":"postRemoved","ids":["a"]}']) {
    sockets[0]?.onmessage?.({ data });
  }

  expect(listener.mock.calls).toEqual([[{ type: 'postRemoved', ids: ['a'] }]]);
});

test('doubles the reconnect delay up to a minute', () => {
  registerService();

  const delays = Array.from({ length: 8 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('a stable connection resets the delay', () => {
  registerService();
  measureReconnectDelay();
  measureReconnectDelay();
  sockets.at(-1)?.onopen?.();
  jest.advanceTimersByTime(10_000);

  expect(measureReconnectDelay()).toBe(1000);
});

test('closes in the background and reports the reconnect in the foreground', () => {
  const { service, setAppState } = registerService();
  const listener = jest.fn();
  service.onReconnect(listener);
  sockets[0]?.onopen?.();

  setAppState('background');
  expect(sockets[0]?.close).toHaveBeenCalledTimes(1);
  setAppState('active');
  sockets[1]?.onopen?.();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unregistering cancels a pending reconnect', () => {
  const { unregister } = registerService();
  sockets[0]?.onclose?.();

  unregister();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
