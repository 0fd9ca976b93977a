import { useEffect } from 'react';

import { membersApi } from '@/store/api/membersApi';
import { selectSession } from '@/store/slices/session';
import { clearSessionData, restoreSession } from '@/store/thunks/session';

import { useAppDispatch, useAppSelector } from './useStore';

/** Restores and expires the session, and keeps the profile loaded. */
export function useSessionLifecycle(): void {
  const dispatch = useAppDispatch();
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
}
