import { useEffect } from 'react';

import { SECOND_MS } from '@/constants/time';
import { baseApi } from '@/store/api/baseApi';
import { syncFavourites } from '@/store/thunks/favourites';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';
import { useSyncEffect } from './useSyncEffect';

/** Spreads the requests that one live message triggers on all connected phones. */
const MAX_LIVE_SYNC_DELAY_MS = 3 * SECOND_MS;

/**
 * Syncs favourites at launch, on reconnect, on return and on live messages. A live message also
 * reloads an open event.
 */
export function useFavouriteUpdates(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();

  useSyncEffect(syncFavourites);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleSync(): void {
      clearTimeout(timer);
      const delayMs = Math.random() * MAX_LIVE_SYNC_DELAY_MS;
      timer = setTimeout(() => {
        void dispatch(syncFavourites());
        dispatch(baseApi.util.invalidateTags(['Event']));
      }, delayMs);
    }
    const unsubscribeFromMessages = push.onMessage((message) => {
      if (message.type === 'eventChanged') scheduleSync();
    });
    const unsubscribeFromReconnects = push.onReconnect(scheduleSync);
    return () => {
      unsubscribeFromMessages();
      unsubscribeFromReconnects();
      clearTimeout(timer);
    };
  }, [dispatch, push]);
}
