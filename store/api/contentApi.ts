import { generatedApi } from './generated';
import { OFFLINE_RETENTION_SECONDS } from './paging';

export const contentApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listCities: { keepUnusedDataFor: OFFLINE_RETENTION_SECONDS },
    listEvents: { keepUnusedDataFor: OFFLINE_RETENTION_SECONDS },
    getLegalPage: { keepUnusedDataFor: OFFLINE_RETENTION_SECONDS },
  },
});
