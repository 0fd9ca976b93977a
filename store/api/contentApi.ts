import { type ContentChange, generatedApi, type ListContentChangesApiArg } from './generated';
import type { Page } from './paging';
import { OFFLINE_RETENTION_SECONDS } from './requestOptions';

export const contentApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listCities: { keepUnusedDataFor: OFFLINE_RETENTION_SECONDS },
      listEvents: { keepUnusedDataFor: OFFLINE_RETENTION_SECONDS },
      getEvent: { providesTags: ['Event'] },
      getLegalPage: { keepUnusedDataFor: OFFLINE_RETENTION_SECONDS },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Reads every page, since any one of them may name a favourite. */
      listContentChanges: build.query<ContentChange[], ListContentChangesApiArg>({
        async queryFn({ sinceDate }, _api, _options, sendRequest) {
          const changes: ContentChange[] = [];
          let url: string | null = `/content-changes?sinceDate=${sinceDate}`;
          while (url !== null) {
            const { data, error } = await sendRequest(url);
            if (error) return { error };
            const page = data as Page<ContentChange>;
            changes.push(...page.results);
            url = page.nextPageUrl;
          }
          return { data: changes };
        },
      }),
    }),
  });
