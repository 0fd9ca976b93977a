import { type UnknownAction, weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { baseApi } from '@/store/api/baseApi';
import type { ListEventsApiArg } from '@/store/api/generated';
import type { RootState } from '@/store/rootReducer';
import { selectToday } from '@/store/slices/clock';
import type { BerlinDate } from '@/utils/berlinTime';
import { parseJson } from '@/utils/validation';

const listSchema = v.looseObject({ results: v.array(v.looseObject({ id: v.string() })) });
const pagedListSchema = v.object({
  pages: v.pipe(
    v.array(listSchema),
    v.transform((pages) => pages.slice(0, 1)),
  ),
  pageParams: v.pipe(
    v.array(v.unknown()),
    v.transform((params) => params.slice(0, 1)),
  ),
});

/** The endpoints whose replies are kept for offline use, in order of priority. */
const cachedValueSchemas: Record<string, v.GenericSchema> = {
  listCities: listSchema,
  listEvents: v.looseObject({ results: v.array(v.unknown()) }),
  listNews: pagedListSchema,
  listHousing: pagedListSchema,
  listPosts: pagedListSchema,
  getLegalPage: v.looseObject({}),
};
export const CACHED_ENDPOINT_NAMES = Object.keys(cachedValueSchemas);
const MAX_REPLY_COUNT_PER_ENDPOINT = 5;

const cacheEntrySchema = v.object({
  endpointName: v.picklist(CACHED_ENDPOINT_NAMES),
  arg: v.optional(v.unknown()),
  value: v.unknown(),
});
type CacheEntry = v.InferOutput<typeof cacheEntrySchema>;

/** Returns null for a value of the wrong shape, and only the first page of a paged list. */
function validateEntry(entry: CacheEntry): CacheEntry | null {
  const result = v.safeParse(cachedValueSchemas[entry.endpointName] ?? v.never(), entry.value);
  return result.success ? { ...entry, value: result.output } : null;
}

/** Memoized on the reply, so that a write serializes only the lists that changed. */
const serializeEntry = weakMapMemoize((value: unknown, endpointName: string, arg: unknown) => {
  const entry = validateEntry({ endpointName, arg, value });
  return entry && JSON.stringify(entry);
});

type NamedQuery = [name: string, query: NonNullable<RootState['api']['queries'][string]>];

/** Returns the day lists from today onward, and of any other endpoint its latest replies. */
function selectQueriesToKeep(state: RootState, endpointName: string): NamedQuery[] {
  const queries = Object.entries(state.api.queries).filter(
    (pair): pair is NamedQuery =>
      pair[1]?.endpointName === endpointName && pair[1].data !== undefined,
  );
  if (endpointName === 'listEvents') {
    const getDate = ([, query]: NamedQuery): BerlinDate =>
      (query.originalArgs as unknown as ListEventsApiArg).date;
    return queries
      .filter((query) => getDate(query) >= selectToday(state))
      .sort((first, second) => getDate(first).localeCompare(getDate(second)));
  }
  const getLoadTime = ([, query]: NamedQuery): number => query.fulfilledTimeStamp ?? 0;
  return queries
    .sort((first, second) => getLoadTime(second) - getLoadTime(first))
    .slice(0, MAX_REPLY_COUNT_PER_ENDPOINT);
}

/** Serializes the replies to keep for offline use, in order of priority. */
export function serializeCache(state: RootState): Map<string, string> {
  const textsByName = new Map<string, string>();
  for (const endpointName of CACHED_ENDPOINT_NAMES) {
    for (const [name, query] of selectQueriesToKeep(state, endpointName)) {
      const text = serializeEntry(query.data, endpointName, query.originalArgs);
      if (text !== null) textsByName.set(name, text);
    }
  }
  return textsByName;
}

/** Returns the action that puts the valid entries among `texts` into the query cache. */
export function restoreCache(texts: string[]): UnknownAction {
  const entries = texts.flatMap((text) => {
    const entry = parseJson(cacheEntrySchema, text);
    return (entry && validateEntry(entry)) ?? [];
  });
  // `baseApi` is typed without the injected endpoints that the entries name.
  return baseApi.util.upsertQueryEntries(entries as never[]);
}
