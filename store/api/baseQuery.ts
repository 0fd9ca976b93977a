import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Services } from '@/services/types';
import { type LanguageState, selectLanguage } from '@/store/selectors/language';
import { type ConnectivityState, setServerReachable } from '@/store/slices/connectivity';
import { expireSession, selectToken, type SessionState } from '@/store/slices/session';

import type { ApiError } from './generated';
import { type RequestError, UNREACHABLE_ERROR } from './requestError';

type RequestState = LanguageState & { connectivity: ConnectivityState; session: SessionState };

interface EndpointOptions {
  /** Public endpoints leave this unset, so their requests never identify the member. */
  sendsToken?: boolean;
}

/** The statuses with which a proxy or a captive portal answers in place of the server. */
const GATEWAY_STATUSES = [502, 503, 504, 511];

function toRequestError(error: FetchBaseQueryError): RequestError {
  const status = error.status === 'PARSING_ERROR' ? error.originalStatus : error.status;
  if (typeof status !== 'number' || status < 400) return UNREACHABLE_ERROR;
  const body = error.status === status ? (error.data as ApiError | null) : null;
  if (body === null && GATEWAY_STATUSES.includes(status)) return UNREACHABLE_ERROR;
  return { kind: 'http', status, body };
}

/** True after a sign-out or a change of member. An expiry is neither: the member may return. */
function hasMemberChanged(before: SessionState, after: SessionState): boolean {
  return !after.hasExpired && before.credentials?.userId !== after.credentials?.userId;
}

export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  RequestError,
  EndpointOptions
> = async (args, api, options?: EndpointOptions) => {
  const services = api.extra as Services;
  const getState = api.getState as () => RequestState;
  const stateBefore = getState();
  const token = options?.sendsToken ? selectToken(stateBefore) : null;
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
  // The server answers every successful GET with a body.
  const isEmptyReply = api.type === 'query' && result.data === null;
  const error = isEmptyReply ? UNREACHABLE_ERROR : result.error && toRequestError(result.error);

  // Only a request sent while unreachable ends that state. Otherwise one failing endpoint beside
  // working ones would alternate between offline and the refetch of a reconnect without a pause.
  const isReachable = error?.kind !== 'unreachable';
  if (!api.signal.aborted && !(isReachable && stateBefore.connectivity.isServerReachable)) {
    api.dispatch(setServerReachable(isReachable));
  }

  if (token !== null && hasMemberChanged(stateBefore.session, getState().session)) {
    return { error: { kind: 'http', status: 401, body: null } };
  }
  // A late 401 for a replaced token must not end the new session.
  const isCurrentToken = token !== null && token === selectToken(getState());
  if (isCurrentToken && result.error?.status === 401) api.dispatch(expireSession());
  return error ? { error } : { data: result.data };
};
