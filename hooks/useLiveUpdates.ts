import { useEffect, useRef } from 'react';

import { SECOND_MS } from '@/constants/time';
import { reloadChangedDayLists } from '@/store/thunks/events';
import { evictUnlistedPosts } from '@/store/thunks/postCache';

import { useJitteredCallback } from './useJitteredCallback';
import { usePushEffect } from './usePushEffect';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Every connected phone holds the same day lists, so one change makes all of them reload. */
const MAX_RELOAD_DELAY_MS = 20 * SECOND_MS;

/** Opens the live connection, and applies its messages to the loaded day lists and posts. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  // The ids of all messages since the last reload; null if any event may have changed.
  const changedEventIds = useRef<string[] | null>([]);
  const scheduleReload = useJitteredCallback(() => {
    dispatch(reloadChangedDayLists(changedEventIds.current));
    changedEventIds.current = [];
  }, MAX_RELOAD_DELAY_MS);

  useEffect(() => push.register(), [push]);

  usePushEffect({
    onMessage(message) {
      if (message.type === 'postRemoved') dispatch(evictUnlistedPosts(message.ids));
      if (message.type !== 'eventChanged') return;
      const earlierIds = changedEventIds.current;
      changedEventIds.current = earlierIds && message.ids && [...earlierIds, ...message.ids];
      scheduleReload();
    },
  });
}
