import { membersApi } from '@/store/api/membersApi';
import { getHttpStatus } from '@/store/api/requestError';
import { UNTRACKED } from '@/store/api/requestOptions';
import { selectToken } from '@/store/slices/session';
import type { AppThunk } from '@/store/types';

/** A keychain failure only delays a revocation, or at worst lets the token expire unused. */
function updatePendingRevocations(update: (tokens: string[]) => string[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { tokenStorage }) =>
    tokenStorage
      .readPendingRevocations()
      .then((tokens) => tokenStorage.writePendingRevocations(update(tokens)))
      .catch(() => undefined);
}

function sendRevocation(token: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(membersApi.endpoints.revokeToken.initiate(token, UNTRACKED));
    // A 401 means that the token is invalid already.
    if (error && getHttpStatus(error) !== 401) return;
    await dispatch(updatePendingRevocations((tokens) => tokens.filter((other) => other !== token)));
  };
}

/** Stores the token as pending first, because the app may end before the server answers. */
export function revokeCurrentToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (token === null) return;
    await dispatch(updatePendingRevocations((tokens) => [...tokens, token]));
    await dispatch(sendRevocation(token));
  };
}

export function sendPendingRevocations(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStorage }) => {
    const tokens = await tokenStorage.readPendingRevocations().catch(() => []);
    for (const token of tokens) await dispatch(sendRevocation(token));
  };
}
