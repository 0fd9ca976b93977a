import { useEffect, useEffectEvent } from 'react';

import type { LiveMessage } from '@/utils/liveMessages';

import { useServices } from './useServices';

interface PushHandlers {
  onMessage: (message: LiveMessage) => void;
  onReconnect?: () => void;
}

/** Subscribes to live messages, and to the end of an interruption in which some may be lost. */
export function usePushEffect({ onMessage, onReconnect }: PushHandlers): void {
  const { push } = useServices();
  const handleMessage = useEffectEvent(onMessage);
  const handleReconnect = useEffectEvent(() => onReconnect?.());

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useEffect(() => push.onReconnect(() => handleReconnect()), [push]);
}
