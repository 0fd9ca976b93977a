import type { ApiError } from './generated';
import type { QueryError } from './requestError';

/** Returns the body of a rejected request, or null if the API did not produce the reply. */
export function getApiError(error: QueryError): ApiError | null {
  return error !== undefined && 'body' in error && error.body?.fields ? error.body : null;
}
