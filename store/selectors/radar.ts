import { shallowEqual } from 'react-redux';

import type { EventSummary } from '@/store/api/generated';
import type { ScheduledEvent } from '@/utils/eventSchedule';

import { createSelector } from './createSelector';
import { selectFilteredEvents } from './events';

// An unchanged result keeps its identity across clock ticks, so the map does not cluster again.
const STABLE_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

function orderLongRunningLast(events: ScheduledEvent[]): EventSummary[] {
  return events
    .map(({ event }) => event)
    .sort((first, second) => Number(first.isLongRunning) - Number(second.isLongRunning));
}

export const selectCityMapEvents = createSelector(
  [selectFilteredEvents],
  orderLongRunningLast,
  STABLE_RESULT,
);

/** Ignores the city filter, because the nearby radius can cross a city's border. */
export const selectAllMapEvents = createSelector(
  selectFilteredEvents.dependencies,
  (events, window, filters, nowMs) =>
    orderLongRunningLast(
      selectFilteredEvents.resultFunc(events, window, { ...filters, cityId: null }, nowMs),
    ),
  STABLE_RESULT,
);
