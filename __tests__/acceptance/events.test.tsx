import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildEvent } from '@/test-utils/factories';
import { pressControl, relaunchApp, renderApp } from '@/test-utils/renderApp';
import { createTestPhone } from '@/test-utils/testPhone';

test('acceptance check 1: fresh install, offline after the first launch', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEvent({ title: 'Jazznacht' })];
  await renderApp(phone);
  expect(screen.getByText('Jazznacht')).toBeOnTheScreen();

  phone.server.isReachable = false;
  await relaunchApp(phone);

  expect(screen.getByText('Jazznacht')).toBeOnTheScreen();
  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
});

test('acceptance check 2: tomorrow filter', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEvent({ title: 'Lesung', startsAt: '2027-05-13T20:00:00+02:00' })];
  await renderApp(phone);
  expect(screen.queryByText('Lesung')).toBeNull();

  await pressControl('Tomorrow');

  expect(screen.getByLabelText(/^Lesung · 20:00/)).toBeOnTheScreen();
});

test('acceptance check 3: free filter and price display', async () => {
  const phone = createTestPhone();
  phone.server.events = [
    buildEvent({ title: 'Hofkonzert', isFree: true, priceMin: null }),
    buildEvent({ title: 'Kinonacht', priceMin: 12 }),
  ];
  await renderApp(phone);
  expect(screen.getByText('from €12')).toBeOnTheScreen();

  await pressControl('Free only');

  expect(screen.getByLabelText(/^Hofkonzert/)).toHaveTextContent(/Free$/);
  expect(screen.queryByText('Kinonacht')).toBeNull();
});

test('acceptance check 4: saving as a guest', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEvent({ id: 'jazz', title: 'Jazznacht' })];
  await renderApp(phone, { url: '/event/jazz' });
  await pressControl('Save: Jazznacht');

  await relaunchApp(phone);
  await pressControl('Feed');
  await pressControl('Saved list');

  expect(screen.getByTestId('saved-list')).toHaveTextContent(/Jazznacht/);
});

test('acceptance check 7: route', async () => {
  const phone = createTestPhone();
  phone.server.events = [buildEvent({ id: 'jazz', venueName: 'Isarbühne', lat: 48.1, lon: 11.5 })];
  await renderApp(phone, { url: '/event/jazz' });

  await pressControl('Route');

  expect(phone.services.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=48.1,11.5',
      android: 'geo:0,0?q=48.1,11.5(Isarb%C3%BChne)',
    }),
  );
});
