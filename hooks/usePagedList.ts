import { useMemo } from 'react';

import type { Page } from '@/store/api/paging';
import type { QueryError } from '@/store/api/requestError';

import { usePullToRefresh } from './usePullToRefresh';

/** The part of a `useInfiniteQuery` result that a paged list needs. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: QueryError;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => PromiseLike<{ isSuccess: boolean }>;
}

interface PagedList<Item> {
  /** Undefined until the first page is loaded. */
  items: Item[] | undefined;
  refreshing: boolean;
  onRefresh: () => void;
  onEndReached: () => void;
}

export function usePagedList<Item>(query: PagedQuery<Item>): PagedList<Item> {
  const pages = query.currentData?.pages;
  return {
    items: useMemo(() => pages?.flatMap((page) => page.results), [pages]),
    ...usePullToRefresh(async () => (await query.refetch()).isSuccess),
    onEndReached() {
      if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
        query.fetchNextPage();
    },
  };
}
