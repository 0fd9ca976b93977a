import type { EventSummary } from '@/store/api/generated';
import { selectEventFilters, selectExpandedDates } from '@/store/slices/browse';
import { selectNowMs, selectToday } from '@/store/slices/clock';
import { addDays } from '@/utils/berlinTime';
import { filterEvents } from '@/utils/eventFilters';
import { buildEventListItems } from '@/utils/eventListItems';
import { compareLongRunningLast, deduplicateSeries } from '@/utils/eventOrder';
import { findQuickIdeas, type ScheduledEvent } from '@/utils/eventSchedule';

import { createSelector } from './createSelector';
import { selectDay, selectDayWindow, selectEventsOfDates, selectFilteredEvents } from './events';

/** Keeps one date of each series, and puts long-running events after the others. */
function toCarouselEvents(events: ScheduledEvent[]): EventSummary[] {
  return deduplicateSeries(events.map(({ event }) => event)).sort(compareLongRunningLast);
}

export const selectHighlights = createSelector([selectFilteredEvents], (events) =>
  toCarouselEvents(events.filter(({ event }) => event.isHighlight)),
);

/**
 * Highlights come last, since they already show above the row. Empty under "Free only", where the
 * row would repeat the list below it.
 */
export const selectFreeEvents = createSelector(
  [selectFilteredEvents, selectEventFilters],
  (events, { price }) =>
    price === 'free'
      ? []
      : toCarouselEvents(events.filter(({ event }) => event.isFree)).sort(
          (first, second) => Number(first.isHighlight) - Number(second.isHighlight),
        ),
);

const selectQuickIdeaDates = createSelector([selectToday], (today) => [today, addDays(today, 1)]);

const selectUnfilteredQuickIdeas = createSelector(
  [(state) => selectEventsOfDates(state, selectQuickIdeaDates(state)), selectNowMs],
  findQuickIdeas,
);

export const selectQuickIdeas = createSelector(
  [selectUnfilteredQuickIdeas, selectDay, selectEventFilters],
  (events, day, filters) =>
    day === 'today' ? toCarouselEvents(filterEvents(events, filters)) : [],
);

export const selectEventListItems = createSelector(
  [selectFilteredEvents, selectDayWindow, selectEventFilters, selectExpandedDates],
  (events, { dates }, { category }, expandedDates) =>
    buildEventListItems(events, { dates, expandedDates, collapsesLongRunning: category === null }),
);
