import { baseApi } from '@/store/api/baseApi';
import type { contentApi } from '@/store/api/contentApi';
import { CACHED_ENDPOINT_NAMES } from '@/store/persistence/offlineCache';
import type { AppThunk } from '@/store/types';

/** `baseApi` is typed without its injected endpoints, which all share this `initiate`. */
const endpoints = baseApi.endpoints as Record<string, typeof contentApi.endpoints.listEvents>;
const RETAIN_ONLY = { forceRefetch: false, subscriptionOptions: { refetchOnReconnect: false } };

/**
 * Refetches the queries that are in use. `onOnline` also deletes every query without a subscriber,
 * so the entries of the offline cache get a subscription for the duration of that action.
 */
export function refetchSubscribedQueries(): AppThunk {
  return (dispatch, getState) => {
    const subscriptions = Object.values(getState().api.queries).flatMap((query) => {
      const { endpointName = '', originalArgs, data } = query ?? {};
      const endpoint = CACHED_ENDPOINT_NAMES.includes(endpointName) && endpoints[endpointName];
      if (!endpoint || data === undefined) return [];
      return [dispatch(endpoint.initiate(originalArgs as never, RETAIN_ONLY))];
    });
    dispatch(baseApi.internalActions.onOnline());
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}
