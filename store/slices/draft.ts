import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type Draft, postDraftSchema } from '@/utils/drafts';
import { createLenientArraySchema } from '@/utils/validation';

export const draftSchema = v.object({
  /** The drafts outlive an expired session, but only for this member. */
  authorId: v.fallback(v.nullable(v.string()), null),
  drafts: createLenientArraySchema(postDraftSchema),
});

const initialState: v.InferOutput<typeof draftSchema> = { authorId: null, drafts: [] };

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    setDraftAuthorId(state, action: PayloadAction<string | null>) {
      state.authorId = action.payload;
    },
    saveDraft(state, { payload: draft }: PayloadAction<Draft>) {
      state.drafts = [...state.drafts.filter(({ id }) => id !== draft.id), draft];
    },
    removeDraft(state, { payload: draftId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({ id }) => id !== draftId);
    },
  },
  selectors: {
    selectDraftState: (state) => state,
    selectDraft: (state, draftId: string) => state.drafts.find(({ id }) => id === draftId),
  },
});

export const { setDraftAuthorId, saveDraft, removeDraft } = draftSlice.actions;
export const { selectDraftState, selectDraft } = draftSlice.selectors;
