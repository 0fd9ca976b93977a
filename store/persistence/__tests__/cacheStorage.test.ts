import { createFakeStorage } from '@/test-utils/fakeStorage';

import { CacheStorage } from '../cacheStorage';

async function storeTexts(texts: Record<string, string>) {
  const storage = createFakeStorage();
  await new CacheStorage(storage).replaceAll(new Map(Object.entries(texts)));
  return storage;
}

test('a list over 2 MB is stored in values under 500 KB', async () => {
  const storage = await storeTexts({ today: '€'.repeat(800_000) });

  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));

  expect(byteCounts).toEqual([480_000, 480_000, 480_000, 480_000, 480_000]);
});

test('a text survives storage as UTF-8 when a chunk would end inside an emoji', async () => {
  const text = `x${'🎷'.repeat(100_000)}`;
  const storage = await storeTexts({ today: text });
  storage.values.forEach((value, key) => storage.values.set(key, Buffer.from(value).toString()));

  expect(await new CacheStorage(storage).readAll()).toEqual([text]);
});

test('earlier texts win when the cache would exceed 3 MB', async () => {
  const storage = await storeTexts({
    first: 'a'.repeat(2_000_000),
    second: 'b'.repeat(2_000_000),
    third: 'c',
  });

  const texts = await new CacheStorage(storage).readAll();

  expect(texts.map((text) => text[0])).toEqual(['a', 'c']);
});

test('replacing the cache leaves other keys alone', async () => {
  const storage = await storeTexts({ today: 'list' });
  storage.values.set('favourite:v1:event:1', 'favourite');

  await new CacheStorage(storage).replaceAll(new Map());

  expect([...storage.values.keys()]).toEqual(['favourite:v1:event:1']);
});
