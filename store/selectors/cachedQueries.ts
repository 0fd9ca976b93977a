import { getHttpStatus, type QueryError } from '@/store/api/requestError';
import { CACHED_ENDPOINT_NAMES } from '@/store/persistence/offlineCache';
import type { RootState } from '@/store/rootReducer';
import { selectIsOffline } from '@/store/slices/connectivity';

import { createSelector } from './createSelector';

export interface CachedQuery {
  endpointName: string;
  originalArgs: unknown;
  error?: QueryError;
  /** Set if the last request was for a further page. */
  direction?: 'forward' | 'backward';
}

/** The queries that hold a reply of an endpoint of the offline cache. */
export const selectCachedQueries = createSelector(
  [(state) => state.api.queries],
  (queries) =>
    Object.values(queries).filter(
      (query) => query?.data !== undefined && CACHED_ENDPOINT_NAMES.includes(query.endpointName),
    ) as CachedQuery[],
);

/** The cached queries whose refresh the server answered with a 5xx status. */
export const selectStaleQueries = createSelector([selectCachedQueries], (queries) =>
  queries.filter(({ error, direction }) => !direction && (getHttpStatus(error) ?? 0) >= 500),
);

export function selectHasStaleQueries(state: RootState): boolean {
  return selectStaleQueries(state).length > 0;
}

/** Returns why the screens may show outdated data, or null. */
export function selectStaleDataCause(state: RootState): 'offline' | 'serverError' | null {
  if (selectIsOffline(state)) return 'offline';
  return selectHasStaleQueries(state) ? 'serverError' : null;
}
