import type { SearchContentApiArg, SearchResults } from '@/store/api/generated';
import type { RootState } from '@/store/rootReducer';
import { selectNowMs } from '@/store/slices/clock';
import { matchesFilters } from '@/utils/eventFilters';
import { hasEnded } from '@/utils/eventSchedule';
import { searchTitles } from '@/utils/titleSearch';

import { createSelector } from './createSelector';
import { selectEventsOfDates, selectLoadedDates } from './events';

function selectEventsInRange(
  state: RootState,
  { dateFrom, dateTo }: SearchContentApiArg,
): ReturnType<typeof selectEventsOfDates> {
  const dates = selectLoadedDates(state).filter(
    (date) => date >= (dateFrom ?? date) && date <= (dateTo ?? date),
  );
  return selectEventsOfDates(state, dates);
}

/** Answers a search request from the titles of the loaded days. */
export const selectOfflineSearchResults = createSelector(
  [selectEventsInRange, selectNowMs, (_state, request: SearchContentApiArg) => request],
  (scheduledEvents, nowMs, { query, cityId = null, category = null }): SearchResults => {
    const events = scheduledEvents
      .filter((scheduled) => !hasEnded(scheduled, nowMs))
      .map(({ event }) => event)
      .filter((event) => matchesFilters(event, { cityId, category, price: null }));
    return { events: searchTitles(events, query), topics: [], correctedQuery: null };
  },
);
