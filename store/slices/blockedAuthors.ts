import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { PostAuthor } from '@/store/api/generated';

/** Maps each blocked author's id to the display name at the time of blocking. */
export const blockedAuthorsSchema = v.record(v.string(), v.fallback(v.string(), '?'));

const initialState: v.InferOutput<typeof blockedAuthorsSchema> = {};

export const blockedAuthorsSlice = createSlice({
  name: 'blockedAuthors',
  initialState,
  reducers: {
    blockAuthor(state, { payload: author }: PayloadAction<PostAuthor>) {
      state[author.id] = author.displayName;
    },
    unblockAuthor(state, { payload: authorId }: PayloadAction<string>) {
      delete state[authorId];
    },
  },
  selectors: { selectBlockedAuthors: (state) => state },
});

export const { blockAuthor, unblockAuthor } = blockedAuthorsSlice.actions;
export const { selectBlockedAuthors } = blockedAuthorsSlice.selectors;
