import { OPEN_ENDED_LISTING_MS } from '@/constants/limits';

import {
  addDays,
  type BerlinDate,
  getBerlinDate,
  getBerlinInstant,
  getIsoWeekday,
} from './berlinTime';

export const NAMED_DAYS = ['today', 'tomorrow', 'weekend'] as const;
export type NamedDay = (typeof NAMED_DAYS)[number];
export type DaySelection = NamedDay | { date: BerlinDate };

/** The half-open range from `startMs` to `endMs`, and the dates whose lists cover it. */
export interface DayWindow {
  startMs: number;
  endMs: number;
  dates: [BerlinDate, ...BerlinDate[]];
}

const FRIDAY = 5;
const WEEKEND_START_TIME = '18:00';

function getDateWindow(date: BerlinDate): DayWindow {
  const endMs = getBerlinInstant(addDays(date, 1));
  return { startMs: getBerlinInstant(date), endMs, dates: [date] };
}

function getWeekendWindow(today: BerlinDate): DayWindow {
  const friday = addDays(today, FRIDAY - getIsoWeekday(today));
  const firstDate = today > friday ? today : friday;
  const laterDates = [addDays(friday, 1), addDays(friday, 2)].filter((date) => date > firstDate);
  return {
    startMs: getBerlinInstant(friday, WEEKEND_START_TIME),
    endMs: getBerlinInstant(addDays(friday, 3)),
    dates: [firstDate, ...laterDates],
  };
}

export function getDayWindow(day: DaySelection, nowMs: number): DayWindow {
  const today = getBerlinDate(nowMs);
  switch (day) {
    case 'today':
      // Starts early enough to hold open-ended events that began before midnight.
      return { ...getDateWindow(today), startMs: nowMs - OPEN_ENDED_LISTING_MS };
    case 'tomorrow':
      return getDateWindow(addDays(today, 1));
    case 'weekend':
      return getWeekendWindow(today);
    default:
      return getDateWindow(day.date);
  }
}

/** Replaces a picked date by its named day, and a date that has passed by `today`. */
export function normalizeDaySelection(day: DaySelection, today: BerlinDate): DaySelection {
  if (typeof day === 'string') return day;
  if (day.date <= today) return 'today';
  return day.date === addDays(today, 1) ? 'tomorrow' : day;
}

/** Returns the dates whose lists stay loaded: today, tomorrow and the weekend's remaining days. */
export function getPreloadedDates(today: BerlinDate): BerlinDate[] {
  return [...new Set([today, addDays(today, 1), ...getWeekendWindow(today).dates])];
}
