import { router } from 'expo-router';
import { useEffect } from 'react';

import { getEntryRoute } from '@/utils/entries';

import { useServices } from './useServices';

/** Opens the event of a tapped reminder. */
export function useReminderNavigation(): void {
  const { reminders } = useServices();
  useEffect(
    () => reminders.onOpen((eventId) => router.push(getEntryRoute('event', eventId))),
    [reminders],
  );
}
