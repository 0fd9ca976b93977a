import { useEffect } from 'react';

import { membersApi } from '@/store/api/membersApi';
import { selectSession } from '@/store/slices/session';
import { clearSessionData, restoreSession } from '@/store/thunks/session';
import { sendPendingRevocations } from '@/store/thunks/tokenRevocation';

import { useAppDispatch, useAppSelector } from './useStore';
import { useSyncEffect } from './useSyncEffect';

/** Restores, expires and revokes sessions, and keeps the profile loaded. */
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

  useSyncEffect(sendPendingRevocations);
}
