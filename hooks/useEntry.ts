import { router } from 'expo-router';

import { selectFavourite } from '@/store/slices/favourites';
import { addOpenedEntry, selectOpenedEntry } from '@/store/slices/openedEntries';
import {
  type Entry,
  type EntryType,
  getEntryKey,
  getEntryRoute,
  type Snapshot,
} from '@/utils/entries';

import { useAppDispatch, useAppSelector } from './useStore';

/** Returns the function that opens the detail screen of an entry. */
export function useOpenEntry(): (entry: Entry) => void {
  const dispatch = useAppDispatch();
  return (entry) => {
    dispatch(addOpenedEntry(entry));
    router.push(getEntryRoute(entry.itemType, entry.snapshot.id));
  };
}

/** Returns what the phone already holds of an entry: the favourite, or else the tapped row. */
export function useLocalSnapshot<Type extends EntryType>(
  itemType: Type,
  itemId: string,
): Snapshot<Type> | undefined {
  const key = getEntryKey(itemType, itemId);
  const entry = useAppSelector(
    (state) => selectFavourite(state, key) ?? selectOpenedEntry(state, key),
  );
  return entry?.snapshot as Snapshot<Type> | undefined;
}
