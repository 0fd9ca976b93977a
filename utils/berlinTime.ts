// Hermes on iOS mislabels the parts that dayjs's timezone plugin reads (facebook/hermes#1601).
// The forced polyfill makes phones and tests run the same implementation.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
// The plugin reads only numbers, so the root locale serves, at half the size of English.
import '@formatjs/intl-datetimeformat/locale-data/und.js';
import '@formatjs/intl-datetimeformat/add-golden-tz.js';
import 'dayjs/locale/de';

import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import type { Language } from './translation';

dayjs.extend(utc);
dayjs.extend(timezone);

export const TIME_ZONE = 'Europe/Berlin';
const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** A calendar date in Europe/Berlin as `YYYY-MM-DD`. Values sort chronologically as strings. */
export type BerlinDate = string;

export function getBerlinDate(epochMs: number): BerlinDate {
  return dayjs(epochMs).tz(TIME_ZONE).format(ISO_DATE_FORMAT);
}

/** Returns the epoch milliseconds of the wall-clock `time` (`HH:mm`) on `date`. */
export function getBerlinInstant(date: BerlinDate, time = '00:00'): number {
  return dayjs.tz(`${date} ${time}`, TIME_ZONE).valueOf();
}

export function addDays(date: BerlinDate, dayCount: number): BerlinDate {
  return dayjs.utc(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: BerlinDate): number {
  return dayjs.utc(date).day() || 7;
}

export function formatClockTime(epochMs: number): string {
  return dayjs(epochMs).tz(TIME_ZONE).format('HH:mm');
}

export function formatDatePattern(date: BerlinDate, pattern: string, language: Language): string {
  return dayjs.utc(date).locale(language).format(pattern);
}
