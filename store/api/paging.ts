import { DAY_MS, SECOND_MS } from '@/constants/time';

/** Keeps a list in the store, and so in the offline cache, while no screen shows it. */
export const OFFLINE_RETENTION_SECONDS = (7 * DAY_MS) / SECOND_MS;

export interface Page<Item> {
  results: Item[];
  nextPageUrl: string | null;
}

/** `infiniteQueryOptions` of every paged list. The page parameter is `nextPageUrl`, first null. */
export const pagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextPageUrl,
};
