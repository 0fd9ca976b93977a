import type { UnknownAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { baseApi } from '@/store/api/baseApi';
import type { ListEventsApiArg } from '@/store/api/generated';
import type { RootState } from '@/store/rootReducer';
import { selectToday } from '@/store/slices/clock';
import type { BerlinDate } from '@/utils/berlinTime';

import { parseStoredJson } from './parseStoredJson';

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
const CACHED_ENDPOINT_NAMES = Object.keys(cachedValueSchemas);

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

function getListDate({ endpointName, arg }: CacheEntry): BerlinDate | null {
  return endpointName === 'listEvents' ? (arg as ListEventsApiArg).date : null;
}

function compareByPriority(first: CacheEntry, second: CacheEntry): number {
  const getRank = (entry: CacheEntry): number => CACHED_ENDPOINT_NAMES.indexOf(entry.endpointName);
  const dateOrder = (getListDate(first) ?? '').localeCompare(getListDate(second) ?? '');
  return getRank(first) - getRank(second) || dateOrder;
}

/** Serializes the cached endpoints' replies by priority, without the lists of past days. */
export function serializeCache(state: RootState): Map<string, string> {
  const today = selectToday(state);
  const namedEntries = Object.entries(state.api.queries).flatMap(([name, query]) => {
    if (query?.data === undefined) return [];
    const entry = validateEntry({
      endpointName: query.endpointName,
      arg: query.originalArgs,
      value: query.data,
    });
    return entry && (getListDate(entry) ?? today) >= today ? [{ name, entry }] : [];
  });
  namedEntries.sort((first, second) => compareByPriority(first.entry, second.entry));
  return new Map(namedEntries.map(({ name, entry }) => [name, JSON.stringify(entry)]));
}

/** Returns the action that puts the valid entries among `texts` into the query cache. */
export function restoreCache(texts: string[]): UnknownAction {
  const entries = texts.flatMap((text) => {
    const entry = parseStoredJson(cacheEntrySchema, text);
    return (entry && validateEntry(entry)) ?? [];
  });
  // `baseApi` is typed without the injected endpoints that the entries name.
  return baseApi.util.upsertQueryEntries(entries as never[]);
}
