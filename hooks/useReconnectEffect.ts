import { useEffect, useEffectEvent, useRef } from 'react';

import { selectIsOffline } from '@/store/slices/connectivity';

import { useAppSelector } from './useStore';

/** Calls `callback` each time the app changes from offline to online. */
export function useReconnectEffect(callback: () => void): void {
  const isOffline = useAppSelector(selectIsOffline);
  const wasOffline = useRef(isOffline);
  const handleReconnect = useEffectEvent(callback);

  useEffect(() => {
    if (wasOffline.current && !isOffline) handleReconnect();
    wasOffline.current = isOffline;
  }, [isOffline]);
}
