import { SECOND_MS } from '@/constants/time';
import { baseApi } from '@/store/api/baseApi';
import { syncFavourites } from '@/store/thunks/favourites';

import { useJitteredCallback } from './useJitteredCallback';
import { usePushEffect } from './usePushEffect';
import { useAppDispatch } from './useStore';
import { useSyncEffect } from './useSyncEffect';

const MAX_SYNC_DELAY_MS = 3 * SECOND_MS;

/**
 * Syncs favourites at launch, on reconnect, on return and on live messages. A live message also
 * reloads an open event.
 */
export function useFavouriteUpdates(): void {
  const dispatch = useAppDispatch();
  const scheduleSync = useJitteredCallback(() => {
    void dispatch(syncFavourites());
    dispatch(baseApi.util.invalidateTags(['Event']));
  }, MAX_SYNC_DELAY_MS);

  useSyncEffect(syncFavourites);
  usePushEffect({
    onMessage(message) {
      if (message.type === 'eventChanged') scheduleSync();
    },
    onReconnect: scheduleSync,
  });
}
