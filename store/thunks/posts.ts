import { randomUUID } from 'expo-crypto';

import type { Post } from '@/store/api/generated';
import { membersApi } from '@/store/api/membersApi';
import { getApiError, getHttpStatus, type QueryError } from '@/store/api/requestError';
import { UNTRACKED } from '@/store/api/requestOptions';
import { selectCityId, setCityId } from '@/store/slices/browse';
import { saveDraft } from '@/store/slices/draft';
import { setLastPublishedPostId } from '@/store/slices/session';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';
import { type Draft, isLibraryPhoto, NEW_POST_DRAFT_ID } from '@/utils/drafts';

import { discardDraft, updateDraft } from './drafts';
import { cacheCreatedPost, cacheUpdatedPost, evictDeletedPost } from './postCache';
import { uploadPhoto } from './uploadPhoto';

type CompleteDraft = Draft & { cityId: string };

interface PublishOptions {
  signal: AbortSignal;
  onProgress: (photoKey: string, fraction: number) => void;
}

const { endpoints } = membersApi;

/** Stores each id in the draft as it arrives, so that a retry skips the finished uploads. */
function uploadDraftPhotos(draft: Draft, options: PublishOptions): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    const photoIds: string[] = [];
    for (const photo of draft.photos) {
      const onProgress = (fraction: number): void => options.onProgress(photo.key, fraction);
      const photoId =
        photo.photoId ?? (await dispatch(uploadPhoto(photo.key, { ...options, onProgress })));
      dispatch(
        updateDraft(draft.id, ({ photos }) => ({
          photos: photos.map((other) => (other.key === photo.key ? { ...other, photoId } : other)),
        })),
      );
      if (options.signal.aborted) throw new Error(`Publishing draft ${draft.id} was aborted`);
      photoIds.push(photoId);
    }
    return photoIds;
  };
}

function sendDraft(draft: CompleteDraft, options: PublishOptions): AppThunk<Promise<Post>> {
  return async (dispatch) => {
    const idempotencyKey = draft.idempotencyKey ?? randomUUID();
    dispatch(saveDraft({ ...draft, idempotencyKey }));
    const photoIds = await dispatch(uploadDraftPhotos(draft, options));
    const content = { cityId: draft.cityId, text: draft.text.trim(), photoIds };
    if (draft.id === NEW_POST_DRAFT_ID) {
      const arg = { 'Idempotency-Key': idempotencyKey, postContentRequest: content };
      return dispatch(endpoints.createPost.initiate(arg, UNTRACKED)).unwrap();
    }
    const arg = { id: draft.id, patchedPostContentRequest: content };
    return dispatch(endpoints.updatePost.initiate(arg, UNTRACKED)).unwrap();
  };
}

/** Returns `draft` without the references that the server no longer knows, or null if none. */
function removeStaleReferences(draft: CompleteDraft, error: QueryError): CompleteDraft | null {
  // An earlier attempt created the post, and it has been deleted with its photos.
  const isKeyStale = draft.id === NEW_POST_DRAFT_ID && getHttpStatus(error) === 404;
  // The server deletes unattached uploads after a day.
  const hasStalePhoto = getApiError(error)?.fields.some(({ code }) => code === 'unknown_photo');
  if (!isKeyStale && !hasStalePhoto) return null;
  return {
    ...draft,
    idempotencyKey: isKeyStale ? null : draft.idempotencyKey,
    photos: draft.photos.map((photo) =>
      isLibraryPhoto(photo) ? { ...photo, photoId: null } : photo,
    ),
  };
}

/** Uploads the photos, then creates or updates the post. On rejection the draft stays. */
export function publishDraft(
  draft: CompleteDraft,
  options: PublishOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const post = await dispatch(sendDraft(draft, options)).catch((error: QueryError) => {
      const repairedDraft = options.signal.aborted ? null : removeStaleReferences(draft, error);
      return repairedDraft ? dispatch(sendDraft(repairedDraft, options)) : Promise.reject(error);
    });
    dispatch(discardDraft(draft.id));
    if (draft.id !== NEW_POST_DRAFT_ID) {
      dispatch(cacheUpdatedPost(post));
      dispatch(showToast({ messageKey: 'feed.compose.updated' }));
      return;
    }
    dispatch(cacheCreatedPost(post));
    if (selectCityId(getState()) !== null) dispatch(setCityId(post.cityId));
    dispatch(setLastPublishedPostId(post.id));
    dispatch(showToast({ messageKey: 'feed.compose.published' }));
  };
}

export function deletePost(postId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(endpoints.deletePost.initiate({ id: postId }, UNTRACKED));
    if (error && getHttpStatus(error) !== 404) throw error;
    dispatch(discardDraft(postId));
    dispatch(evictDeletedPost(postId));
    dispatch(showToast({ messageKey: 'feed.delete.done' }));
  };
}
