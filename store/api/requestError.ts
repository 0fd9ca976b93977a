import type { SerializedError } from '@reduxjs/toolkit';

import type { ApiError } from './generated';

export type RequestError =
  /** No network, a timeout, or a reply that is not from our server, such as a captive portal's. */
  | { kind: 'unreachable' }
  /** `body` is null when the reply has no JSON body, as with a proxy's 502. */
  | { kind: 'http'; status: number; body: ApiError | null };

export type QueryError = RequestError | SerializedError | undefined;

export function isUnreachableError(error: QueryError): boolean {
  return error !== undefined && 'kind' in error && error.kind === 'unreachable';
}

export function getHttpStatus(error: QueryError): number | null {
  return error !== undefined && 'status' in error ? error.status : null;
}
