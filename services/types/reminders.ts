import type { Reminder } from '@/utils/reminders';

export interface ReminderService {
  /** Asks for the notification permission if it is undecided; resolves to whether it is granted. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** False also if the user has blocked the reminders' channel on Android. Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Makes `reminders` the complete set of pending notifications. */
  replaceAll: (reminders: Reminder[]) => Promise<void>;
  /** Reports tapped reminders, also one that launched the app. Returns the unsubscribe function. */
  onOpen: (listener: (eventId: string) => void) => () => void;
}
