import { selectCachedRow } from '@/store/selectors/cachedEntries';
import { selectFavourite } from '@/store/slices/favourites';
import { type EntryType, getEntryKey, type Snapshot } from '@/utils/entries';

import { useAppSelector } from './useStore';

/** Returns what the phone already holds of an entry: the favourite, or else a list row. */
export function useLocalSnapshot<Type extends EntryType>(
  itemType: Type,
  itemId: string,
): Snapshot<Type> | undefined {
  const key = getEntryKey(itemType, itemId);
  const snapshot = useAppSelector(
    (state) => selectFavourite(state, key)?.snapshot ?? selectCachedRow(state, itemId),
  );
  return snapshot as Snapshot<Type> | undefined;
}
