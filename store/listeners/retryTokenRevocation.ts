import { membersApi } from '@/store/api/membersApi';
import { isUnreachableError } from '@/store/api/requestError';
import { UNTRACKED } from '@/store/api/requestOptions';
import { selectIsOffline } from '@/store/slices/connectivity';
import type { StartListening } from '@/store/types';

const { revokeToken } = membersApi.endpoints;

/**
 * Repeats an offline revocation after the reconnect. The token waits in memory only, so that a
 * signed-out phone stores no credential; if the app ends first, the token expires unused.
 */
export function retryTokenRevocation(startListening: StartListening): void {
  startListening({
    matcher: revokeToken.matchRejected,
    effect: async ({ payload, meta }, { condition, dispatch }) => {
      if (!isUnreachableError(payload)) return;
      await condition((_action, state) => !selectIsOffline(state));
      await dispatch(revokeToken.initiate(meta.arg.originalArgs, UNTRACKED));
    },
  });
}
