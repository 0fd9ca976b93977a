export interface Page<Item> {
  results: Item[];
  nextPageUrl: string | null;
}

/** `infiniteQueryOptions` of every paged list. The page parameter is `nextPageUrl`, first null. */
export const pagingOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextPageUrl,
};
