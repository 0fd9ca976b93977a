import { contentApi } from '@/store/api/contentApi';
import { selectLoadedDates } from '@/store/selectors/events';
import { setNow } from '@/store/slices/clock';
import type { AppThunk } from '@/store/types';

/** Reloads the cities and the loaded days; resolves to whether every request succeeded. */
export function refreshDayLists(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    dispatch(setNow(Date.now()));
    const { listCities, listEvents } = contentApi.endpoints;
    const options = { subscribe: false, forceRefetch: true };
    const results = await Promise.all([
      ...selectLoadedDates(getState()).map((date) =>
        dispatch(listEvents.initiate({ date }, options)),
      ),
      dispatch(listCities.initiate(undefined, options)),
    ]);
    return results.every((result) => result.isSuccess);
  };
}
