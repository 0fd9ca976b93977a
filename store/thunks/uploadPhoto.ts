import * as v from 'valibot';

import { UPLOAD_STALL_TIMEOUT_MS } from '@/constants/memberLimits';
import type { UploadOptions } from '@/services/types/members';
import type { ApiError } from '@/store/api/generated';
import { type RequestError, UNREACHABLE_ERROR } from '@/store/api/requestError';
import { expireSession, selectToken } from '@/store/slices/session';
import type { AppThunk } from '@/store/types';
import { parseJson } from '@/utils/validation';

/**
 * Resolves to the photo's id, or rejects with a `RequestError`.
 * It bypasses RTK Query, because `fetch` reports no upload progress.
 */
export function uploadPhoto(
  fileName: string,
  { signal, onProgress }: Pick<UploadOptions, 'signal' | 'onProgress'>,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { apiUrl, photos }) => {
    const token = selectToken(getState());
    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
    signal.addEventListener('abort', abortUpload);

    const { status, body } = await photos
      .uploadPhoto(fileName, {
        url: `${apiUrl}/media`,
        headers: { Authorization: `Bearer ${token}` },
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
          onProgress(fraction);
        },
      })
      .catch(() => Promise.reject(UNREACHABLE_ERROR))
      .finally(() => {
        clearTimeout(stallTimer);
        signal.removeEventListener('abort', abortUpload);
      });

    if (status === 401 && token === selectToken(getState())) dispatch(expireSession());
    if (status >= 400) {
      const apiError = (parseJson(v.unknown(), body) ?? null) as ApiError | null;
      throw { kind: 'http', status, body: apiError } satisfies RequestError;
    }
    const photo = parseJson(v.object({ id: v.string() }), body);
    if (!photo) throw UNREACHABLE_ERROR;
    return photo.id;
  };
}
