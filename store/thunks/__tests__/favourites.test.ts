import { selectFavourites } from '@/store/slices/favourites';
import { selectLatestToast } from '@/store/slices/toast';
import { createTestStore } from '@/test-utils/createTestStore';
import { buildArticle } from '@/test-utils/factories';
import { storeFavourite } from '@/test-utils/storedData';
import { createTestPhone } from '@/test-utils/testPhone';

import { toggleFavourite } from '../favourites';

function buildEntry(id: string) {
  return { itemType: 'news', snapshot: buildArticle({ id }) } as const;
}

test('Undo on a full list restores the favourite and keeps the limit', async () => {
  const phone = createTestPhone();
  for (let index = 0; index < 500; index += 1) storeFavourite(phone, buildEntry(String(index)));
  const { dispatch, getState } = await createTestStore(phone);
  dispatch(toggleFavourite(buildEntry('0')));
  dispatch(toggleFavourite(buildEntry('new')));

  dispatch(selectLatestToast(getState()).undoAction);

  const keys = Object.keys(selectFavourites(getState()));
  expect(keys).toHaveLength(500);
  expect(keys).toContain('news:0');
});
