import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';

import { MIN_QUERY_LENGTH, SEARCH_DEBOUNCE_MS } from '@/constants/search';
import { contentApi } from '@/store/api/contentApi';
import type { SearchContentApiArg, SearchResults } from '@/store/api/generated';
import { getSettledError, type QueryError } from '@/store/api/requestError';
import { selectOfflineSearchResults } from '@/store/selectors/search';
import { selectToday } from '@/store/slices/clock';
import { selectIsOffline } from '@/store/slices/connectivity';
import { getDateRange, type SearchFilters } from '@/utils/searchFilters';
import { countCharacters } from '@/utils/text';

import { useAppSelector } from './useStore';

export interface Search {
  /** The content of the input. */
  text: string;
  /** Searches for `text` after a pause in typing. */
  changeText: (text: string) => void;
  /** Searches for `text` at once. */
  submitText: (text: string) => void;
  /** The query that `results` and `error` belong to; null until one is long enough. */
  query: string | null;
  results: SearchResults | undefined;
  error: QueryError;
  /** True if `results` come from the loaded days and not from the server. */
  isOffline: boolean;
  retry: () => unknown;
}

function parseQuery(text: string): string | null {
  return countCharacters(text) >= MIN_QUERY_LENGTH ? text.trim() : null;
}

export function useSearch({ cityId, dates, category }: SearchFilters): Search {
  const today = useAppSelector(selectToday);
  const isOffline = useAppSelector(selectIsOffline);
  const [text, setText] = useState('');
  const [query, setQuery] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(parseQuery(text)), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const request = useMemo((): SearchContentApiArg | null => {
    if (query === null) return null;
    const dateRange = dates && getDateRange(dates, today);
    return { query, cityId: cityId ?? undefined, category: category ?? undefined, ...dateRange };
  }, [query, cityId, dates, category, today]);

  // Replies are cached per request, so a late one never replaces that of a newer request.
  const search = contentApi.endpoints.searchContent.useQuery(
    request && !isOffline ? request : skipToken,
  );
  const offlineResults = useAppSelector((state) =>
    request && isOffline ? selectOfflineSearchResults(state, request) : undefined,
  );

  return {
    text,
    query,
    isOffline,
    results: offlineResults ?? search.currentData,
    error: getSettledError(search),
    retry: search.refetch,
    changeText(newText) {
      setText(newText);
      if (parseQuery(newText) === null) setQuery(null);
    },
    submitText(newText) {
      setText(newText);
      setQuery(parseQuery(newText));
    },
  };
}
