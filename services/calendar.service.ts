import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { CalendarService } from './types/device';

export const calendarService: CalendarService = {
  async addEntry({ startMs, endMs, isAllDay, ...texts }) {
    await createEventInCalendarAsync({
      ...texts,
      startDate: new Date(startMs),
      endDate: new Date(endMs),
      allDay: isAllDay,
    });
  },
};
