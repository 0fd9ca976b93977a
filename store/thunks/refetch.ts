import { baseApi } from '@/store/api/baseApi';
import type { contentApi } from '@/store/api/contentApi';
import { FETCH_ONCE } from '@/store/api/requestOptions';
import {
  type CachedQuery,
  selectCachedQueries,
  selectStaleQueries,
} from '@/store/selectors/cachedQueries';
import type { AppThunk } from '@/store/types';

/** `baseApi` is typed without its injected endpoints, which all share this `initiate`. */
type Initiate = typeof contentApi.endpoints.listEvents.initiate;

const RETAIN_ONLY = { forceRefetch: false, subscriptionOptions: { refetchOnReconnect: false } };

function initiateQuery(
  { endpointName, originalArgs }: CachedQuery,
  options: Parameters<Initiate>[1],
): ReturnType<Initiate> {
  const { initiate } = baseApi.endpoints[endpointName as never] as { initiate: Initiate };
  return initiate(originalArgs as never, options);
}

/**
 * Refetches the queries that are in use. `onOnline` also deletes every query without a subscriber,
 * so the entries of the offline cache get a subscription for the duration of that action.
 */
export function refetchSubscribedQueries(): AppThunk {
  return (dispatch, getState) => {
    const subscriptions = selectCachedQueries(getState()).map((query) =>
      dispatch(initiateQuery(query, RETAIN_ONLY)),
    );
    dispatch(baseApi.internalActions.onOnline());
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}

export function refetchStaleQueries(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(
      selectStaleQueries(getState()).map((query) => dispatch(initiateQuery(query, FETCH_ONCE))),
    );
}
