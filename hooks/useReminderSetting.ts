import { useState } from 'react';

import { selectSettings, updateSettings } from '@/store/slices/settings';

import { useDeviceActions } from './useDeviceActions';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';
import { useTranslator } from './useTranslator';

interface ReminderSetting {
  isEnabled: boolean;
  /** True after the system refused the notification permission. */
  isDenied: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function useReminderSetting(): ReminderSetting {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { reminders } = useServices();
  const { reportFailure } = useDeviceActions();
  const [isDenied, setIsDenied] = useState(false);

  async function updateSetting(isRequested: boolean): Promise<void> {
    const remindersEnabled =
      isRequested && (await reminders.requestPermission(t('saved.reminders.title')));
    setIsDenied(isRequested && !remindersEnabled);
    dispatch(updateSettings({ remindersEnabled }));
  }

  return {
    isEnabled: useAppSelector(selectSettings).remindersEnabled,
    isDenied,
    setEnabled: (isEnabled) => reportFailure(updateSetting(isEnabled), 'saved.reminders.failed'),
  };
}
