import * as v from 'valibot';

import type { StorageService } from '@/services/types/device';
import type { Favourite, Favourites } from '@/store/slices/favourites';
import { getEntryKey } from '@/utils/entries';
import { parseJson } from '@/utils/validation';

const KEY_PREFIX = 'favourite:v1:';

const id = v.string();
const instant = v.pipe(
  v.string(),
  v.check((value) => !Number.isNaN(Date.parse(value))),
);
const commonFields = { itemId: id, savedAt: instant };

/** Checks the fields without which a row cannot render, and keeps all others. */
const favouriteSchema = v.variant('itemType', [
  v.looseObject({
    ...commonFields,
    itemType: v.literal('event'),
    snapshot: v.looseObject({
      id,
      title: v.string(),
      startsAt: instant,
      endsAt: v.nullable(instant),
      priceMin: v.nullable(v.number()),
    }),
  }),
  v.looseObject({
    ...commonFields,
    itemType: v.literal('news'),
    snapshot: v.looseObject({ id, title: v.string(), publishedAt: instant }),
  }),
  v.looseObject({
    ...commonFields,
    itemType: v.literal('housing'),
    snapshot: v.looseObject({
      id,
      rentTotal: v.number(),
      availableFrom: instant,
      photos: v.array(v.unknown()),
    }),
  }),
]);

export function getFavouriteStorageKey(entryKey: string): string {
  return `${KEY_PREFIX}${entryKey}`;
}

/** Skips invalid records and leaves them in storage. */
export async function loadFavourites(storage: StorageService): Promise<Favourites> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length === 0) return {};
  const favourites: Favourites = {};
  for (const [, json] of await storage.multiGet(keys)) {
    const favourite = parseJson(favouriteSchema, json) as Favourite | undefined;
    if (favourite) favourites[getEntryKey(favourite.itemType, favourite.itemId)] = favourite;
  }
  return favourites;
}
