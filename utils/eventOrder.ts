import type { EventSummary } from '@/store/api/generated';

/** Sorts long-running events after the others, and keeps the order within each group. */
export function compareLongRunningLast(first: EventSummary, second: EventSummary): number {
  return Number(first.isLongRunning) - Number(second.isLongRunning);
}

/** Returns a key that all dates of a series share. An event outside a series has its own. */
export function getSeriesKey({ id, seriesId }: EventSummary): string {
  return seriesId === null ? `event:${id}` : `series:${seriesId}`;
}

/** Keeps the first event of each series. */
export function deduplicateSeries(events: EventSummary[]): EventSummary[] {
  const firstBySeries = new Map<string, EventSummary>();
  for (const event of events) {
    const key = getSeriesKey(event);
    if (!firstBySeries.has(key)) firstBySeries.set(key, event);
  }
  return [...firstBySeries.values()];
}
