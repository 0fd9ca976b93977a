import type { ReminderService } from '@/services/types/reminders';
import { createEmitter } from '@/utils/emitter';
import type { Reminder } from '@/utils/reminders';

export interface FakeReminders extends ReminderService {
  isPermissionGranted: boolean;
  pending: Reminder[];
  /** Acts as a tap on the notification of `eventId`. */
  open: (eventId: string) => void;
}

export function createFakeReminders(): FakeReminders {
  const taps = createEmitter<string>();
  const reminders: FakeReminders = {
    isPermissionGranted: true,
    pending: [],
    open: taps.emit,
    requestPermission: async () => reminders.isPermissionGranted,
    hasPermission: async () => reminders.isPermissionGranted,
    async replaceAll(pending) {
      reminders.pending = pending;
    },
    onOpen: taps.subscribe,
  };
  return reminders;
}
