import type { SerializedError } from '@reduxjs/toolkit';

import type { ApiError } from './generated';

export type RequestError =
  /** No network, a timeout, or a reply that is not from our server, such as a captive portal's. */
  | { kind: 'unreachable' }
  /** `body` is null when the reply has no JSON body, as with a proxy's 413. */
  | { kind: 'http'; status: number; body: ApiError | null };

export type QueryError = RequestError | SerializedError | undefined;

export const UNREACHABLE_ERROR: RequestError = { kind: 'unreachable' };

export function isUnreachableError(error: QueryError): boolean {
  return error !== undefined && 'kind' in error && error.kind === 'unreachable';
}

export function getHttpStatus(error: QueryError): number | null {
  return error !== undefined && 'status' in error ? error.status : null;
}

/** Returns the body of a rejected request, or null if the API did not produce the reply. */
export function getApiError(error: QueryError): ApiError | null {
  return error !== undefined && 'body' in error && error.body?.fields ? error.body : null;
}

export interface QueryStatus {
  error?: QueryError;
  isFetching: boolean;
}

/** A query keeps its last error during a retry, in which the screen should show its loading state. */
export function getSettledError({ error, isFetching }: QueryStatus): QueryError {
  return isFetching ? undefined : error;
}
