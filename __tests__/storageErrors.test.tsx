import { screen } from '@testing-library/react-native';

import { buildEvent } from '@/test-utils/factories';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  renderWithEvents,
} from '@/test-utils/renderApp';
import { listStoredFavouriteIds, storeFavourite, storeSettings } from '@/test-utils/storedData';
import { createTestPhone } from '@/test-utils/testPhone';

function createPhoneWithFavourite() {
  const phone = createTestPhone();
  phone.server.events = [
    buildEvent({ id: 'saved', title: 'Gemerkt' }),
    buildEvent({ id: 'new', title: 'Neu' }),
  ];
  storeFavourite(phone, { itemType: 'event', snapshot: phone.server.events[0] });
  return phone;
}

test('corrupt records leave the valid favourite in place', async () => {
  const phone = createPhoneWithFavourite();
  for (const key of ['favourite:v1:event:broken', 'settings:v1', 'cache:v1:list#000'])
    phone.services.storage.values.set(key, '{"itemType":"eve');

  await renderApp(phone);

  expect(screen.getByLabelText('Remove from saved: Gemerkt')).toBeOnTheScreen();
});

test('one invalid setting keeps the others', async () => {
  const phone = createTestPhone();
  storeSettings(phone, { language: 'klingon', defaultCityId: 'nuernberg' });

  await renderApp(phone);

  expect(screen.getByLabelText('Choose a city, currently Nürnberg')).toBeOnTheScreen();
});

test('settings that failed to load are not overwritten', async () => {
  const phone = createTestPhone();
  storeSettings(phone, { defaultCityId: 'nuernberg' });
  jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('Database is locked'));
  await renderApp(phone, { url: '/settings' });

  await pressControl(/^Language/);
  await pressControl('Deutsch');

  expect(phone.services.storage.values.get('settings:v1')).toBe('{"defaultCityId":"nuernberg"}');
});

test('a change to settings that failed to load is reported as not stored', async () => {
  const phone = createTestPhone();
  jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('Database is locked'));
  await renderApp(phone, { url: '/settings' });

  await pressControl(/^Default city/);
  await pressControl('Nürnberg');

  expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();
});

test('favourites that failed to load survive saving another', async () => {
  const phone = createPhoneWithFavourite();
  jest.spyOn(phone.services.storage, 'multiGet').mockRejectedValue(new Error('Row too big'));
  await renderApp(phone);

  await pressControl('Save: Neu');

  expect(listStoredFavouriteIds(phone)).toEqual(['saved', 'new']);
});

test('on a full disk the cache makes room for a favourite', async () => {
  const phone = createPhoneWithFavourite();
  const { storage } = phone.services;
  await renderApp(phone);
  await advanceTime(1000);
  const { multiSet } = storage;
  storage.multiSet = async (pairs) => {
    if ([...storage.values.keys()].some((key) => key.startsWith('cache:')))
      throw new Error('Disk is full');
    return multiSet(pairs);
  };

  await pressControl('Save: Neu');

  expect(listStoredFavouriteIds(phone)).toEqual(['saved', 'new']);
});

test('a favourite that cannot be stored is reported', async () => {
  const phone = createPhoneWithFavourite();
  await renderApp(phone);
  jest.spyOn(phone.services.storage, 'multiSet').mockRejectedValue(new Error('Disk is full'));

  await pressControl('Save: Neu');

  expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();
});

test('the install identifier stays the same across launches', async () => {
  const phone = await renderWithEvents([]);
  const { installId } = JSON.parse(phone.services.storage.values.get('settings:v1'));

  await relaunchApp(phone);

  expect(JSON.parse(phone.services.storage.values.get('settings:v1')).installId).toBe(installId);
});
