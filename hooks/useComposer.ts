import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { QueryError } from '@/store/api/requestError';
import { saveDraft, selectDraft } from '@/store/slices/draft';
import { addLibraryPhotos, discardDraft, removeDraftPhoto } from '@/store/thunks/drafts';
import { publishDraft } from '@/store/thunks/posts';
import { type Draft, type DraftPhoto, hasUnsavedChanges, validatePostText } from '@/utils/drafts';
import { goBack } from '@/utils/navigation';

import { useAction } from './useAction';
import { useAppDispatch, useAppSelector } from './useStore';

export interface Composer {
  draft: Draft;
  changeDraft: (changes: Partial<Draft>) => void;
  addPhotos: () => void;
  removePhoto: (photo: DraftPhoto) => void;
  isAddingPhotos: boolean;
  publish: () => void;
  isPublishing: boolean;
  hasTriedPublishing: boolean;
  /** The uploaded fraction by photo key, in the last attempt. */
  uploadProgress: Record<string, number>;
  error: QueryError;
}

/** Edits the stored draft with the id of `initialDraft`, and leaves the screen after publishing. */
export function useComposer(initialDraft: Draft): Composer {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, initialDraft.id)) ?? initialDraft;
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);
  const [isPublished, setIsPublished] = useState(false);
  const [uploadProgress, setUploadProgress] = useState<Record<string, number>>({});
  const abortController = useRef<AbortController>(null);

  const photoImport = useAction(() => dispatch(addLibraryPhotos(draft)));
  const publication = useAction(async () => {
    setHasTriedPublishing(true);
    const { cityId } = draft;
    if (cityId === null || validatePostText(draft.text) !== null) return;
    Keyboard.dismiss();
    setUploadProgress({});
    abortController.current = new AbortController();
    await dispatch(
      publishDraft(
        { ...draft, cityId },
        {
          signal: abortController.current.signal,
          onProgress: (photoKey, fraction) =>
            setUploadProgress((progress) => ({ ...progress, [photoKey]: fraction })),
        },
      ),
    );
    setIsPublished(true);
  });

  // A stored copy without changes would mask a later edit from another device.
  const discardUnchangedDraft = useEffectEvent(() => {
    if (!hasUnsavedChanges(draft, initialDraft)) dispatch(discardDraft(draft.id));
  });
  useEffect(
    () => () => {
      abortController.current?.abort();
      discardUnchangedDraft();
    },
    [],
  );
  // In an effect, so that the discard prompt is disarmed before the screen leaves.
  useEffect(() => {
    if (isPublished) goBack();
  }, [isPublished]);

  return {
    draft,
    changeDraft: (changes) => dispatch(saveDraft({ ...draft, ...changes })),
    addPhotos: () => void photoImport.run(),
    removePhoto: (photo) => dispatch(removeDraftPhoto(draft, photo)),
    isAddingPhotos: photoImport.isPending,
    publish: () => void publication.run(),
    isPublishing: publication.isPending || isPublished,
    hasTriedPublishing: hasTriedPublishing && !isPublished,
    uploadProgress,
    error: publication.error,
  };
}
