import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Services } from '@/services/types';
import { type LanguageState, selectLanguage } from '@/store/selectors/language';
import { setServerReachable } from '@/store/slices/connectivity';
import { expireSession, selectToken, type SessionState } from '@/store/slices/session';

import type { ApiError } from './generated';
import type { RequestError } from './requestError';

interface EndpointOptions {
  /** Public endpoints leave this unset, so their requests never identify the member. */
  sendsToken?: boolean;
}

function toRequestError(error: FetchBaseQueryError): RequestError {
  if (typeof error.status === 'number') {
    return { kind: 'http', status: error.status, body: error.data as ApiError | null };
  }
  if (error.status === 'PARSING_ERROR' && error.originalStatus >= 400) {
    return { kind: 'http', status: error.originalStatus, body: null };
  }
  return { kind: 'unreachable' };
}

export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  RequestError,
  EndpointOptions
> = async (args, api, options?: EndpointOptions) => {
  const services = api.extra as Services;
  const getState = api.getState as () => LanguageState & { session: SessionState };
  const token = options?.sendsToken ? selectToken(getState()) : null;
  const sendRequest = fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: (request) => services.fetch(request as Request),
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders: (headers) => {
      headers.set('Accept-Language', selectLanguage(getState()));
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  });

  const result = await sendRequest(args, api, {});
  const error = result.error && toRequestError(result.error);
  if (!api.signal.aborted) api.dispatch(setServerReachable(error?.kind !== 'unreachable'));
  // A late 401 for a replaced token must not end the new session.
  const isCurrentToken = token !== null && token === selectToken(getState());
  if (isCurrentToken && result.error?.status === 401) api.dispatch(expireSession());
  return error ? { error } : { data: result.data };
};
