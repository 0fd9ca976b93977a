import { baseApi } from '@/store/api/baseApi';
import { rootReducer } from '@/store/rootReducer';
import { setNow } from '@/store/slices/clock';
import { buildArticle, NOW } from '@/test-utils/factories';

import { serializeCache } from '../offlineCache';

function getCachedEntries(entries) {
  const actions = [setNow(Date.parse(NOW)), baseApi.util.upsertQueryEntries(entries)];
  return [...serializeCache(actions.reduce(rootReducer, undefined)).values()].map((text) =>
    JSON.parse(text),
  );
}

function buildNewsEntry(cityId: string, pageCount = 1) {
  const pages = Array.from({ length: pageCount }, () => ({
    results: [buildArticle()],
    nextPageUrl: '/news?cursor=next',
  }));
  return {
    endpointName: 'listNews',
    arg: { cityId },
    value: { pages, pageParams: pages.map(() => null) },
  };
}

test('day lists are cached from today onward, today first', () => {
  const entries = ['2027-05-14', '2027-05-11', '2027-05-12'].map((date) => ({
    endpointName: 'listEvents',
    arg: { date },
    value: { results: [] },
  }));

  expect(getCachedEntries(entries).map(({ arg }) => arg.date)).toEqual([
    '2027-05-12',
    '2027-05-14',
  ]);
});

test('only the first page of a paged list is cached', () => {
  expect(getCachedEntries([buildNewsEntry('passau', 3)])[0].value.pages).toHaveLength(1);
});

test('at most five variants of a paged list are cached', () => {
  expect(getCachedEntries([...'abcdefg'].map((cityId) => buildNewsEntry(cityId)))).toHaveLength(5);
});
