import * as v from 'valibot';

import { MAX_POST_LENGTH } from '@/constants/memberLimits';
import type { Post } from '@/store/api/generated';

import { countCharacters } from './text';
import { createLenientArraySchema } from './validation';

/** The id of the draft of a new post. The draft of an edit has the id of its post. */
export const NEW_POST_DRAFT_ID = 'new';

const draftPhotoSchema = v.object({
  /** The file name of a photo from the library, or the id of one that the post already has. */
  key: v.string(),
  /** Null until the upload has finished. */
  photoId: v.nullable(v.string()),
  /** Null for a photo from the library. */
  thumbnailUrl: v.nullable(v.string()),
});

export const postDraftSchema = v.object({
  id: v.string(),
  text: v.fallback(v.string(), ''),
  cityId: v.fallback(v.nullable(v.string()), null),
  photos: createLenientArraySchema(draftPhotoSchema),
  /** Set before the first attempt to publish, so that a retry cannot create a second post. */
  idempotencyKey: v.fallback(v.nullable(v.string()), null),
});

export type DraftPhoto = v.InferOutput<typeof draftPhotoSchema>;
export type Draft = v.InferOutput<typeof postDraftSchema>;

export function createEmptyDraft(cityId: string | null): Draft {
  return { id: NEW_POST_DRAFT_ID, text: '', cityId, photos: [], idempotencyKey: null };
}

export function createEditDraft({ id, text, cityId, photos }: Post): Draft {
  return {
    id,
    text,
    cityId,
    photos: photos.map(({ id, thumbnailUrl }) => ({ key: id, photoId: id, thumbnailUrl })),
    idempotencyKey: null,
  };
}

export function isLibraryPhoto(photo: DraftPhoto): boolean {
  return photo.thumbnailUrl === null;
}

export function validatePostText(text: string): 'empty' | 'tooLong' | null {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_POST_LENGTH ? 'tooLong' : null;
}

/** A city alone is not worth a prompt in a new post. */
export function hasUnsavedChanges(draft: Draft, initialDraft: Draft): boolean {
  const joinPhotoKeys = ({ photos }: Draft): string => photos.map(({ key }) => key).join();
  return (
    draft.text.trim() !== initialDraft.text ||
    joinPhotoKeys(draft) !== joinPhotoKeys(initialDraft) ||
    (draft.id !== NEW_POST_DRAFT_ID && draft.cityId !== initialDraft.cityId)
  );
}
