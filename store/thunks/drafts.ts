import { MAX_PHOTO_COUNT } from '@/constants/memberLimits';
import {
  removeDraft,
  saveDraft,
  selectDraft,
  selectDraftState,
  setDraftAuthorId,
} from '@/store/slices/draft';
import { showToast } from '@/store/slices/toast';
import type { AppThunk } from '@/store/types';
import { type Draft, type DraftPhoto, isLibraryPhoto } from '@/utils/drafts';

/** Merges the result of `getChanges` into the draft. Returns false if it has been discarded. */
export function updateDraft(
  draftId: string,
  getChanges: (draft: Draft) => Partial<Draft>,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) dispatch(saveDraft({ ...draft, ...getChanges(draft) }));
    return draft !== undefined;
  };
}

export function discardDraft(draftId: string): AppThunk {
  return (dispatch, getState, { photos }) => {
    const draft = selectDraft(getState(), draftId);
    dispatch(removeDraft(draftId));
    draft?.photos.filter(isLibraryPhoto).forEach(({ key }) => photos.deletePhoto(key));
  };
}

/** Discards every draft that `authorId` did not write. */
export function switchDraftAuthor(authorId: string | null): AppThunk {
  return (dispatch, getState) => {
    const state = selectDraftState(getState());
    if (state.authorId === authorId) return;
    state.drafts.forEach(({ id }) => dispatch(discardDraft(id)));
    dispatch(setDraftAuthorId(authorId));
  };
}

export function addLibraryPhotos(draft: Draft): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { photos }) => {
    const reportFailure = (): void =>
      void dispatch(showToast({ messageKey: 'feed.photos.unreadable' }));
    dispatch(saveDraft(draft));
    const remainingCount = MAX_PHOTO_COUNT - draft.photos.length;
    const sourceUris = (await photos.pickPhotos(remainingCount).catch(reportFailure)) ?? [];
    // Some Android pickers ignore the selection limit.
    if (sourceUris.length > remainingCount) {
      dispatch(showToast({ messageKey: 'feed.photos.limit', values: { count: MAX_PHOTO_COUNT } }));
    }
    // One at a time, because a decoded original can take 200 MB.
    for (const sourceUri of sourceUris.slice(0, remainingCount)) {
      const key = await photos.importPhoto(sourceUri).catch(reportFailure);
      if (!key) continue;
      const photo = { key, photoId: null, thumbnailUrl: null };
      const isAdded = dispatch(
        updateDraft(draft.id, (current) => ({ photos: [...current.photos, photo] })),
      );
      if (!isAdded) photos.deletePhoto(key);
    }
  };
}

export function removeDraftPhoto(draft: Draft, photo: DraftPhoto): AppThunk {
  return (dispatch, _getState, { photos }) => {
    dispatch(saveDraft({ ...draft, photos: draft.photos.filter(({ key }) => key !== photo.key) }));
    if (isLibraryPhoto(photo)) photos.deletePhoto(photo.key);
  };
}
