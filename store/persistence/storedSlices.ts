import type * as v from 'valibot';

import type { StorageService } from '@/services/types/device';
import type { RootState } from '@/store/rootReducer';
import { blockedAuthorsSchema } from '@/store/slices/blockedAuthors';
import { changeFeedSchema } from '@/store/slices/changeFeed';
import { draftSchema } from '@/store/slices/draft';
import { recentSearchesSchema } from '@/store/slices/recentSearches';
import { savedSearchesSchema } from '@/store/slices/savedSearches';
import { settingsSchema } from '@/store/slices/settings';
import { parseJson } from '@/utils/validation';

/** The slices that are stored whole, each under its own key. */
const storedSliceSchemas = {
  blockedAuthors: blockedAuthorsSchema,
  changeFeed: changeFeedSchema,
  draft: draftSchema,
  recentSearches: recentSearchesSchema,
  savedSearches: savedSearchesSchema,
  settings: settingsSchema,
} satisfies { [Name in keyof RootState]?: v.GenericSchema<unknown, RootState[Name]> };

export type StoredSliceName = keyof typeof storedSliceSchemas;

export const STORED_SLICE_NAMES = Object.keys(storedSliceSchemas) as StoredSliceName[];

export function getSliceStorageKey(name: StoredSliceName): string {
  return `${name}:v1`;
}

interface LoadedSlices {
  state: Partial<RootState>;
  /** Slices whose read failed. Writing one would replace data that may be intact. */
  unreadableNames: StoredSliceName[];
}

export async function loadStoredSlices(storage: StorageService): Promise<LoadedSlices> {
  const loaded: LoadedSlices = { state: {}, unreadableNames: [] };
  await Promise.all(
    STORED_SLICE_NAMES.map(async (name) => {
      try {
        const json = await storage.getItem(getSliceStorageKey(name));
        const value = parseJson<unknown>(storedSliceSchemas[name], json);
        if (value !== undefined) Object.assign(loaded.state, { [name]: value });
      } catch {
        loaded.unreadableNames.push(name);
      }
    }),
  );
  return loaded;
}
