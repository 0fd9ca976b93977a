import { router } from 'expo-router';
import { useEffect } from 'react';

import { SECOND_MS } from '@/constants/time';
import { syncFavourites } from '@/store/thunks/favourites';
import { getEntryRoute } from '@/utils/entries';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';
import { useSyncEffect } from './useSyncEffect';

/** Spreads the requests that one live message triggers on all connected phones. */
const MAX_LIVE_SYNC_DELAY_MS = 3 * SECOND_MS;

/** Keeps favourites current at launch, on reconnect, on return and on live messages. */
export function useFavouriteUpdates(): void {
  const dispatch = useAppDispatch();
  const { push, reminders } = useServices();

  useSyncEffect(syncFavourites);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleSync(): void {
      clearTimeout(timer);
      const delayMs = Math.random() * MAX_LIVE_SYNC_DELAY_MS;
      timer = setTimeout(() => void dispatch(syncFavourites()), delayMs);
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

  useEffect(
    () => reminders.onOpen((eventId) => router.push(getEntryRoute('event', eventId))),
    [reminders],
  );
}
