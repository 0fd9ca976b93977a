import type { StorageService } from '@/services/types/device';
import type { RootState } from '@/store/rootReducer';

import { getFavouriteStorageKey } from './storedFavourites';
import { getSliceStorageKey, type StoredSliceName } from './storedSlices';

export type UserData = Partial<Pick<RootState, StoredSliceName | 'favourites'>>;

/** Writes what differs between `stored` and `current`: `sliceNames`, and each favourite. */
export async function writeUserData(
  storage: StorageService,
  sliceNames: StoredSliceName[],
  stored: UserData,
  current: RootState,
): Promise<void> {
  const storedFavourites = stored.favourites ?? {};
  const removedKeys = Object.keys(storedFavourites)
    .filter((key) => !(key in current.favourites))
    .map(getFavouriteStorageKey);
  const changedFavourites = Object.entries(current.favourites)
    .filter(([key, favourite]) => favourite !== storedFavourites[key])
    .map(([key, favourite]): [string, string] => [
      getFavouriteStorageKey(key),
      JSON.stringify(favourite),
    ]);
  const changedSlices = sliceNames
    .filter((name) => current[name] !== stored[name])
    .map((name): [string, string] => [getSliceStorageKey(name), JSON.stringify(current[name])]);

  const changedPairs = [...changedFavourites, ...changedSlices];
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  if (changedPairs.length > 0) await storage.multiSet(changedPairs);
}
