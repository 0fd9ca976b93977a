import { QUICK_IDEA_LOOKAHEAD_MS } from '@/constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { EventSummary } from '@/store/api/generated';

import { type BerlinDate, formatClockTime, getBerlinDate } from './berlinTime';
import {
  formatDate,
  formatDay,
  formatNearDay,
  formatShortDate,
  getRelativeDayName,
} from './dateFormat';
import {
  getLastDate,
  hasEnded,
  lacksOpeningHours,
  type ScheduledEvent,
  scheduleEvent,
} from './eventSchedule';
import type { Translator } from './translation';

export function formatPrice({ isFree, priceMin }: EventSummary, translator: Translator): string {
  const { t, formatEuro } = translator;
  if (isFree) return t('events.price.free');
  if (priceMin === null) return t('events.price.unknown');
  return t('events.price.from', { price: formatEuro(priceMin) });
}

/** Such an event counts to its first day even if it passes midnight. */
function lastsUnderOneDay({ event, startMs, endMs }: ScheduledEvent): boolean {
  return !event.isAllDay && (endMs ?? startMs) - startMs < DAY_MS;
}

function formatLastDay(
  scheduled: ScheduledEvent,
  today: BerlinDate,
  translator: Translator,
): string {
  const end = formatShortDate(getLastDate(scheduled), today, translator);
  return translator.t('events.time.until', { end });
}

interface StartContext {
  today: BerlinDate;
  /** The date that the surrounding list already names; it is left out of the label. */
  listDate?: BerlinDate;
  isRunning: boolean;
}

/** Formats the time of a list row: "20:00", "Sat, 20:00", "All day", "Until 19:00" or "Until 30 May". */
export function formatEventTime(
  event: EventSummary,
  { today, listDate, isRunning }: StartContext,
  translator: Translator,
): string {
  const { t } = translator;
  const scheduled = scheduleEvent(event);
  const { startMs, endMs } = scheduled;
  const startDate = getBerlinDate(startMs);
  const hasStarted = isRunning || (listDate !== undefined && startDate < listDate);

  if (hasStarted && endMs !== null) {
    const shownDate = listDate ?? today;
    const endsLater = getLastDate(scheduled) > shownDate && !lastsUnderOneDay(scheduled);
    if (endsLater || lacksOpeningHours(scheduled))
      return formatLastDay(scheduled, today, translator);
    return event.isAllDay
      ? t('events.time.allDay')
      : t('events.time.until', { end: formatClockTime(endMs) });
  }
  const time = event.isAllDay ? t('events.time.allDay') : formatClockTime(startMs);
  if (startDate === listDate) return time;
  const day = formatNearDay(startDate, today, translator);
  return event.isAllDay ? t('events.time.allDayOn', { day }) : `${day}, ${time}`;
}

function formatCountdown(remainingMs: number, { t, formatNumber }: Translator): string {
  const minuteCount = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
  if (minuteCount < 60) return t('events.time.inMinutes', { count: minuteCount });
  const halfHourCount = Math.floor((2 * minuteCount * MINUTE_MS) / HOUR_MS);
  return t('events.time.inHours', { hours: formatNumber(halfHourCount / 2) });
}

/** Describes an event that is on or about to start; null for an ended or a later one. */
export function formatLiveStatus(
  event: EventSummary,
  nowMs: number,
  translator: Translator,
): string | null {
  const { t } = translator;
  const scheduled = scheduleEvent(event);
  const { startMs, endMs } = scheduled;
  if (hasEnded(scheduled, nowMs)) return null;
  if (startMs >= nowMs) {
    const isSoon = !event.isAllDay && startMs - nowMs <= QUICK_IDEA_LOOKAHEAD_MS;
    return isSoon ? formatCountdown(startMs - nowMs, translator) : null;
  }
  if (endMs === null) return t('events.time.startedAt', { time: formatClockTime(startMs) });
  if (lacksOpeningHours(scheduled) || endMs - nowMs > DAY_MS) {
    return formatLastDay(scheduled, getBerlinDate(nowMs), translator);
  }
  if (event.isAllDay) return t('events.time.allDay');
  return t('events.time.runningUntil', { end: formatClockTime(endMs) });
}

export interface ScheduleLabels {
  days: string;
  hours: string;
}

export function formatHours(scheduled: ScheduledEvent, { t }: Translator): string {
  if (lacksOpeningHours(scheduled)) return t('events.time.openingHoursUnknown');
  if (scheduled.event.isAllDay) return t('events.time.allDay');
  const start = formatClockTime(scheduled.startMs);
  const time = scheduled.endMs === null ? start : `${start} – ${formatClockTime(scheduled.endMs)}`;
  return t('events.time.clock', { time });
}

/** Formats the full start and end for the detail screen. */
export function formatSchedule(
  event: EventSummary,
  today: BerlinDate,
  translator: Translator,
): ScheduleLabels {
  const scheduled = scheduleEvent(event);
  const hours = formatHours(scheduled, translator);
  const startDate = getBerlinDate(scheduled.startMs);
  const lastDate = getLastDate(scheduled);
  if (lastDate !== startDate && !lastsUnderOneDay(scheduled)) {
    const days = [startDate, lastDate]
      .map((date) => formatDay(date, today, translator))
      .join(' – ');
    return { days, hours };
  }
  const dayName = getRelativeDayName(startDate, today, translator);
  const days = dayName
    ? `${dayName}, ${formatDate(startDate, 'dayMonth', translator)}`
    : formatDate(startDate, 'long', translator);
  return { days, hours };
}

/** Returns "Cancelled" or "No longer available", or null for an event that takes place. */
export function formatWithdrawal({ status }: EventSummary, { t }: Translator): string | null {
  if (status === 'published') return null;
  return t(status === 'cancelled' ? 'events.status.cancelled' : 'events.status.unavailable');
}

/** Names title, date, time and venue without "Today", which would be wrong when read later. */
export function formatShareSummary(event: EventSummary, translator: Translator): string {
  const scheduled = scheduleEvent(event);
  const date = formatDate(getBerlinDate(scheduled.startMs), 'long', translator);
  return `${event.title}\n${date}, ${formatHours(scheduled, translator)}\n${event.venueName}`;
}
