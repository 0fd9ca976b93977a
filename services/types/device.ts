import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';

import type { BerlinDate } from '@/utils/berlinTime';
import type { CalendarEntry } from '@/utils/calendarEntry';
import type { Language } from '@/utils/translation';

export type StorageService = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export interface NetworkService {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface SharingService {
  shareText: (content: { title: string; message: string }) => Promise<void>;
  /** Downloads the iCalendar file at `url` and opens the share sheet with it. */
  shareCalendarFile: (url: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** A shared file outlives the share sheet, because the receiving app may read it later. */
  deleteSharedFiles: () => void;
}

export interface CalendarService {
  /** Opens the system's form for a new event, prefilled with `entry`. */
  addEntry: (entry: CalendarEntry) => Promise<void>;
}

export interface DatePickerProps {
  date: BerlinDate;
  minDate: BerlinDate;
  language: Language;
  accentColor: string;
  onSelect: (date: BerlinDate) => void;
  onDismiss: () => void;
}

/** An inline calendar, except on Android, where mounting it opens the system's dialog. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
