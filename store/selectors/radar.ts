import { shallowEqual } from 'react-redux';

import type { EventSummary } from '@/store/api/generated';
import { selectEventFilters } from '@/store/slices/browse';
import { filterEvents } from '@/utils/eventFilters';
import { compareLongRunningLast } from '@/utils/eventOrder';
import type { ScheduledEvent } from '@/utils/eventSchedule';

import { createSelector } from './createSelector';
import { selectFilteredEvents, selectWindowEvents } from './events';

// An unchanged result keeps its identity across clock ticks, so the map does not cluster again.
const STABLE_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

function toMapEvents(events: ScheduledEvent[]): EventSummary[] {
  return events.map(({ event }) => event).sort(compareLongRunningLast);
}

export const selectCityMapEvents = createSelector(
  [selectFilteredEvents],
  toMapEvents,
  STABLE_RESULT,
);

/** Ignores the city filter, because the nearby radius can cross a city's border. */
export const selectAllMapEvents = createSelector(
  [selectWindowEvents, selectEventFilters],
  (events, filters) => toMapEvents(filterEvents(events, { ...filters, cityId: null })),
  STABLE_RESULT,
);
