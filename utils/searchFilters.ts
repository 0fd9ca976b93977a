import type { EventCategory } from '@/store/api/generated';

import { addDays, type BerlinDate, getBerlinInstant } from './berlinTime';
import { getDayWindow, NAMED_DAYS } from './dayWindows';

export const DATE_PRESETS = [...NAMED_DAYS, 'next7Days', 'next30Days'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Both days are inclusive. */
export interface DateRange {
  dateFrom: BerlinDate;
  dateTo: BerlinDate;
}

export interface SearchFilters {
  cityId: string | null;
  dates: DatePreset | DateRange | null;
  category: EventCategory | null;
}

export function getDateRange(dates: DatePreset | DateRange, today: BerlinDate): DateRange {
  if (typeof dates !== 'string') return dates;
  if (dates === 'next7Days') return { dateFrom: today, dateTo: addDays(today, 6) };
  if (dates === 'next30Days') return { dateFrom: today, dateTo: addDays(today, 29) };
  const [dateFrom, ...laterDates] = getDayWindow(dates, getBerlinInstant(today)).dates;
  return { dateFrom, dateTo: laterDates.at(-1) ?? dateFrom };
}
