import { baseApi } from './baseApi';
import type { ListHousingApiArg, ListHousingApiResponse } from './generated';
import { pagingOptions } from './paging';
import { OFFLINE_RETENTION_SECONDS } from './requestOptions';

export const housingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHousing: build.infiniteQuery<ListHousingApiResponse, ListHousingApiArg, string | null>({
      query: ({ queryArg, pageParam }) => pageParam ?? { url: '/housing', params: queryArg },
      infiniteQueryOptions: pagingOptions,
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
    countListings: build.query<number, ListHousingApiArg>({
      query: (params) => ({ url: '/housing', params }),
      transformResponse: (page: ListHousingApiResponse) => page.totalCount,
    }),
  }),
});
