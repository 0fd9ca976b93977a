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
  const { reminders } = useServices();

  useSyncEffect(syncFavourites);

  useEffect(
    () => reminders.onOpen((eventId) => router.push(getEntryRoute('event', eventId))),
    [reminders],
  );
}
