import { MAX_UNCOLLAPSED_LONG_RUNNING_COUNT } from '@/constants/limits';
import type { EventSummary } from '@/store/api/generated';

import { type BerlinDate, getBerlinInstant } from './berlinTime';
import type { ScheduledEvent } from './eventSchedule';

export type EventListItem = { key: string; date: BerlinDate } & (
  | { type: 'dayHeader' }
  | { type: 'longRunningToggle'; eventCount: number; isExpanded: boolean }
  | { type: 'event'; event: EventSummary }
);

interface ListOptions {
  dates: BerlinDate[];
  collapsesLongRunning: boolean;
  expandedDates: BerlinDate[];
}

function buildDayItems(
  date: BerlinDate,
  events: EventSummary[],
  options: ListOptions,
): EventListItem[] {
  const toItem = (event: EventSummary): EventListItem => ({
    type: 'event',
    key: event.id,
    date,
    event,
  });
  const longRunning = events.filter((event) => event.isLongRunning);
  if (!options.collapsesLongRunning || longRunning.length <= MAX_UNCOLLAPSED_LONG_RUNNING_COUNT) {
    return events.map(toItem);
  }
  const isExpanded = options.expandedDates.includes(date);
  const eventCount = longRunning.length;
  return [
    { type: 'longRunningToggle', key: `toggle:${date}`, date, eventCount, isExpanded },
    ...(isExpanded ? longRunning.map(toItem) : []),
    ...events.filter((event) => !event.isLongRunning).map(toItem),
  ];
}

/** Lays out `events` under the first of `options.dates` that each one overlaps. */
export function buildEventListItems(
  events: ScheduledEvent[],
  options: ListOptions,
): EventListItem[] {
  const { dates } = options;
  const boundariesMs = dates.slice(1).map((date) => getBerlinInstant(date));
  return dates.flatMap((date, index): EventListItem[] => {
    const dayStartMs = boundariesMs[index - 1] ?? -Infinity;
    const dayEndMs = boundariesMs[index] ?? Infinity;
    const dayEvents = events
      .filter(({ startMs }) => startMs >= dayStartMs && startMs < dayEndMs)
      .map(({ event }) => event);
    const items = buildDayItems(date, dayEvents, options);
    const hasHeader = dates.length > 1 && items.length > 0;
    return hasHeader ? [{ type: 'dayHeader', key: `day:${date}`, date }, ...items] : items;
  });
}
