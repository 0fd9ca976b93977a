import { baseApi } from './baseApi';
import type { ListNewsApiArg, ListNewsApiResponse } from './generated';
import { pagingOptions } from './paging';
import { OFFLINE_RETENTION_SECONDS } from './requestOptions';

export const newsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNews: build.infiniteQuery<ListNewsApiResponse, ListNewsApiArg, string | null>({
      query: ({ queryArg, pageParam }) => pageParam ?? { url: '/news', params: queryArg },
      infiniteQueryOptions: pagingOptions,
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
  }),
});
