import { MAX_SUGGESTION_COUNT, SUGGESTION_RADIUS_METERS } from '@/constants/limits';
import type { EventSummary } from '@/store/api/generated';

import type { BerlinDate } from './berlinTime';
import { getDayWindow } from './dayWindows';
import { getDistanceMeters } from './distance';
import { compareLongRunningLast, getSeriesKey } from './eventOrder';
import { hasEnded, isInWindow, type ScheduledEvent } from './eventSchedule';

export interface Suggestion {
  event: EventSummary;
  distanceMeters: number;
}

/** Returns the other events of `date` closest to `origin`, with long-running ones last. */
export function findSuggestions(
  origin: EventSummary,
  dayEvents: ScheduledEvent[],
  date: BerlinDate,
  nowMs: number,
): Suggestion[] {
  const window = getDayWindow({ date }, nowMs);
  const originKey = getSeriesKey(origin);
  const originStartMs = Date.parse(origin.startsAt);
  const isFromNightBefore = (scheduled: ScheduledEvent): boolean =>
    scheduled.startMs < window.startMs && hasEnded(scheduled, originStartMs);
  return dayEvents
    .filter((scheduled) => !isFromNightBefore(scheduled))
    .filter((scheduled) => isInWindow(scheduled, window) && !hasEnded(scheduled, nowMs))
    .filter(({ event }) => getSeriesKey(event) !== originKey)
    .map(({ event }) => ({ event, distanceMeters: getDistanceMeters(origin, event) }))
    .filter(({ distanceMeters }) => distanceMeters <= SUGGESTION_RADIUS_METERS)
    .sort(
      (first, second) =>
        compareLongRunningLast(first.event, second.event) ||
        first.distanceMeters - second.distanceMeters,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
