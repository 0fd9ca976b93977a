import { selectSettings, updateSettings } from '@/store/slices/settings';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';

/** Turns reminders off, and says so, if the user has revoked the notification permission. */
export function checkReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminders }) => {
    if (!selectSettings(getState()).remindersEnabled) return;
    // A failed check is no evidence of a revocation.
    if (await reminders.hasPermission().catch(() => true)) return;
    dispatch(updateSettings({ remindersEnabled: false }));
    dispatch(showToast({ messageKey: 'saved.reminders.revoked' }));
  };
}
