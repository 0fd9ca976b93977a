import { contentApi } from '@/store/api/contentApi';
import { housingApi } from '@/store/api/housingApi';
import { membersApi } from '@/store/api/membersApi';
import { newsApi } from '@/store/api/newsApi';
import { selectUserId } from '@/store/slices/session';
import { restoreSession } from '@/store/thunks/session';
import { createTestStore } from '@/test-utils/createTestStore';
import { createTestPhone } from '@/test-utils/testPhone';

// Phones hold these records, so never edit them: a change of format needs a migration.
import records from './version1Records.json';

async function openRecords(overrides = {}) {
  const phone = createTestPhone();
  for (const [key, record] of Object.entries({ ...records, ...overrides })) {
    phone.services.storage.values.set(key, JSON.stringify(record));
  }
  await phone.services.tokenStorage.write({ token: 'token', userId: 'member' });
  return createTestStore(phone);
}

test.each([
  ['blockedAuthors', 'blockedAuthors:v1'],
  ['changeFeed', 'changeFeed:v1'],
  ['draft', 'draft:v1'],
  ['recentSearches', 'recentSearches:v1'],
  ['savedSearches', 'savedSearches:v1'],
  ['settings', 'settings:v1'],
])('the %s slice opens from %s', async (name, key) => {
  const store = await openRecords();

  expect(store.getState()[name]).toMatchObject(records[key]);
});

test('favourites of all three types open', async () => {
  const store = await openRecords();

  expect(store.getState().favourites).toMatchObject({
    'event:jazz': records['favourite:v1:event:jazz'],
    'news:tram': records['favourite:v1:news:tram'],
    'housing:flat': records['favourite:v1:housing:flat'],
  });
});

test.each([
  ['listCities(undefined)', contentApi.endpoints.listCities.select()],
  [
    'listEvents({"date":"2027-05-12"})',
    contentApi.endpoints.listEvents.select({ date: '2027-05-12' }),
  ],
  ['listNews({})', newsApi.endpoints.listNews.select({})],
  ['listHousing({})', housingApi.endpoints.listHousing.select({})],
  ['listPosts({})', membersApi.endpoints.listPosts.select({})],
  [
    'getLegalPage({"language":"de","slug":"terms"})',
    contentApi.endpoints.getLegalPage.select({ slug: 'terms', language: 'de' }),
  ],
])('the cached reply of %s opens', async (name, selectQuery) => {
  const store = await openRecords();

  expect(selectQuery(store.getState()).data).toMatchObject(records[`cache:v1:${name}#000`].value);
});

test('the launch marker keeps the member signed in', async () => {
  const store = await openRecords();

  await store.dispatch(restoreSession());

  expect(selectUserId(store.getState())).toBe('member');
});

test('an invalid saved search leaves the others', async () => {
  const store = await openRecords({
    'savedSearches:v1': [{ id: 7 }, ...records['savedSearches:v1']],
  });

  expect(store.getState().savedSearches.map(({ id }) => id)).toEqual(['search']);
});

test('an invalid photo leaves the rest of its draft', async () => {
  const drafts = [{ id: 'new', photos: [7, { key: 'a.jpg', photoId: null, thumbnailUrl: null }] }];

  const store = await openRecords({ 'draft:v1': { authorId: 'member', drafts } });

  expect(store.getState().draft.drafts[0].photos.map(({ key }) => key)).toEqual(['a.jpg']);
});
