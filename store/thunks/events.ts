import { contentApi } from '@/store/api/contentApi';
import { FETCH_ONCE } from '@/store/api/requestOptions';
import { selectEventsOfDates, selectLoadedDates } from '@/store/selectors/events';
import { setNow } from '@/store/slices/clock';
import type { AppThunk } from '@/store/types';

/** Reloads the cities and the loaded days; resolves to whether every request succeeded. */
export function refreshDayLists(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    dispatch(setNow(Date.now()));
    const { listCities, listEvents } = contentApi.endpoints;
    const results = await Promise.all([
      ...selectLoadedDates(getState()).map((date) =>
        dispatch(listEvents.initiate({ date }, FETCH_ONCE)),
      ),
      dispatch(listCities.initiate(undefined, FETCH_ONCE)),
    ]);
    return results.every((result) => result.isSuccess);
  };
}

/** Reloads the loaded days that list one of `eventIds`, or all loaded days for null. */
export function reloadChangedDayLists(eventIds: string[] | null): AppThunk {
  return (dispatch, getState) => {
    const changedIds = new Set(eventIds);
    for (const date of selectLoadedDates(getState())) {
      const hasChanged =
        eventIds === null ||
        selectEventsOfDates(getState(), [date]).some(({ event }) => changedIds.has(event.id));
      if (hasChanged) void dispatch(contentApi.endpoints.listEvents.initiate({ date }, FETCH_ONCE));
    }
  };
}
