import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { contentApi } from '@/store/api/contentApi';
import type { EventSummary } from '@/store/api/generated';
import type { QueryError } from '@/store/api/requestError';
import type { RootState } from '@/store/rootReducer';
import { selectEventFilters, selectRequestedDay } from '@/store/slices/browse';
import { selectNowMs, selectToday } from '@/store/slices/clock';
import type { BerlinDate } from '@/utils/berlinTime';
import { getDayWindow, getPreloadedDates, normalizeDaySelection } from '@/utils/dayWindows';
import { filterEvents } from '@/utils/eventFilters';
import {
  hasEnded,
  isInWindow,
  mergeDayLists,
  type ScheduledEvent,
  scheduleEvent,
} from '@/utils/eventSchedule';

import { createSelector } from './createSelector';

const getDayQuerySelector = weakMapMemoize((date: BerlinDate) =>
  contentApi.endpoints.listEvents.select({ date }),
);
const scheduleDayList = weakMapMemoize((events: EventSummary[]) => events.map(scheduleEvent));
const mergeLoadedLists = weakMapMemoize((...dayLists: EventSummary[][]) =>
  mergeDayLists(dayLists.map(scheduleDayList)),
);

/** Returns the loaded events of `dates` by start time; the result is stable until a list changes. */
export function selectEventsOfDates(state: RootState, dates: BerlinDate[]): ScheduledEvent[] {
  const dayLists = dates.map((date) => getDayQuerySelector(date)(state).data?.results);
  return mergeLoadedLists(...dayLists.filter((dayList) => dayList !== undefined));
}

export const selectDay = createSelector([selectRequestedDay, selectToday], normalizeDaySelection);
export const selectDayWindow = createSelector([selectDay, selectNowMs], getDayWindow);

/** The selected date, or undefined for a window of several dates, whose rows name their day. */
export function selectListDate(state: RootState): BerlinDate | undefined {
  const { dates } = selectDayWindow(state);
  return dates.length === 1 ? dates[0] : undefined;
}

const selectPreloadedDates = createSelector([selectToday], getPreloadedDates);

/** The dates to keep subscribed: the preloaded ones and a picked date. */
export const selectLoadedDates = createSelector(
  [selectPreloadedDates, selectDayWindow],
  (preloadedDates, window) => [...new Set([...preloadedDates, ...window.dates])],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectWindowEvents = createSelector(
  [
    (state) => selectEventsOfDates(state, selectDayWindow(state).dates),
    selectDayWindow,
    selectNowMs,
  ],
  (events, window, nowMs) =>
    events.filter((scheduled) => isInWindow(scheduled, window) && !hasEnded(scheduled, nowMs)),
);

/** The events of the selected day that pass the city, category and price filters. */
export const selectFilteredEvents = createSelector(
  [selectWindowEvents, selectEventFilters],
  filterEvents,
);

export interface DayLoadState {
  /** True if at least one list of the selected day is loaded. */
  hasData: boolean;
  /** True while a list that has no data yet is on its way. */
  isLoading: boolean;
  /** The error of a list that has no data and is not being retried. */
  error: QueryError;
}

/** Use with `shallowEqual`. */
export function selectDayLoadState(state: RootState): DayLoadState {
  const queries = selectDayWindow(state).dates.map((date) => getDayQuerySelector(date)(state));
  const missingQueries = queries.filter((query) => query.data === undefined);
  return {
    hasData: missingQueries.length < queries.length,
    isLoading: missingQueries.some((query) => !query.isError),
    error: missingQueries.find((query) => query.isError)?.error,
  };
}
