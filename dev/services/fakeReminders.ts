import type { ReminderService } from '../../services/types/reminders';
import type { Reminder } from '../../utils/reminders';

export interface FakeReminders extends ReminderService {
  isPermissionGranted: boolean;
  pending: Reminder[];
  /** Acts as a tap on the notification of `eventId`. */
  open: (eventId: string) => void;
}

export function createFakeReminders(): FakeReminders {
  const listeners = new Set<(eventId: string) => void>();
  const reminders: FakeReminders = {
    isPermissionGranted: true,
    pending: [],
    open: (eventId) => listeners.forEach((listener) => listener(eventId)),
    requestPermission: async () => reminders.isPermissionGranted,
    async replaceAll(pending) {
      reminders.pending = pending;
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return reminders;
}
