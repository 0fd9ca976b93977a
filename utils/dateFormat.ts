import type { de } from '@/constants/locales/de';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { addDays, type BerlinDate, formatDatePattern, getBerlinDate } from './berlinTime';
import type { Translator } from './translation';

type DateStyle = keyof typeof de.common.dateFormat;

export function formatDate(date: BerlinDate, style: DateStyle, translator: Translator): string {
  return formatDatePattern(date, translator.t(`common.dateFormat.${style}`), translator.language);
}

function isSameYear(first: BerlinDate, second: BerlinDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Formats day and month, with the year if it differs from that of `today`. */
export function formatShortDate(
  date: BerlinDate,
  today: BerlinDate,
  translator: Translator,
): string {
  return formatDate(date, isSameYear(date, today) ? 'short' : 'shortWithYear', translator);
}

/** Returns "Today" or "Tomorrow", or null for any other `date`. */
export function getRelativeDayName(
  date: BerlinDate,
  today: BerlinDate,
  { t }: Translator,
): string | null {
  if (date === today) return t('common.time.today');
  return date === addDays(today, 1) ? t('common.time.tomorrow') : null;
}

/** Formats as "Today", "Tomorrow" or "Sat 15 May". */
export function formatDay(date: BerlinDate, today: BerlinDate, translator: Translator): string {
  return (
    getRelativeDayName(date, today, translator) ??
    formatDate(date, isSameYear(date, today) ? 'weekdayShort' : 'shortWithYear', translator)
  );
}

/** Like `formatDay`, but names a date within the coming week by its weekday alone. */
export function formatNearDay(date: BerlinDate, today: BerlinDate, translator: Translator): string {
  const isLaterThisWeek = date > addDays(today, 1) && date < addDays(today, 7);
  return isLaterThisWeek
    ? formatDate(date, 'weekday', translator)
    : formatDay(date, today, translator);
}

/** Formats the ISO 8601 `instant` as "12 min ago", "yesterday" or a date. */
export function formatAge(instant: string, nowMs: number, translator: Translator): string {
  const { t } = translator;
  const instantMs = Date.parse(instant);
  const ageMs = nowMs - instantMs;
  if (ageMs < MINUTE_MS) return t('common.time.justNow');
  if (ageMs < HOUR_MS) return t('common.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });

  const date = getBerlinDate(instantMs);
  const today = getBerlinDate(nowMs);
  if (date === today) return t('common.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  if (date === addDays(today, -1)) return t('common.time.yesterday');
  return formatShortDate(date, today, translator);
}

/** Formats one date in full, and consecutive `dates` as a range from first to last. */
export function formatDateSpan(
  [first, ...later]: [BerlinDate, ...BerlinDate[]],
  translator: Translator,
): string {
  const last = later.at(-1);
  if (last === undefined) return formatDate(first, 'long', translator);
  return [first, last].map((date) => formatDate(date, 'short', translator)).join(' – ');
}
