import type { EventSummary } from '@/store/api/generated';

import { getBerlinDate } from './berlinTime';
import { getLastDate, lacksOpeningHours, scheduleEvent } from './eventSchedule';

/** An all-day entry spans its first and last date in the phone's own time zone. */
export interface CalendarEntry {
  title: string;
  location: string;
  notes: string;
  startMs: number;
  endMs: number;
  isAllDay: boolean;
}

export function buildCalendarEntry(event: EventSummary, shareUrl: string): CalendarEntry {
  const scheduled = scheduleEvent(event);
  const texts = {
    title: event.title,
    location: `${event.venueName}, ${event.address}`,
    notes: shareUrl,
  };
  if (event.isAllDay || lacksOpeningHours(scheduled)) {
    // A date-time without an offset parses as local time, so the dates hold in any time zone.
    // Android calendars may read an all-day start as UTC, where local midnight is the day before.
    const startMs = Date.parse(`${getBerlinDate(scheduled.startMs)}T12:00:00`);
    const endMs = Date.parse(`${getLastDate(scheduled)}T23:59:59`);
    return { ...texts, startMs, endMs, isAllDay: true };
  }
  const { startMs, endMs } = scheduled;
  return { ...texts, startMs, endMs: endMs ?? startMs, isAllDay: false };
}
