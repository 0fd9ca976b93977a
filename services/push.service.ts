import { AppState, type AppStateStatus } from 'react-native';

import { SECOND_MS } from '@/constants/time';
import { getBackoffDelayMs } from '@/utils/backoff';
import { createEmitter } from '@/utils/emitter';
import { type LiveMessage, parseLiveMessage } from '@/utils/liveMessages';

import type { PushService } from './types/members';

/** A connection that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 10 * SECOND_MS;

/** Receives the server's broadcasts on the WebSocket `/live`. */
export function createPushService(apiUrl: string): PushService {
  const messages = createEmitter<LiveMessage>();
  const reconnects = createEmitter();
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let wasInterrupted = false;

  function connect(): void {
    if (socket) return;
    clearTimeout(reconnectTimer);
    let openedAtMs = Infinity;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => {
      openedAtMs = Date.now();
      if (wasInterrupted) reconnects.emit();
    };
    socket.onmessage = ({ data }) => {
      const message = parseLiveMessage(data);
      if (message) messages.emit(message);
    };
    socket.onclose = () => {
      disconnect();
      if (Date.now() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
      failureCount += 1;
    };
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    wasInterrupted = true;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    if (appState === 'background') disconnect();
    else connect();
  }

  return {
    register() {
      handleAppStateChange(AppState.currentState);
      const subscription = AppState.addEventListener('change', handleAppStateChange);
      return () => {
        subscription.remove();
        disconnect();
      };
    },
    onMessage: messages.subscribe,
    onReconnect: reconnects.subscribe,
  };
}
