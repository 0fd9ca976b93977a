import { selectHasStaleQueries } from '@/store/selectors/cachedQueries';
import { refetchStaleQueries } from '@/store/thunks/refetch';
import type { StartListening } from '@/store/types';
import { getBackoffDelayMs } from '@/utils/backoff';

/** Repeats the refreshes that failed with a server error, with backoff, until none is left. */
export function retryStaleQueries(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectHasStaleQueries(state),
    effect: async (_action, { delay, dispatch, getState, subscribe, unsubscribe }) => {
      unsubscribe();
      for (let failureCount = 0; selectHasStaleQueries(getState()); failureCount += 1) {
        await delay(getBackoffDelayMs(failureCount));
        await dispatch(refetchStaleQueries());
      }
      subscribe();
    },
  });
}
