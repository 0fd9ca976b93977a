import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from './types/device';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function needsPermission(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const calendarService: CalendarService = {
  async addEntry({ startMs, endMs, isAllDay, ...texts }) {
    // The form does not prompt by itself. After a refusal it rejects.
    if (needsPermission()) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({
      ...texts,
      startDate: new Date(startMs),
      endDate: new Date(endMs),
      allDay: isAllDay,
    });
  },
};
