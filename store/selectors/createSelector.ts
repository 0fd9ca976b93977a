import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/store/rootReducer';

/** Keeps only the latest result. The default cache would grow with each tick of the clock. */
export const createSelector = createSelectorCreator(lruMemoize).withTypes<RootState>();
