import { useEffect } from 'react';

import { contentApi } from '@/store/api/contentApi';
import { selectLoadedDates } from '@/store/selectors/events';
import { refreshDayLists } from '@/store/thunks/events';

import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch, useAppSelector } from './useStore';

/** Keeps the lists of today, tomorrow, the weekend and a picked date loaded and current. */
export function useDayLists(): void {
  const dispatch = useAppDispatch();
  const dates = useAppSelector(selectLoadedDates);

  useEffect(() => {
    const options = { forceRefetch: true };
    const subscriptions = dates.map((date) =>
      dispatch(contentApi.endpoints.listEvents.initiate({ date }, options)),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, dates]);

  useForegroundEffect(() => void dispatch(refreshDayLists()));
}
