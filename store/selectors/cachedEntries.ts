import { weakMapMemoize } from '@reduxjs/toolkit';

import type { SearchResults } from '@/store/api/generated';
import type { RootState } from '@/store/rootReducer';
import type { Entry } from '@/utils/entries';

type Row = Entry['snapshot'];

/** The fields in which a day list, a paged list or a search reply holds its rows. */
interface ListReply extends Partial<SearchResults> {
  results?: Row[];
  pages?: { results: Row[] }[];
}

const LIST_ENDPOINT_NAMES = ['searchContent', 'listEvents', 'listNews', 'listHousing'];

const indexRowsById = weakMapMemoize((reply: ListReply) => {
  const { results = [], pages = [], events = [], topics = [] } = reply;
  const rows = [...results, ...pages.flatMap((page) => page.results), ...events, ...topics];
  return new Map(rows.map((row) => [row.id, row]));
});

/** Returns the row of `itemId` from any loaded list. Ids are unique across entry types. */
export function selectCachedRow(state: RootState, itemId: string): Row | undefined {
  for (const query of Object.values(state.api.queries)) {
    if (!query?.data || !LIST_ENDPOINT_NAMES.includes(query.endpointName ?? '')) continue;
    const row = indexRowsById(query.data).get(itemId);
    if (row) return row;
  }
  return undefined;
}
