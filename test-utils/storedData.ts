import type { Entry } from '@/utils/entries';

import type { TestPhone } from './testPhone';

/** Writes a favourite in the stored format of version 1, as an earlier launch would have. */
export function storeFavourite(
  phone: TestPhone,
  { itemType, snapshot }: Entry,
  savedAt = '2027-05-01T10:00:00.000Z',
) {
  const record = { itemType, itemId: snapshot.id, savedAt, isComplete: true, snapshot };
  phone.services.storage.values.set(
    `favourite:v1:${itemType}:${snapshot.id}`,
    JSON.stringify(record),
  );
}

export function listStoredFavouriteIds(phone: TestPhone) {
  const keys = [...phone.services.storage.values.keys()];
  return keys.filter((key) => key.startsWith('favourite:')).map((key) => key.split(':').at(-1));
}

export function storeSettings(phone: TestPhone, settings: object) {
  phone.services.storage.values.set('settings:v1', JSON.stringify(settings));
}
