import { getSettledError, type QueryError, type QueryStatus } from '@/store/api/requestError';
import { selectCachedRow } from '@/store/selectors/cachedEntries';
import { selectFavourite } from '@/store/slices/favourites';
import { type EntryType, getEntryKey, type Snapshot } from '@/utils/entries';

import { useAppSelector } from './useStore';

interface EntryState<Type extends EntryType> {
  snapshot: Snapshot<Type> | undefined;
  error: QueryError;
}

/** Returns the reply of `query`, and until then what the phone holds: a favourite or a list row. */
export function useEntry<Type extends EntryType>(
  itemType: Type,
  itemId: string,
  query: QueryStatus & { currentData?: Snapshot<Type> },
): EntryState<Type> {
  const key = getEntryKey(itemType, itemId);
  const localSnapshot = useAppSelector(
    (state) => selectFavourite(state, key)?.snapshot ?? selectCachedRow(state, itemId),
  ) as Snapshot<Type> | undefined;
  return { snapshot: query.currentData ?? localSnapshot, error: getSettledError(query) };
}
