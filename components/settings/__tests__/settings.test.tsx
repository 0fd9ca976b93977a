import { screen } from '@testing-library/react-native';

import { buildEvent } from '@/test-utils/factories';
import { pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';
import { listStoredFavouriteIds, storeFavourite } from '@/test-utils/storedData';
import { createTestPhone } from '@/test-utils/testPhone';

async function openSettings() {
  const phone = createTestPhone();
  storeFavourite(phone, { itemType: 'event', snapshot: buildEvent({ id: 'jazz' }) });
  await renderApp(phone, { url: '/settings' });
  return phone;
}

test('a new language applies at once', async () => {
  await openSettings();
  await pressControl(/^Language/);

  await pressControl('Deutsch');

  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

test('the default city is selected at the next launch', async () => {
  const phone = await openSettings();
  await pressControl(/^Default city/);
  await pressControl('Nürnberg');

  await relaunchApp(phone);

  expect(screen.getByLabelText('Choose a city, currently Nürnberg')).toBeOnTheScreen();
});

test.each([
  ['Remove all', []],
  ['Cancel', ['jazz']],
])('answering "%s" when clearing the saved list leaves %j', async (answer, expectedIds) => {
  const phone = await openSettings();
  await pressControl(/^Clear saved list/);

  await pressControl(answer);

  expect(listStoredFavouriteIds(phone)).toEqual(expectedIds);
});

test('a legal text shows its headings', async () => {
  const phone = await openSettings();
  const body = 'Einleitung\n\n## Your account\n\nText';
  phone.server.on('GET /legal/terms', () => ({ body, updatedAt: '2027-01-10T12:00:00+01:00' }));

  await pressControl('Terms of use');

  expect(screen.getByRole('header', { name: 'Your account' })).toBeOnTheScreen();
});

test('the privacy screen says what Mapbox sees', async () => {
  await openSettings();

  await pressControl(/^Privacy · /);

  expect(screen.getByText('What Mapbox sees')).toBeOnTheScreen();
});

test('a link to an unknown legal page says so, without a missing translation', async () => {
  await renderApp(createTestPhone(), { url: '/legal/cookies' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
  expect(screen.queryByText(/missing/)).toBeNull();
});
