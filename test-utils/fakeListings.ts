import type { HousingListing } from '@/store/api/generated';

import type { TestPhone } from './testPhone';

/** Serves `listings`, filtered by type, maximum rent and publication time. */
export function serveListings({ server }: TestPhone, listings: HousingListing[]) {
  server.on('GET /housing', ({ query }) => {
    const results = listings.filter(
      ({ type, rentTotal, publishedAt }) =>
        type === (query.get('type') ?? type) &&
        rentTotal <= Number(query.get('maxRentTotal') ?? Infinity) &&
        Date.parse(publishedAt) > Date.parse(query.get('publishedAfter') ?? '2000-01-01'),
    );
    return { results, nextPageUrl: null, totalCount: results.length };
  });
  server.on('GET /housing/:id', ({ id }) => listings.find((listing) => listing.id === id));
}
