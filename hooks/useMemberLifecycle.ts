import { useEffect } from 'react';

import { membersApi } from '@/store/api/membersApi';
import { selectSession } from '@/store/slices/session';
import { evictUnlistedPosts } from '@/store/thunks/postCache';
import { clearSessionData, restoreSession } from '@/store/thunks/session';

import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** Restores and expires the session, keeps the profile loaded, and starts live updates. */
export function useMemberLifecycle(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const { credentials, hasExpired } = useAppSelector(selectSession);
  membersApi.endpoints.getProfile.useQuerySubscription(undefined, {
    skip: credentials === null,
    refetchOnMountOrArgChange: false,
  });

  useEffect(() => {
    void dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (hasExpired) dispatch(clearSessionData());
  }, [dispatch, hasExpired]);

  useEffect(() => push.register(), [push]);

  useEffect(
    () =>
      push.onMessage((message) => {
        if (message.type === 'postRemoved') dispatch(evictUnlistedPosts(message.ids));
      }),
    [dispatch, push],
  );
}
