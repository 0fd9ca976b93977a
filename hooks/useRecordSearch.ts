import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { addRecentSearch } from '@/store/slices/recentSearches';

import type { Search } from './useSearch';
import { useAppDispatch } from './useStore';

/**
 * Adds a query with results to the recent searches when the user opens a result or leaves, so that
 * the prefixes typed on the way are not recorded.
 */
export function useRecordSearch({ query, results }: Search): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const recordSearch = useEffectEvent(() => {
    if (query === null || !results || results.events.length + results.topics.length === 0) return;
    dispatch(addRecentSearch(results.correctedQuery ?? query));
  });

  useEffect(() => navigation.addListener('blur', () => recordSearch()), [navigation]);
  useEffect(() => navigation.addListener('beforeRemove', () => recordSearch()), [navigation]);
}
