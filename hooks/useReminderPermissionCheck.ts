import { useEffect } from 'react';

import { checkReminderPermission } from '@/store/thunks/reminders';

import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch } from './useStore';

/** Checks the permission at launch and on return, since the system reports no revocation. */
export function useReminderPermissionCheck(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(checkReminderPermission());
  }, [dispatch]);

  useForegroundEffect(() => void dispatch(checkReminderPermission()));
}
